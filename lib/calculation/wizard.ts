import type { Calculator, WizardStep } from './calculator'
import type { Entries } from './entries'
import type { InputValues } from './input'
import type { NotComputable, StepFinding } from './outcome'
import { isSectionSkipped, listSectionKeys, validateInputs } from './validate'

export type StepCalculation =
	| (StepFinding & { readonly status: 'computed' })
	| (NotComputable & { readonly status: 'not-computable' })
	| { readonly status: 'skipped' }
	| { readonly status: 'invalid' }

export function listVisibleSteps({ steps = [] }: Calculator, values: InputValues): WizardStep[] {
	return steps.filter((step) => step.isVisible?.(values) ?? true)
}

/**
 * Returns the intermediate result of each visible step by section, up to and including the first
 * step that is invalid or not computable.
 */
export function calculateSteps(calculator: Calculator, entries: Entries): Record<string, StepCalculation> {
	const { values, errors } = validateInputs(calculator, entries)

	function calculateStep({ section, compute }: WizardStep): StepCalculation {
		if (isSectionSkipped(calculator, entries, section)) return { status: 'skipped' }
		if (listSectionKeys(calculator, section).some((key) => key in errors)) return { status: 'invalid' }
		const outcome = compute(values)
		return 'reason' in outcome ? { ...outcome, status: 'not-computable' } : { ...outcome, status: 'computed' }
	}

	const calculations: Record<string, StepCalculation> = {}
	for (const step of listVisibleSteps(calculator, values)) {
		const calculation = calculateStep(step)
		calculations[step.section] = calculation
		if (calculation.status === 'invalid' || calculation.status === 'not-computable') break
	}
	return calculations
}
