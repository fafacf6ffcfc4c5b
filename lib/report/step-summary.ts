import type { StepFinding } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import type { ReportContext } from './report'
import { describeRow, joinRow } from './rows'

export interface StepSummary {
	finding: string
	/** The rows that contribute to the finding. */
	lines: string[]
}

export function summarizeStep({ finding, rows }: StepFinding, context: ReportContext): StepSummary {
	return {
		finding: requireValue(context.calculator.text.terms?.[finding])[context.language],
		lines: rows
			.map((row) => describeRow(row, context))
			.filter(({ emphasis }) => emphasis !== 'muted')
			.map(joinRow),
	}
}
