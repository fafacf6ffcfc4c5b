import { calculateSteps } from '@/lib/calculation/wizard'
import { summarizeStep, type StepSummary } from '@/lib/report/step-summary'
import { selectIsCounted } from '@/stores/form-selectors'
import type { Tone } from '@/styles/palettes'
import { useForm, useReportContext } from './use-form'
import { useWizard } from './use-wizard'

type OpenStepResult =
	{ status: 'not-computable'; reason: string } | (StepSummary & { status: 'computed'; tone: Tone })

/** Returns the live result of a wizard's open step. A finding is returned only once the run has passed the quota check. */
export function useStepResult(): OpenStepResult | undefined {
	const context = useReportContext()
	const { step, isFinished } = useWizard()
	const isCounted = useForm(selectIsCounted)
	const calculation = calculateSteps(context.calculator, context.entries)[step.section]
	if (calculation?.status === 'not-computable') return calculation
	if (calculation?.status !== 'computed' || !isCounted || isFinished) return undefined

	const tone = calculation.severity === 'neutral' ? 'accent' : calculation.severity
	return { ...summarizeStep(calculation, context), status: 'computed', tone }
}
