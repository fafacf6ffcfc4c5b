import { calculateResult } from '@/lib/calculation/calculate'
import { formatDateKey } from '@/lib/quota/quota'
import { createFingerprint, createQuotaFingerprint, openStep, type FormStore } from './form'
import { selectStepStatus, selectVisibleSteps } from './form-selectors'
import { insertRecord } from './history'
import { consumeCalculation } from './quota'
import type { Stores } from './stores'

export interface Submission {
	form: FormStore
	stores: Stores
	now: Date
	createId: () => string
}

export type SubmissionStatus = 'result' | 'no-result' | 'limit-reached'

/** Counts the form's values once. Returns false if the daily limit blocks them. */
function chargeQuota({ form, stores, now }: Submission): boolean {
	const { calculator, validation, countedFingerprints, isRunCounted } = form.getState()
	const fingerprint = createQuotaFingerprint(calculator, validation.values)
	if (countedFingerprints.includes(fingerprint)) return true
	if (!isRunCounted && !consumeCalculation(stores, formatDateKey(now))) return false

	form.setState({ countedFingerprints: [...countedFingerprints, fingerprint], isRunCounted: true })
	return true
}

function completeCalculation(submission: Submission): SubmissionStatus {
	const { form, stores, now, createId } = submission
	const { calculator, entries, completedFingerprints } = form.getState()
	const calculation = calculateResult(calculator, entries)
	if (calculation.status !== 'computed') {
		form.setState({ calculation })
		return 'no-result'
	}
	if (!chargeQuota(submission)) return 'limit-reached'

	const fingerprint = createFingerprint(calculation.values)
	form.setState({
		calculation,
		isRunCounted: false,
		completedFingerprints: [...completedFingerprints, fingerprint],
	})
	if (stores.entitlement.getState().proActive && !completedFingerprints.includes(fingerprint)) {
		insertRecord(stores.history, {
			id: createId(),
			calculatorId: calculator.id,
			entries,
			resultValue: calculation.value,
			resultLabelKey: calculation.labelKey,
			mode: stores.settings.getState().mode,
			createdAt: now.toISOString(),
		})
	}
	return 'result'
}

/** The form's main action: it advances a wizard by one step, or calculates the result. */
export function submitForm(submission: Submission): SubmissionStatus {
	const state = submission.form.getState()
	const { stepIndex } = state
	if (stepIndex >= selectVisibleSteps(state).length - 1) return completeCalculation(submission)

	const status = selectStepStatus(state)
	if (status !== 'computed' && status !== 'skipped') return 'no-result'
	if (!chargeQuota(submission)) return 'limit-reached'
	openStep(submission.form, stepIndex + 1)
	return 'no-result'
}
