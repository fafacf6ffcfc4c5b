import type { NumberInput } from './input'
import { findVisibleError, validateNumber, type NumberEntry } from './number-entry'

/**
 * For a valid but rare value, returns the same number in the units in which it is common:
 * a hemoglobin of 12 g/L can occur, but 12 g/dL is far likelier.
 */
export function listLikelierEntries(input: NumberInput, entry: NumberEntry, isTyping = false): NumberEntry[] {
	const isValid = (candidate: NumberEntry): boolean => 'siValue' in validateNumber(input, candidate)
	const { commonRange } = input.quantity
	if (!commonRange || !isValid(entry)) return []
	return findVisibleError({ ...input, ...commonRange }, entry, isTyping)?.suggestions?.filter(isValid) ?? []
}
