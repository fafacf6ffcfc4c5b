import { lightFormat } from 'date-fns/lightFormat'

export const DAILY_LIMIT = 5
export const EMERGENCY_LIMIT = 3
/** Travel to the west can return to an earlier local date, which keeps its count. */
const RETAINED_DAY_COUNT = 7

export interface DailyUsage {
	/** Local date, `YYYY-MM-DD`. */
	date: string
	completedCount: number
	emergencyActive: boolean
}

export function formatDateKey(date: Date): string {
	return lightFormat(date, 'yyyy-MM-dd')
}

export function getUsage(days: readonly DailyUsage[], date: string): DailyUsage {
	return days.find((day) => day.date === date) ?? { date, completedCount: 0, emergencyActive: false }
}

export function replaceUsage(days: readonly DailyUsage[], usage: DailyUsage): DailyUsage[] {
	return [usage, ...days.filter((day) => day.date !== usage.date)].slice(0, RETAINED_DAY_COUNT)
}

export function countRemaining({ completedCount }: DailyUsage): number {
	return Math.max(0, DAILY_LIMIT - completedCount)
}

export function isLimitReached(usage: DailyUsage): boolean {
	return countRemaining(usage) === 0 && !usage.emergencyActive
}
