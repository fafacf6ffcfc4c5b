import { calculateResult } from '@/lib/calculation/calculate'
import { calculateSteps } from '@/lib/calculation/wizard'
import { createEntries } from '@/scripts/case-inputs'

/** Types `inputs` into a new form and calculates, through the code that the screen uses. */
export function runCalculator(calculator, inputs) {
	return calculateResult(calculator, createEntries(calculator, inputs))
}

/** Returns the intermediate results of a wizard by section. */
export function runSteps(calculator, inputs) {
	return calculateSteps(calculator, createEntries(calculator, inputs))
}

/** Returns the breakdown row, or else the secondary value, of an input or term key. */
export function findRow(result, key) {
	return [...result.breakdown, ...(result.secondaryValues ?? [])].find(
		(row) => (row.input ?? row.term) === key,
	)
}

/** Returns the value of the option that a user would pick by its English label. */
export function findOptionValue(calculator, inputKey, label) {
	const { options } = calculator.text.inputs[inputKey]
	return Object.keys(options).find((value) => options[value].label.en === label)
}
