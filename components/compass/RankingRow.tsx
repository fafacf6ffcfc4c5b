import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, Row } from '@/components/ui/Layout'
import { LinkButton } from '@/components/ui/LinkButton'
import { FractionBar } from '@/components/ui/Progress'
import { Text } from '@/components/ui/Text'
import { findSpecialty } from '@/content/specialties'
import { useLanguage } from '@/hooks/use-language'
import { useReasonLines } from '@/hooks/use-reason-lines'
import { requireValue } from '@/lib/calculation/require-value'
import type { RankedSpecialty } from '@/lib/compass/ranking'
import { formatPercent } from '@/lib/numbers/format'
import { spacing } from '@/styles/tokens'

interface RankingRowProps {
	rank: number
	entry: RankedSpecialty
	onCompare: (specialtyId: string) => void
}

export const RankingRow = memo(function RankingRow({ rank, entry, onCompare }: RankingRowProps): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const reasonLines = useReasonLines(entry.reasons)
	const { id, name, trainingMonths } = requireValue(findSpecialty(entry.specialtyId))
	const score = Math.max(0, entry.score)
	return (
		<Column gap="s" style={styles.row}>
			<Row>
				<Text variant="strong" tone="neutral" style={styles.figure}>
					{rank}
				</Text>
				<Column isFlexible>
					<Text role="heading" variant="label">
						{name[language]}
					</Text>
				</Column>
				<Text variant="strong" tone={entry.hasNoGo ? 'neutral' : 'accent'} style={styles.figure}>
					{formatPercent(score)}
				</Text>
			</Row>
			<FractionBar fraction={score} />
			<Column gap="xs">
				{reasonLines.map(({ text, tone }) => (
					<Text key={text} variant="secondary" tone={tone}>
						{text}
					</Text>
				))}
				<Row gap="xs" isWrapping isJustified>
					<LinkButton
						label={t`Training: ${trainingMonths} months`}
						onPress={() => router.navigate(`/specialties/${id}`)}
					/>
					<LinkButton label={t`Compare`} onPress={() => onCompare(id)} />
				</Row>
			</Column>
		</Column>
	)
})

const styles = StyleSheet.create({
	row: { padding: spacing.l, paddingBottom: spacing.xs },
	figure: { flexShrink: 0 },
})
