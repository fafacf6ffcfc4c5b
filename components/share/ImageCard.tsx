import type { ReactNode, Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { CitationText } from '@/components/result/CitationList'
import { ResultSummary } from '@/components/result/ResultSummary'
import { RowList } from '@/components/result/RowList'
import { Column, Row } from '@/components/ui/Layout'
import { Logo } from '@/components/ui/Logo'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { ColorSchemeContext } from '@/hooks/use-theme'
import type { Report } from '@/lib/report/report'
import { lightPalette } from '@/styles/palettes'
import { spacing } from '@/styles/tokens'

/** The view that is captured as the shared image. It is light in any theme. */
export function ImageCard({ report, ref }: { report: Report; ref: Ref<View> }): ReactNode {
	const { labels } = report
	return (
		<ColorSchemeContext value="light">
			<View ref={ref} collapsable={false} testID="image-card" style={styles.card}>
				<Row>
					<Logo size={40} />
					<Column isFlexible>
						<Text variant="captionLabel" tone="accent">
							Gradus
						</Text>
						<Text variant="subheading">{report.name}</Text>
					</Column>
				</Row>
				<ResultSummary report={report} />
				<RowList title={labels.inputs} rows={report.otherInputs} />
				<RowList title={labels.why} rows={report.breakdown} />
				<Section title={`${labels.interpretation} · ${labels.modes[report.mode]}`}>
					<Text variant="secondary">{report.interpretation}</Text>
				</Section>
				<Section title={labels.source}>
					{report.citations.map((citation) => (
						<CitationText key={citation} citation={citation} />
					))}
				</Section>
				<Text variant="caption" tone="neutral">
					{labels.disclaimer}
				</Text>
			</View>
		</ColorSchemeContext>
	)
}

const styles = StyleSheet.create({
	card: { gap: spacing.m, padding: spacing.l, backgroundColor: lightPalette.background },
})
