import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import Info from 'lucide-react-native/icons/info'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LinkButton } from '@/components/ui/LinkButton'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useLanguage } from '@/hooks/use-language'
import type { Calculator } from '@/lib/calculation/calculator'
import { bindLegendNumbers } from '@/lib/language/legend'

export const CalculatorIntroduction = memo(function CalculatorIntroduction({
	calculator: { id, text, isStaging },
}: {
	calculator: Calculator
}): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const formNote = text.formNote && bindLegendNumbers(text.formNote[language])
	return (
		<>
			<View>
				<Text variant="secondary" tone="neutral">
					{text.purpose[language]}
				</Text>
				<View style={styles.link}>
					<LinkButton
						label={t`About and source`}
						onPress={() => router.navigate(`/calculator/${id}/about`)}
					/>
				</View>
			</View>
			{isStaging && <Notice icon={BookOpen} title={text.variant[language]} message={formNote} />}
			{!isStaging && formNote !== undefined && <Notice icon={Info} tone="neutral" message={formNote} />}
		</>
	)
})

const styles = StyleSheet.create({
	link: { marginVertical: -10 },
})
