import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/Layout'
import { useStores } from '@/hooks/use-app-context'
import { useBackButton } from '@/hooks/use-back-button'
import { useForm, useFormStore } from '@/hooks/use-form'
import { useWizard } from '@/hooks/use-wizard'
import { listSectionKeys } from '@/lib/calculation/validate'
import { clearEntries, openStep } from '@/stores/form'
import { selectStepStatus } from '@/stores/form-selectors'

export function WizardActions({ onSubmit }: { onSubmit: () => void }): ReactNode {
	const { t } = useLingui()
	const form = useFormStore()
	const { settings } = useStores()
	const { step, stepIndex, stepCount, isFinished } = useWizard()
	const status = useForm(selectStepStatus)

	const previousIndex = (isFinished ? stepCount : stepIndex) - 1
	const openPreviousStep = previousIndex >= 0 ? () => openStep(form, previousIndex) : undefined
	useBackButton(isFinished ? undefined : openPreviousStep)

	function skipStep(): void {
		clearEntries(form, listSectionKeys(form.getState().calculator, step.section), settings.getState())
		onSubmit()
	}

	const canAdvance = status === 'computed' || status === 'skipped'
	const nextLabel = stepIndex === stepCount - 1 ? t`Show summary` : t`Next`
	return (
		<>
			<Row gap="s" isWrapping>
				{openPreviousStep && (
					<Button variant="secondary" label={t`Back`} isFlexible={isFinished} onPress={openPreviousStep} />
				)}
				{!isFinished && (
					<Button
						label={status === 'skipped' ? t`Skip this step` : nextLabel}
						isDisabled={!canAdvance}
						isFlexible
						onPress={onSubmit}
					/>
				)}
			</Row>
			{step.isSkippable && !canAdvance && (
				<Button variant="plain" label={t`Skip this step`} onPress={skipStep} />
			)}
		</>
	)
}
