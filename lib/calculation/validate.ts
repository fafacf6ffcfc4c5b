import type { Calculator } from './calculator'
import { isBlank, isNumberEntry, type Entries, type Entry } from './entries'
import type { Input, InputValues } from './input'
import { validateNumber, type EntryError } from './number-entry'

export interface Validation {
	/** The values of the visible, valid inputs. */
	readonly values: InputValues
	/** Errors by input key, in form order. */
	readonly errors: Readonly<Record<string, EntryError>>
	readonly visibleKeys: readonly string[]
}

function validateEntry(input: Input, entry: Entry | undefined): { value: InputValues[string] } | EntryError {
	if (input.kind === 'boolean') return { value: entry === true }
	if (input.kind === 'choice')
		return input.options.find(({ value }) => value === entry) ?? { code: 'missing' }
	if (!isNumberEntry(entry)) return { code: 'missing' }
	const validation = validateNumber(input, entry)
	return 'siValue' in validation ? { value: validation.siValue } : validation
}

export function listSectionKeys({ inputs }: Calculator, section: string): string[] {
	return Object.keys(inputs).filter((key) => inputs[key]?.section === section)
}

/** A skippable wizard step counts as skipped while all its fields are blank. */
export function isSectionSkipped(calculator: Calculator, entries: Entries, section?: string): boolean {
	const step = calculator.steps?.find((candidate) => candidate.section === section)
	if (!step?.isSkippable) return false
	return listSectionKeys(calculator, step.section).every((key) => isBlank(entries[key]))
}

function isInputVisible(calculator: Calculator, input: Input, values: InputValues): boolean {
	const step = calculator.steps?.find(({ section }) => section === input.section)
	return (step?.isVisible?.(values) ?? true) && (input.isVisible?.(values) ?? true)
}

export function validateInputs(calculator: Calculator, entries: Entries): Validation {
	const values: Record<string, InputValues[string]> = {}
	const errors: Record<string, EntryError> = {}
	const visibleKeys: string[] = []

	for (const [key, input] of Object.entries(calculator.inputs)) {
		if (!isInputVisible(calculator, input, values)) continue
		visibleKeys.push(key)
		if (isSectionSkipped(calculator, entries, input.section)) continue

		const validation = validateEntry(input, entries[key])
		if ('value' in validation) values[key] = validation.value
		else if (validation.code !== 'missing' || !input.isOptional) errors[key] = validation
	}
	return { values, errors, visibleKeys }
}
