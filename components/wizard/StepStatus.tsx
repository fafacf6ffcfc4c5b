import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { FormStatus, StatusLink } from '@/components/form/FormStatus'
import { Pill } from '@/components/ui/Pill'
import { useForm } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useStepFinding } from '@/hooks/use-step-finding'
import { selectHasNumberField, selectStepStatus } from '@/stores/form-selectors'

/** Repeats the result of a step with number fields in the footer, since they and the keyboard push it out of view. */
export function StepStatus(): ReactNode {
	const { t } = useLingui()
	const { stepResultRef, scrollToView } = useFormNavigation()
	const stepFinding = useStepFinding()
	const hasNumberField = useForm(selectHasNumberField)
	const isNotComputable = useForm(selectStepStatus) === 'not-computable'
	if (!hasNumberField || !(stepFinding || isNotComputable)) return <FormStatus />

	function showStepResult(): void {
		Keyboard.dismiss()
		scrollToView(stepResultRef.current)
	}

	return (
		<StatusLink onPress={showStepResult}>
			{stepFinding ? (
				<Pill label={stepFinding.finding} tone={stepFinding.tone} />
			) : (
				<Pill label={t`No result for these values`} tone="moderate" />
			)}
		</StatusLink>
	)
}
