import type { ReactNode } from 'react'
import { UnitToggle } from '@/components/form/UnitToggle'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useStores } from '@/hooks/use-app-context'
import { useFormStore, useReport, useReportContext } from '@/hooks/use-form'
import type { Result } from '@/lib/calculation/calculate'
import { getDisplayUnit } from '@/lib/report/display-unit'
import { joinHeadline } from '@/lib/report/headline'
import { rememberUnit } from '@/stores/settings'
import { CitationList } from './CitationList'
import { Interpretation } from './Interpretation'
import { ResultSummary } from './ResultSummary'
import { RowList } from './RowList'
import { UnitMismatchNotices } from './UnitMismatchNotices'

function ResultUnitToggle(): ReactNode {
	const form = useFormStore()
	const { settings } = useStores()
	const context = useReportContext()
	const definition = context.calculator.result
	if (definition.kind !== 'number' || definition.quantity.units.length === 1) return null

	const { quantity } = definition
	function selectUnit(resultUnitId: string): void {
		form.setState({ resultUnitId })
		rememberUnit(settings, quantity.id, resultUnitId)
	}
	return (
		<UnitToggle
			name={context.labels.result}
			quantity={quantity}
			unitId={getDisplayUnit(quantity, context).id}
			onSelect={selectUnit}
		/>
	)
}

export function ResultDetails({ result }: { result: Result }): ReactNode {
	const report = useReport(result)
	useAnnouncement([`${report.labels.result}: ${joinHeadline(report)}`, ...report.alerts].join('. '))
	return (
		<>
			<UnitMismatchNotices result={result} />
			<ResultSummary report={report}>
				<ResultUnitToggle />
			</ResultSummary>
			<RowList title={report.labels.why} rows={report.breakdown} />
			<Interpretation report={report} />
			<CitationList citations={report.citations} />
			<Text variant="caption" tone="neutral">
				{report.labels.disclaimer}
			</Text>
		</>
	)
}
