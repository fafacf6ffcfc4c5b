import { useLingui } from '@lingui/react/macro'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { DIMENSIONS, findSpecialtyProfile, QUESTIONS } from '@/content/compass'
import { findSpecialty } from '@/content/specialties'
import { useLanguage } from '@/hooks/use-language'
import { requireValue } from '@/lib/calculation/require-value'
import { computeDimensionScores } from '@/lib/compass/dimension-scores'
import type { Ratings } from '@/lib/compass/ratings'
import { formatPercent } from '@/lib/numbers/format'
import { spacing } from '@/styles/tokens'
import { RadarChart, RadarLegendItem } from './RadarChart'

export function ProfileComparison({
	answers,
	specialtyId,
}: {
	answers: Ratings
	specialtyId: string
}): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const [isTextShown, setIsTextShown] = useState(false)
	const specialtyScores = computeDimensionScores(
		requireValue(findSpecialtyProfile(specialtyId)).answers,
		QUESTIONS,
		DIMENSIONS,
	)

	const axes = computeDimensionScores(answers, QUESTIONS, DIMENSIONS).map(({ label, score }, index) => {
		const comparisonValue = requireValue(specialtyScores[index]).score
		const userPercent = formatPercent(score)
		const specialtyPercent = formatPercent(comparisonValue)
		return {
			label: label[language],
			value: score,
			comparisonValue,
			summary: t`You ${userPercent}, specialty ${specialtyPercent}`,
		}
	})

	return (
		<Card style={styles.card}>
			{isTextShown ? (
				axes.map(({ label, summary }) => (
					<Column key={label} accessible style={styles.textRow}>
						<Text variant="secondaryLabel">{label}</Text>
						<Text variant="secondary" tone="neutral">
							{summary}
						</Text>
					</Column>
				))
			) : (
				<RadarChart
					axes={axes}
					description={axes.map(({ label, summary }) => `${label}: ${summary}`).join('. ')}
				/>
			)}
			<Row isWrapping style={styles.legend}>
				<RadarLegendItem label={t`You`} />
				<RadarLegendItem label={requireValue(findSpecialty(specialtyId)).name[language]} isComparison />
			</Row>
			<Button
				variant="plain"
				label={isTextShown ? t`Show as chart` : t`Show as text`}
				onPress={() => setIsTextShown(!isTextShown)}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: spacing.s, paddingHorizontal: spacing.s, paddingBottom: spacing.xs },
	textRow: { paddingHorizontal: spacing.s },
	legend: { justifyContent: 'center' },
})
