import { useState } from 'react'
import type { NumberInput } from '@/lib/calculation/input'
import { createNumberEntry, validateNumber, type NumberEntry } from '@/lib/calculation/number-entry'
import { requireValue } from '@/lib/calculation/require-value'
import { formatInUnit } from '@/lib/units/convert'
import { getPreferredUnit, type Quantity } from '@/lib/units/quantity'
import { useSetting } from './use-app-context'

const SIGNIFICANT_DIGITS = 4

interface Conversion {
	input: NumberInput
	entry: NumberEntry
	targetUnitId: string
	/** Undefined while the entry is empty or invalid. */
	convertedText?: string
	changeText: (text: string) => void
	replaceEntry: (entry: NumberEntry) => void
	selectSourceUnit: (unitId: string) => void
	selectTargetUnit: (unitId: string) => void
	swapDirection: () => void
}

/** Starts in the direction toward the user's default units. A change of unit keeps the typed number. */
export function useConversion(quantity: Quantity): Conversion {
	const defaultUnits = useSetting('defaultUnits')
	const [targetUnitId, setTargetUnitId] = useState(
		getPreferredUnit(quantity, { defaultUnits, rememberedUnits: {} }).id,
	)
	const [entry, setEntry] = useState(() => {
		const candidateIds = [quantity.usUnit, ...quantity.units.map(({ id }) => id)]
		return createNumberEntry(
			'',
			requireValue(candidateIds.find((id) => id !== undefined && id !== targetUnitId)),
		)
	})

	// The lower limits are those of serum and of whole people, and a converter also serves other uses.
	const input: NumberInput = { kind: 'number', quantity, min: 0 }
	const validation = validateNumber(input, entry)

	function replaceEntry(newEntry: NumberEntry): void {
		if (newEntry.unit === targetUnitId) setTargetUnitId(entry.unit)
		setEntry(newEntry)
	}
	const selectSourceUnit = (unitId: string): void => replaceEntry(createNumberEntry(entry.text, unitId))
	const swapDirection = (): void => selectSourceUnit(targetUnitId)

	return {
		input,
		entry,
		targetUnitId,
		convertedText:
			'siValue' in validation
				? formatInUnit(validation.siValue, quantity, targetUnitId, SIGNIFICANT_DIGITS)
				: undefined,
		changeText: (text) => setEntry(createNumberEntry(text, entry.unit)),
		replaceEntry,
		selectSourceUnit,
		selectTargetUnit: (unitId) => (unitId === entry.unit ? swapDirection() : setTargetUnitId(unitId)),
		swapDirection,
	}
}
