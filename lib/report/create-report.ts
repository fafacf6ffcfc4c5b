import type { Source } from '@/lib/calculation/calculator'
import { requireValue } from '@/lib/calculation/require-value'
import type { Drawing } from '@/lib/drawing/drawing'
import { createHeadline } from './headline'
import type { Headline, Report, ReportRequest, ReportRow } from './report'
import { describeRow } from './rows'

export function formatCitation({ citation, doi }: Source): string {
	return doi ? `${citation} doi:${doi}` : citation
}

function createTotalRows({ calculator, labels }: ReportRequest, { value, unit }: Headline): ReportRow[] {
	const { kind } = calculator.result
	if (kind === 'class') return []
	const total =
		kind === 'points'
			? { label: labels.total, value }
			: { label: labels.result, value: `${value} ${unit}`.trim() }
	return [{ ...total, details: [], emphasis: 'total' }]
}

function listOtherInputs(request: ReportRequest): ReportRow[] {
	const { breakdown, secondaryValues = [], values } = request.result
	const shownKeys = [...breakdown, ...secondaryValues].flatMap((row) => ('input' in row ? row.input : []))
	return Object.keys(values)
		.filter((key) => !shownKeys.includes(key))
		.map((key) => describeRow({ input: key }, request))
}

function findDrawing({ calculator, result }: ReportRequest): Drawing | undefined {
	return Object.entries(calculator.inputs)
		.flatMap(([key, input]) =>
			input.kind === 'choice' ? input.options.filter(({ value }) => value === result.values[key]) : [],
		)
		.find(({ drawing }) => drawing)?.drawing
}

export function createReport(request: ReportRequest): Report {
	const { calculator, result, language, mode, labels } = request
	const { text } = calculator
	const headline = createHeadline(result, request)
	// The form note of a staging tool says which diagnoses its edition covers.
	const stagingNote = [labels.stagingNote, text.formNote?.[language]].filter(Boolean).join(' ')

	return {
		...headline,
		calculatorId: calculator.id,
		language,
		mode,
		labels,
		name: text.name[language],
		variant: text.variant[language],
		notation: result.notation,
		drawing: findDrawing(request),
		stagingNote: calculator.isStaging && stagingNote,
		alerts: (result.alerts ?? []).map((key) => requireValue(text.alerts?.[key])[mode][language]),
		secondaryRows: (result.secondaryValues ?? []).map((row) => describeRow(row, request)),
		otherInputs: listOtherInputs(request),
		breakdown: [
			...result.breakdown.map((row) => describeRow(row, request)),
			...createTotalRows(request, headline),
		],
		interpretation: requireValue(text.bands[result.labelKey])[mode][language],
		citations: calculator.sources.map(formatCitation),
	}
}
