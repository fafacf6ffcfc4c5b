import { useShallow } from 'zustand/react/shallow'
import type { WizardStep } from '@/lib/calculation/calculator'
import { requireValue } from '@/lib/calculation/require-value'
import { selectResult, selectVisibleSteps } from '@/stores/form-selectors'
import { useForm } from './use-form'

interface WizardPosition {
	step: WizardStep
	stepIndex: number
	stepCount: number
	isFinished: boolean
}

export function useWizard(): WizardPosition {
	return useForm(
		useShallow((state) => {
			const steps = selectVisibleSteps(state)
			return {
				step: requireValue(steps[state.stepIndex]),
				stepIndex: state.stepIndex,
				stepCount: steps.length,
				isFinished: selectResult(state) !== undefined,
			}
		}),
	)
}
