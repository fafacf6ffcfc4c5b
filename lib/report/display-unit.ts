import { isNumberEntry } from '@/lib/calculation/entries'
import { getPreferredUnit, getUnit, type Quantity, type Unit } from '@/lib/units/quantity'
import type { ReportContext } from './report'

/** Returns the unit picked for the result, else that of a field of `quantity`, else the preferred one. */
export function getDisplayUnit(quantity: Quantity, context: ReportContext): Unit {
	const { calculator, entries, resultUnitId, unitPreferences } = context
	const isResultQuantity = calculator.result.kind === 'number' && calculator.result.quantity === quantity
	if (isResultQuantity && resultUnitId) return getUnit(quantity, resultUnitId)

	const entry = Object.entries(calculator.inputs)
		.filter(([, input]) => input.kind === 'number' && input.quantity === quantity)
		.map(([key]) => entries[key])
		.find(isNumberEntry)
	return entry ? getUnit(quantity, entry.displayUnit) : getPreferredUnit(quantity, unitPreferences)
}
