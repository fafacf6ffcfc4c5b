import { useLingui } from '@lingui/react/macro'
import { memo, type ReactNode } from 'react'
import { FormStatus } from '@/components/form/FormStatus'
import { LimitSheet } from '@/components/pro/LimitSheet'
import { Button } from '@/components/ui/Button'
import { StepStatus } from '@/components/wizard/StepStatus'
import { WizardActions } from '@/components/wizard/WizardActions'
import { useForm } from '@/hooks/use-form'
import { useFormSubmission } from '@/hooks/use-form-submission'
import { selectInvalidKeys } from '@/stores/form-selectors'

export const CalculatorFooter = memo(function CalculatorFooter({
	isWizard,
}: {
	isWizard: boolean
}): ReactNode {
	const { t } = useLingui()
	const { submit, submitWithEmergency, isLimitSheetOpen, closeLimitSheet } = useFormSubmission()
	const isInvalid = useForm((state) => selectInvalidKeys(state).length > 0)
	return (
		<>
			{isWizard ? <StepStatus /> : <FormStatus />}
			{isWizard ? (
				<WizardActions onSubmit={submit} />
			) : (
				<Button label={t`Calculate`} isDisabled={isInvalid} onPress={submit} />
			)}
			{isLimitSheetOpen && (
				<LimitSheet onEmergency={submitWithEmergency} onContinue={submit} onClose={closeLimitSheet} />
			)}
		</>
	)
})
