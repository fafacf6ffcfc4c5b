import { createStore, type StoreApi } from 'zustand'
import type { Calculation } from '@/lib/calculation/calculate'
import type { Calculator } from '@/lib/calculation/calculator'
import { createBlankEntries, type Entries, type Entry } from '@/lib/calculation/entries'
import type { InputValues } from '@/lib/calculation/input'
import { validateInputs, type Validation } from '@/lib/calculation/validate'
import { recalculateRecord, type CalculationRecord } from '@/lib/history/history'
import type { UnitPreferences } from '@/lib/units/quantity'

/** The state of one open calculator. It lives in memory only. */
export interface FormState {
	calculator: Calculator
	entries: Entries
	validation: Validation
	/** Undefined until Calculate, and after any edit. */
	calculation?: Calculation
	resultUnitId?: string
	/** The reopened history record, if today's definition gives another result. Undefined after any edit. */
	outdatedRecord?: CalculationRecord
	/** The open step of a wizard, as an index into its visible steps. */
	stepIndex: number
	/** Whether a wizard run has been counted and has not yet reached its summary. */
	isRunCounted: boolean
	/** Fingerprints of the values that have been counted. Calculating them again costs nothing. */
	countedFingerprints: readonly string[]
	/** Fingerprints of the values that have had a result. Calculating them again adds no history record. */
	completedFingerprints: readonly string[]
}

export type FormStore = StoreApi<FormState>

const NO_RESULT = { calculation: undefined, outdatedRecord: undefined }

export function createFingerprint(values: InputValues): string {
	return JSON.stringify(values)
}

/** A wizard counts at its first intermediate result, so only the values of its first step matter. */
export function createQuotaFingerprint({ inputs, steps }: Calculator, values: InputValues): string {
	const countedValues = Object.entries(values).filter(
		([key]) => !steps || inputs[key]?.section === steps[0]?.section,
	)
	return createFingerprint(Object.fromEntries(countedValues))
}

/** Creates a blank form or, from a history record, one that already has its result. */
export function createFormStore(
	calculator: Calculator,
	preferences: UnitPreferences,
	record?: CalculationRecord,
): FormStore {
	const reopened = record && recalculateRecord(calculator, record, preferences)
	const entries = reopened?.entries ?? createBlankEntries(calculator.inputs, preferences)
	const validation = validateInputs(calculator, entries)
	return createStore<FormState>(() => ({
		calculator,
		entries,
		validation,
		calculation: reopened?.calculation,
		outdatedRecord: reopened?.hasChanged ? record : undefined,
		stepIndex: 0,
		isRunCounted: false,
		countedFingerprints: reopened ? [createQuotaFingerprint(calculator, validation.values)] : [],
		completedFingerprints: reopened ? [createFingerprint(validation.values)] : [],
	}))
}

function replaceEntries(store: FormStore, entries: Entries, changes: Partial<FormState>): void {
	store.setState({ entries, validation: validateInputs(store.getState().calculator, entries), ...changes })
}

export function editEntry(store: FormStore, key: string, entry: Entry): void {
	replaceEntries(store, { ...store.getState().entries, [key]: entry }, NO_RESULT)
}

/** Replaces an entry with one of the same value, as after a unit switch. The result stays. */
export function reformatEntry(store: FormStore, key: string, entry: Entry): void {
	replaceEntries(store, { ...store.getState().entries, [key]: entry }, {})
}

export function clearEntries(store: FormStore, keys: readonly string[], preferences: UnitPreferences): void {
	const { calculator, entries } = store.getState()
	const inputs = Object.fromEntries(Object.entries(calculator.inputs).filter(([key]) => keys.includes(key)))
	replaceEntries(store, { ...entries, ...createBlankEntries(inputs, preferences) }, NO_RESULT)
}

/** Returns the function that undoes the reset. */
export function resetForm(store: FormStore, preferences: UnitPreferences): () => void {
	const previousState = store.getState()
	clearEntries(store, Object.keys(previousState.entries), preferences)
	store.setState({ stepIndex: 0, isRunCounted: false, completedFingerprints: [] })
	// A wizard's fingerprint covers only its first step, which a new run can share with the previous one.
	if (previousState.calculator.steps) store.setState({ countedFingerprints: [] })
	return () => store.setState(previousState, true)
}

/** Opens a wizard step. Later results disappear, and their entries stay. */
export function openStep(store: FormStore, stepIndex: number): void {
	store.setState({ stepIndex, calculation: undefined })
}
