import { TZDate } from '@date-fns/tz'
import {
	countRemaining,
	EMERGENCY_LIMIT,
	formatDateKey,
	getUsage,
	isLimitReached,
	replaceUsage,
} from './quota'

const createUsage = (date, completedCount) => ({ date, completedCount, emergencyActive: false })

test.each([
	['America/Los_Angeles', '2026-12-31'],
	['Asia/Riyadh', '2027-01-01'],
])('uses the local date in %s', (timeZone, expected) => {
	expect(formatDateKey(new TZDate('2026-12-31T23:30:00Z', timeZone))).toBe(expected)
})

test('starts a new day without usage and without emergency access', () => {
	const days = [{ date: '2027-01-01', completedCount: 5, emergencyActive: true }]
	expect(getUsage(days, '2027-01-02')).toEqual(createUsage('2027-01-02', 0))
})

test('keeps the count of an earlier date for a traveller who returns to it', () => {
	const days = replaceUsage([createUsage('2027-01-01', 5)], createUsage('2027-01-02', 1))
	expect(getUsage(days, '2027-01-01').completedCount).toBe(5)
})

test('stores one usage for each date', () => {
	const usage = createUsage('2027-01-01', 2)
	expect(replaceUsage([createUsage('2027-01-01', 1)], usage)).toEqual([usage])
})

test('retains the 7 most recently used dates', () => {
	const days = [7, 6, 5, 4, 3, 2, 1].map((day) => createUsage(`2027-01-0${day}`, 1))
	const usage = createUsage('2027-01-08', 1)
	expect(replaceUsage(days, usage)).toEqual([usage, ...days.slice(0, 6)])
})

test.each([
	[0, 5],
	[4, 1],
	[5, 0],
	[9, 0],
])('after %d calculations leaves %d', (completedCount, expected) => {
	expect(countRemaining(createUsage('2027-01-01', completedCount))).toBe(expected)
})

test('reaches the limit with the fifth calculation', () => {
	expect(isLimitReached(createUsage('2027-01-01', 4))).toBe(false)
	expect(isLimitReached(createUsage('2027-01-01', 5))).toBe(true)
})

test('has no limit during emergency access', () => {
	expect(isLimitReached({ ...createUsage('2027-01-01', 9), emergencyActive: true })).toBe(false)
})

test('allows 3 emergency uses', () => {
	expect(EMERGENCY_LIMIT).toBe(3)
})
