import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ListCard } from '@/components/ui/Card'
import { Column, Row } from '@/components/ui/Layout'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import type { ReportRow } from '@/lib/report/report'
import { spacing } from '@/styles/tokens'

const APPEARANCES = {
	normal: { labelVariant: 'secondaryLabel', labelTone: 'default', valueTone: 'accent' },
	muted: { labelVariant: 'secondary', labelTone: 'neutral', valueTone: 'neutral' },
	total: { labelVariant: 'strong', labelTone: 'default', valueTone: 'default' },
} as const

export function RowList({ title, rows }: { title?: string; rows: readonly ReportRow[] }): ReactNode {
	if (rows.length === 0) return null
	return (
		<Section title={title}>
			<ListCard>
				{rows.map(({ label, answer, details, value, emphasis }, index) => {
					const { labelVariant, labelTone, valueTone } = APPEARANCES[emphasis]
					return (
						<Row key={index} accessible style={styles.row}>
							<Column isFlexible>
								<Text variant={labelVariant} tone={labelTone}>
									{label}
								</Text>
								{answer !== undefined && (
									<Text variant="secondary" tone="neutral">
										{answer}
									</Text>
								)}
								{details.map((detail) => (
									<Text key={detail} variant="caption" tone="neutral">
										{detail}
									</Text>
								))}
							</Column>
							{value !== undefined && (
								<Text variant="strong" tone={valueTone} style={styles.value}>
									{value}
								</Text>
							)}
						</Row>
					)
				})}
			</ListCard>
		</Section>
	)
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: spacing.l, paddingVertical: 9 },
	value: { maxWidth: '58%' },
})
