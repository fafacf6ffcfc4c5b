import { roundDown, roundUp } from '@/lib/numbers/arithmetic'
import { isWithin } from '@/lib/numbers/compare'
import { formatNumber } from '@/lib/numbers/format'
import { parseDecimal } from '@/lib/numbers/parse'
import { convertFromSi, convertToSi, formatInUnit } from '@/lib/units/convert'
import { getUnit } from '@/lib/units/quantity'
import type { NumberInput } from './input'
import { requireValue } from './require-value'

/** The suffixes that can complete a number. `#` stands for a digit. */
const COMPLETION_PATTERNS = ['#', '##', '###', '####', '#####', '.####']

/** The text as typed, with its unit. A unit switch changes only `displayUnit`, so nothing is rounded. */
export interface NumberEntry {
	readonly text: string
	readonly unit: string
	readonly displayUnit: string
}

export interface EntryError {
	readonly code: 'missing' | 'malformed' | 'ambiguous' | 'not-integer' | 'out-of-range'
	/** Valid entries that the user may have meant. */
	readonly suggestions?: readonly NumberEntry[]
}

export type NumberValidation = { readonly typedValue: number; readonly siValue: number } | EntryError

export function createNumberEntry(text: string, unit: string): NumberEntry {
	return { text, unit, displayUnit: unit }
}

function getSiLimits({ quantity, min = quantity.min, max = quantity.max }: NumberInput): {
	min: number
	max: number
} {
	return { min, max }
}

/** Returns the limits in unit `unitId`, rounded inward so that both are valid values. */
export function getDisplayLimits(input: NumberInput, unitId: string): { min: number; max: number } {
	const { min, max } = getSiLimits(input)
	const { decimals } = getUnit(input.quantity, unitId)
	return {
		min: roundUp(convertFromSi(min, input.quantity, unitId), decimals),
		max: roundDown(convertFromSi(max, input.quantity, unitId), decimals),
	}
}

function listValuesInRange(input: NumberInput, text: string, unitId: string): number[] {
	return parseDecimal(text).filter((value) =>
		isWithin(convertToSi(value, input.quantity, unitId), getSiLimits(input)),
	)
}

/** A fourth decimal keeps `1.234` from being read as thousands again. */
function formatUnambiguously(value: number): string {
	const text = formatNumber(value)
	return parseDecimal(text).length > 1 ? `${text}0` : text
}

function createSuggestions(input: NumberInput, text: string, unitId: string): NumberEntry[] {
	return listValuesInRange(input, text, unitId).map((value) =>
		createNumberEntry(formatUnambiguously(value), unitId),
	)
}

export function validateNumber(input: NumberInput, { text, unit }: NumberEntry): NumberValidation {
	if (text.trim() === '') return { code: 'missing' }
	if (parseDecimal(text).length === 0) return { code: 'malformed' }

	const [typedValue, alternativeValue] = listValuesInRange(input, text, unit)
	if (typedValue === undefined) {
		const suggestions = input.quantity.units.flatMap(({ id }) => createSuggestions(input, text, id))
		return { code: 'out-of-range', suggestions }
	}
	if (alternativeValue !== undefined) {
		return { code: 'ambiguous', suggestions: createSuggestions(input, text, unit) }
	}
	if (input.quantity.isInteger && !Number.isInteger(typedValue)) return { code: 'not-integer' }
	return { typedValue, siValue: convertToSi(typedValue, input.quantity, unit) }
}

/** Reports whether more typing can still make an invalid entry valid: the `1` of `140`, the `6` of `6.9`. */
function isIncomplete(input: NumberInput, { text, unit }: NumberEntry): boolean {
	const { min, max } = getSiLimits(input)
	return COMPLETION_PATTERNS.some((pattern) => {
		const lastValues = parseDecimal(text + pattern.replaceAll('#', '9'))
		return parseDecimal(text + pattern.replaceAll('#', '0')).some((firstValue, index) => {
			const bounds = [firstValue, requireValue(lastValues[index])].map((value) =>
				convertToSi(value, input.quantity, unit),
			)
			return Math.max(...bounds) >= min && Math.min(...bounds) <= max
		})
	})
}

/**
 * Shows `entry` in unit `unitId`. Text that is invalid in its own unit has no value to convert,
 * so it stays as typed and takes the new unit.
 */
export function switchUnit(input: NumberInput, entry: NumberEntry, unitId: string): NumberEntry {
	const isValid = 'siValue' in validateNumber(input, entry)
	return isValid ? { ...entry, displayUnit: unitId } : createNumberEntry(entry.text, unitId)
}

export function getDisplayText(input: NumberInput, entry: NumberEntry): string {
	if (entry.displayUnit === entry.unit) return entry.text
	const validation = validateNumber(input, entry)
	return 'siValue' in validation
		? formatInUnit(validation.siValue, input.quantity, entry.displayUnit)
		: entry.text
}

/** Returns the error to show below a field: none while it is empty, or while a valid value is being typed. */
export function findVisibleError(
	input: NumberInput,
	entry: NumberEntry,
	isTyping: boolean,
): EntryError | undefined {
	const validation = validateNumber(input, entry)
	if (!('code' in validation) || validation.code === 'missing') return undefined
	const canWait = validation.code === 'out-of-range' || validation.code === 'malformed'
	return isTyping && canWait && isIncomplete(input, entry) ? undefined : validation
}
