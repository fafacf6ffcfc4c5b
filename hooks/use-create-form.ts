import { useState } from 'react'
import type { Calculator } from '@/lib/calculation/calculator'
import { createFormStore, type FormStore } from '@/stores/form'
import { useIsPro, useStores } from './use-app-context'

/** Creates the form of one calculator screen, filled in from history record `recordId` if there is one. */
export function useCreateForm(calculator: Calculator, recordId?: string): FormStore {
	const { history, settings } = useStores()
	const isPro = useIsPro()
	const [form] = useState(() => {
		const records = isPro ? history.getState().records : []
		const record = records.find(({ id, calculatorId }) => id === recordId && calculatorId === calculator.id)
		return createFormStore(calculator, settings.getState(), record)
	})
	return form
}
