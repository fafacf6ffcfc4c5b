import type { Result } from '@/lib/calculation/calculate'
import type { WizardStep } from '@/lib/calculation/calculator'
import { calculateSteps, listVisibleSteps, type StepCalculation } from '@/lib/calculation/wizard'
import { createQuotaFingerprint, type FormState } from './form'

export function selectVisibleSteps({ calculator, validation }: FormState): WizardStep[] {
	return listVisibleSteps(calculator, validation.values)
}

/** Returns the keys of the fields on the screen: all visible inputs, or those of a wizard's open step. */
export function selectShownKeys(state: FormState): readonly string[] {
	const { calculator, validation, stepIndex } = state
	const step = selectVisibleSteps(state)[stepIndex]
	return validation.visibleKeys.filter((key) => !step || calculator.inputs[key]?.section === step.section)
}

export function selectInvalidKeys(state: FormState): string[] {
	return selectShownKeys(state).filter((key) => key in state.validation.errors)
}

export function selectHasNumberField(state: FormState): boolean {
	return selectShownKeys(state).some((key) => state.calculator.inputs[key]?.kind === 'number')
}

export function selectNextNumberKey(state: FormState, currentKey: string): string | undefined {
	const keys = selectShownKeys(state)
	return keys
		.slice(keys.indexOf(currentKey) + 1)
		.find((key) => state.calculator.inputs[key]?.kind === 'number')
}

export function selectIsCounted({
	calculator,
	validation,
	countedFingerprints,
	isRunCounted,
}: FormState): boolean {
	return isRunCounted || countedFingerprints.includes(createQuotaFingerprint(calculator, validation.values))
}

export function selectStepStatus(state: FormState): StepCalculation['status'] | undefined {
	const step = selectVisibleSteps(state)[state.stepIndex]
	return step && calculateSteps(state.calculator, state.entries)[step.section]?.status
}

export function selectResult({ calculation }: FormState): Result | undefined {
	return calculation?.status === 'computed' ? calculation : undefined
}
