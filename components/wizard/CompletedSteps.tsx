import { useLingui } from '@lingui/react/macro'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TouchableCard } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useFormStore, useReportContext } from '@/hooks/use-form'
import { calculateSteps } from '@/lib/calculation/wizard'
import { summarizeStep } from '@/lib/report/step-summary'
import { openStep } from '@/stores/form'

/** Shows the intermediate results of the steps from index `start` up to, and not including, `end`. */
export function CompletedSteps({ start = 0, end }: { start?: number; end: number }): ReactNode {
	const { t } = useLingui()
	const form = useFormStore()
	const context = useReportContext()
	const { calculator, entries, language } = context

	return Object.entries(calculateSteps(calculator, entries))
		.slice(start, end)
		.map(([section, calculation], offset) => {
			const index = start + offset
			const summary = calculation.status === 'computed' ? summarizeStep(calculation, context) : undefined
			return (
				<TouchableCard key={section} onPress={() => openStep(form, index)} style={styles.card}>
					<Icon icon={summary ? CircleCheck : CircleMinus} tone={summary ? 'accent' : 'neutral'} size={24} />
					<Column isFlexible>
						<Row gap="xs" isWrapping isJustified>
							<Text
								variant="caption"
								tone="neutral"
							>{`${index + 1} · ${calculator.text.sections?.[section]?.[language]}`}</Text>
							<Text variant="secondaryLabel" tone="accent">{t`Edit`}</Text>
						</Row>
						<Text variant="label">{summary?.finding ?? t`Skipped`}</Text>
						{summary?.lines.map((line) => (
							<Text key={line} variant="secondary" tone="neutral">
								{line}
							</Text>
						))}
					</Column>
				</TouchableCard>
			)
		})
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row' },
})
