import { calculateSteps } from '@/lib/calculation/wizard'
import { summarizeStep, type StepSummary } from '@/lib/report/step-summary'
import { selectIsCounted } from '@/stores/form-selectors'
import type { Tone } from '@/styles/palettes'
import { useForm, useReportContext } from './use-form'
import { useWizard } from './use-wizard'

/** Returns the live finding of a wizard's open step, once the run has passed the quota check. */
export function useStepFinding(): (StepSummary & { tone: Tone }) | undefined {
	const context = useReportContext()
	const { step, isFinished } = useWizard()
	const isCounted = useForm(selectIsCounted)
	const calculation = calculateSteps(context.calculator, context.entries)[step.section]
	if (calculation?.status !== 'computed' || !isCounted || isFinished) return undefined

	const tone = calculation.severity === 'neutral' ? 'accent' : calculation.severity
	return { ...summarizeStep(calculation, context), tone }
}
