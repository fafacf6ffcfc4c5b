import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { FormStatus, StatusLink } from '@/components/form/FormStatus'
import { Pill } from '@/components/ui/Pill'
import { useForm } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useStepResult } from '@/hooks/use-step-result'
import { selectHasNumberField } from '@/stores/form-selectors'

/** Repeats the result of a step with number fields in the footer, since they and the keyboard push it out of view. */
export function StepStatus(): ReactNode {
	const { t } = useLingui()
	const { stepResultRef, scrollToView } = useFormNavigation()
	const result = useStepResult()
	const hasNumberField = useForm(selectHasNumberField)
	if (!hasNumberField || !result) return <FormStatus />

	function showStepResult(): void {
		Keyboard.dismiss()
		scrollToView(stepResultRef.current)
	}

	return (
		<StatusLink onPress={showStepResult}>
			{result.status === 'computed' ? (
				<Pill label={result.finding} tone={result.tone} />
			) : (
				<Pill label={t`No result for these values`} tone="moderate" />
			)}
		</StatusLink>
	)
}
