import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { formatDateKey } from '@/lib/quota/quota'
import { submitForm } from '@/stores/form-submission'
import { activateEmergency } from '@/stores/quota'
import { useServices, useStores } from './use-app-context'
import { useExclusiveTask } from './use-exclusive-task'
import { useFormStore } from './use-form'

interface FormSubmission {
	submit: () => void
	submitWithEmergency: () => void
	isLimitSheetOpen: boolean
	closeLimitSheet: () => void
}

export function useFormSubmission(): FormSubmission {
	const form = useFormStore()
	const stores = useStores()
	const { clock, system } = useServices()
	const { runTask } = useExclusiveTask()
	const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false)

	function submit(): void {
		Keyboard.dismiss()
		const status = submitForm({ form, stores, now: clock.getNow(), createId: system.createId })
		setIsLimitSheetOpen(status === 'limit-reached')
		if (status === 'result') void impactAsync(ImpactFeedbackStyle.Light)
	}

	function submitWithEmergency(): void {
		// Exclusive, because a second tap would advance a wizard by another step.
		void runTask('emergency', async () => {
			activateEmergency(stores, formatDateKey(clock.getNow()))
			submit()
		})
	}

	return { submit, submitWithEmergency, isLimitSheetOpen, closeLimitSheet: () => setIsLimitSheetOpen(false) }
}
