import { calculateResult, type Calculation } from '@/lib/calculation/calculate'
import type { Calculator } from '@/lib/calculation/calculator'
import { restoreEntries, type Entries } from '@/lib/calculation/entries'
import type { Mode } from '@/lib/calculation/text'
import type { Language } from '@/lib/language/language'
import { isAtMost } from '@/lib/numbers/compare'
import { formatSignificant } from '@/lib/numbers/format'
import { appendUnit, type UnitPreferences } from '@/lib/units/quantity'

export const HISTORY_LIMIT = 20
const RESULT_DECIMALS = 2

export interface CalculationRecord {
	id: string
	calculatorId: string
	/** The inputs as typed, with their units. */
	entries: Entries
	resultValue: number | string
	resultLabelKey: string
	mode: Mode
	/** ISO 8601, in UTC. */
	createdAt: string
}

export interface Recalculation {
	entries: Entries
	calculation: Calculation
	/** Whether today's definition gives another result than the stored one. */
	hasChanged: boolean
}

export function recalculateRecord(
	calculator: Calculator,
	record: CalculationRecord,
	preferences: UnitPreferences,
): Recalculation {
	const entries = restoreEntries(calculator.inputs, record.entries, preferences)
	const calculation = calculateResult(calculator, entries)
	const isUnchanged =
		calculation.status === 'computed' &&
		calculation.labelKey === record.resultLabelKey &&
		(calculation.value === record.resultValue ||
			isAtMost(Math.abs(Number(calculation.value) - Number(record.resultValue)), 0))
	return { entries, calculation, hasChanged: !isUnchanged }
}

export function formatStoredResult(
	{ result, bands, text }: Calculator,
	{ resultValue }: CalculationRecord,
	language: Language,
): string {
	if (typeof resultValue === 'string') {
		const symbol = bands.find(({ key }) => key === resultValue)?.symbol
		return symbol ?? text.bands[resultValue]?.label[language] ?? resultValue
	}
	const value = formatSignificant(resultValue, RESULT_DECIMALS)
	return result.kind === 'number' ? appendUnit(value, result.quantity.units[0], language) : value
}
