import { isolateValues } from '@/lib/language/bidi'
import { joinHeadline } from './headline'
import type { Report, ReportRow } from './report'
import { joinRow } from './rows'

function listRowLines(rows: readonly ReportRow[]): string[] {
	return rows.flatMap((row) => [`• ${joinRow(row)}`, ...row.details.map((detail) => `   ${detail}`)])
}

export function renderReportText(report: Report): string {
	const { labels, otherInputs } = report
	const paragraphs = [
		[report.name, report.variant, report.stagingNote],
		[`${labels.result}: ${joinHeadline(report)}`, report.notation, ...listRowLines(report.secondaryRows)],
		report.alerts,
		otherInputs.length > 0 ? [labels.inputs, ...listRowLines(otherInputs)] : [],
		[labels.why, ...listRowLines(report.breakdown)],
		[`${labels.interpretation} (${labels.modes[report.mode]})`, report.interpretation],
		[labels.source, ...report.citations],
		[`Gradus · ${labels.disclaimer}`],
	]
	return paragraphs
		.map((lines) => lines.flatMap((line) => (line ? isolateValues(line, report.language) : [])).join('\n'))
		.filter(Boolean)
		.join('\n\n')
}
