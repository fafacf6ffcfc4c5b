import type { Calculator } from '@/lib/calculation/calculator'
import { createBlankEntries, type Entries, type Entry } from '@/lib/calculation/entries'
import { getOption, type Input } from '@/lib/calculation/input'
import { createNumberEntry } from '@/lib/calculation/number-entry'
import { getUnit } from '@/lib/units/quantity'

/** A switch, an option value, a number in the SI unit, or a number or typed text with its unit. */
export type CaseInput = boolean | string | number | { value: number | string; unit: string }

export type CaseInputs = Record<string, CaseInput | undefined>

function createEntry(input: Input, caseInput: CaseInput): Entry {
	if (input.kind === 'choice') return getOption(input, String(caseInput)).value
	if (input.kind === 'boolean') {
		if (typeof caseInput !== 'boolean')
			throw new TypeError(`Expected a boolean, got ${JSON.stringify(caseInput)}`)
		return caseInput
	}
	const { value, unit } = typeof caseInput === 'object' ? caseInput : { value: caseInput, unit: undefined }
	return createNumberEntry(String(value), getUnit(input.quantity, unit).id)
}

/** Returns the entries of a new form into which a user has typed `caseInputs`. */
export function createEntries(calculator: Calculator, caseInputs: CaseInputs): Entries {
	const entries = { ...createBlankEntries(calculator.inputs, { defaultUnits: 'si', rememberedUnits: {} }) }
	for (const [key, caseInput] of Object.entries(caseInputs)) {
		const input = calculator.inputs[key]
		if (!input) throw new RangeError(`Calculator "${calculator.id}" has no input "${key}"`)
		if (caseInput !== undefined) entries[key] = createEntry(input, caseInput)
	}
	return entries
}
