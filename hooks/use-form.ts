import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Result } from '@/lib/calculation/calculate'
import { requireValue } from '@/lib/calculation/require-value'
import { createReport } from '@/lib/report/create-report'
import type { Report, ReportContext } from '@/lib/report/report'
import type { FormState, FormStore } from '@/stores/form'
import { useSetting, useStores } from './use-app-context'
import { useLanguage } from './use-language'
import { useReportLabels } from './use-report-labels'

export const FormContext = createContext<FormStore | undefined>(undefined)

export function useFormStore(): FormStore {
	return requireValue(use(FormContext))
}

export function useForm<Selection>(selector: (state: FormState) => Selection): Selection {
	return useStore(useFormStore(), selector)
}

/** Renders on every edit, so only components that show a result use it. */
export function useReportContext(): ReportContext {
	const { calculator, entries, resultUnitId } = useStore(useFormStore())
	const unitPreferences = useStore(useStores().settings)
	return {
		calculator,
		entries,
		resultUnitId,
		unitPreferences,
		language: useLanguage(),
		labels: useReportLabels(),
	}
}

export function useReport(result: Result): Report {
	return createReport({ ...useReportContext(), result, mode: useSetting('mode') })
}
