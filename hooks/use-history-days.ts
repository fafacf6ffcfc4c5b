import { useLingui } from '@lingui/react/macro'
import { constructFrom } from 'date-fns/constructFrom'
import { lightFormat } from 'date-fns/lightFormat'
import { subDays } from 'date-fns/subDays'
import { useStore } from 'zustand'
import { findCalculator } from '@/content/calculators/registry'
import type { Calculator } from '@/lib/calculation/calculator'
import type { CalculationRecord } from '@/lib/history/history'
import { normalizeDigits } from '@/lib/numbers/parse'
import { formatDateKey } from '@/lib/quota/quota'
import { useServices, useStores } from './use-app-context'
import { useLanguage } from './use-language'
import { useProgressiveList } from './use-progressive-list'
import { useToday } from './use-quota'

const FIRST_PAINT_RECORD_COUNT = 5

export interface HistoryItem {
	record: CalculationRecord
	calculator: Calculator
	time: string
}

/** Returns the history grouped by local day, newest first, as pairs of title and items. */
export function useHistoryDays(): [string, HistoryItem[]][] {
	const { t } = useLingui()
	const language = useLanguage()
	const today = useToday()
	const now = useServices().clock.getNow()
	const records = useProgressiveList(useStore(useStores().history).records, FIRST_PAINT_RECORD_COUNT)

	function formatDayTitle(date: Date): string {
		if (formatDateKey(date) === today) return t`Today`
		if (formatDateKey(date) === formatDateKey(subDays(now, 1))) return t`Yesterday`
		return normalizeDigits(
			date.toLocaleDateString(language, { day: 'numeric', month: 'long', year: 'numeric' }),
		)
	}

	const days = new Map<string, HistoryItem[]>()
	for (const record of records) {
		const calculator = findCalculator(record.calculatorId)
		if (!calculator) continue
		const date = constructFrom(now, record.createdAt)
		const title = formatDayTitle(date)
		days.set(title, [...(days.get(title) ?? []), { record, calculator, time: lightFormat(date, 'HH:mm') }])
	}
	return [...days]
}
