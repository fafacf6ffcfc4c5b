import BookOpen from 'lucide-react-native/icons/book-open'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { DrawingView } from '@/components/ui/DrawingView'
import { Column, Row } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { joinHeadline } from '@/lib/report/headline'
import type { Report } from '@/lib/report/report'
import { BandScale } from './BandScale'
import { RowList } from './RowList'

const MAX_LARGE_VALUE_LENGTH = 7

function Headline({ report }: { report: Report }): ReactNode {
	const { value, unit, label, severity } = report
	if (value === undefined)
		return (
			<Text variant="heading" tone={severity === 'neutral' ? 'default' : severity}>
				{label}
			</Text>
		)
	return (
		<Row gap="s" isWrapping isJustified>
			<View style={styles.value}>
				<Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'result'}>{value}</Text>
				{unit ? <Text tone="neutral">{unit}</Text> : null}
			</View>
			<Pill tone={severity} label={label} />
		</Row>
	)
}

/** The result with everything that must be read with it. `children` go at the end of its card. */
export function ResultSummary({ report, children }: { report: Report; children?: ReactNode }): ReactNode {
	return (
		<>
			{report.alerts.map((alert) => (
				<Notice key={alert} icon={TriangleAlert} tone="high" message={alert} />
			))}
			<Card>
				<Column
					gap="xs"
					accessible
					role="group"
					aria-label={`${report.labels.result}: ${joinHeadline(report)}`}
				>
					<Headline report={report} />
				</Column>
				{report.notation ? <Text variant="strong">{report.notation}</Text> : null}

				{report.drawing && (
					<View style={styles.drawing}>
						<DrawingView drawing={report.drawing} />
					</View>
				)}
				{report.scale && <BandScale scale={report.scale} />}
				{children}
				{report.stagingNote === undefined && (
					<Text variant="caption" tone="neutral">
						{report.variant}
					</Text>
				)}
			</Card>
			{report.stagingNote !== undefined && (
				<Notice icon={BookOpen} title={report.variant} message={report.stagingNote} />
			)}
			<RowList rows={report.secondaryRows} />
		</>
	)
}

const styles = StyleSheet.create({
	value: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
	drawing: { width: 200, alignSelf: 'center' },
})
