import { useLingui } from '@lingui/react/macro'
import Star from 'lucide-react-native/icons/star'
import { memo, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { TouchableCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { listSummaries } from '@/content/calculators/summaries'
import { useFavorites } from '@/hooks/use-favorites'
import { useLanguage } from '@/hooks/use-language'
import { useOpenCalculator } from '@/hooks/use-open-calculator'
import { radius, spacing } from '@/styles/tokens'

export const FavoritesRow = memo(function FavoritesRow(): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const openCalculator = useOpenCalculator()
	const summaries = listSummaries(useFavorites().favoriteIds)
	if (summaries.length === 0) return null

	return (
		<Section title={t`Favourites`}>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				style={styles.scroller}
				contentContainerStyle={styles.chips}
			>
				{summaries.map(({ id, shortName }) => (
					<TouchableCard key={id} onPress={() => openCalculator(id)} style={styles.chip}>
						<Icon icon={Star} size={16} isFilled />
						<Text variant="secondaryLabel">{shortName[language]}</Text>
					</TouchableCard>
				))}
			</ScrollView>
		</Section>
	)
})

const styles = StyleSheet.create({
	scroller: { marginHorizontal: -spacing.screen },
	chips: { gap: spacing.s, paddingHorizontal: spacing.screen },
	chip: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 0, borderRadius: radius.full },
})
