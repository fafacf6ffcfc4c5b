import generatedSummaries from '@/content/generated/summaries.json'
import type { CalculatorSummary } from '@/lib/calculation/text'

const summaries = new Map<string, CalculatorSummary>(
	generatedSummaries.map((summary) => [summary.id, summary]),
)

export function findSummary(calculatorId: string): CalculatorSummary | undefined {
	return summaries.get(calculatorId)
}

/** Returns the summaries of `calculatorIds`, leaving out unknown ids. */
export function listSummaries(calculatorIds: readonly string[]): CalculatorSummary[] {
	return calculatorIds.flatMap((calculatorId) => findSummary(calculatorId) ?? [])
}
