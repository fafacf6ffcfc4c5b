import { getPreferredUnit, type UnitPreferences } from '@/lib/units/quantity'
import type { Input, Inputs } from './input'
import { createNumberEntry, type NumberEntry } from './number-entry'

/** The state of one field: a switch, an option value (null until chosen) or a number. */
export type Entry = boolean | string | null | NumberEntry

export type Entries = Readonly<Record<string, Entry>>

export function isNumberEntry(entry: Entry | undefined): entry is NumberEntry {
	return typeof entry === 'object' && entry !== null
}

/** Reports whether `entry` is as on a new form. */
export function isBlank(entry: Entry | undefined): boolean {
	return isNumberEntry(entry) ? entry.text.trim() === '' : !entry
}

function createBlankEntry(input: Input, preferences: UnitPreferences): Entry {
	if (input.kind === 'number') return createNumberEntry('', getPreferredUnit(input.quantity, preferences).id)
	return input.kind === 'boolean' ? false : null
}

export function createBlankEntries(inputs: Inputs, preferences: UnitPreferences): Entries {
	return Object.fromEntries(
		Object.entries(inputs).map(([key, input]) => [key, createBlankEntry(input, preferences)]),
	)
}

function fitsInput(input: Input | undefined, entry: Entry): boolean {
	if (input?.kind === 'boolean') return typeof entry === 'boolean'
	if (input?.kind === 'choice') return input.options.some(({ value }) => value === entry)
	if (input?.kind !== 'number' || !isNumberEntry(entry)) return false
	const unitIds = input.quantity.units.map(({ id }) => id)
	return unitIds.includes(entry.unit) && unitIds.includes(entry.displayUnit)
}

/** Fills a form from stored entries. A field whose definition has changed since then stays blank. */
export function restoreEntries(inputs: Inputs, stored: Entries, preferences: UnitPreferences): Entries {
	const fittingEntries = Object.entries(stored).filter(([key, entry]) => fitsInput(inputs[key], entry))
	return { ...createBlankEntries(inputs, preferences), ...Object.fromEntries(fittingEntries) }
}
