import { findRow, runCalculator } from '@/test/run-calculator'
import { timiNstemi } from './timi-nstemi'

// Expected values: Antman 2000.
const ITEMS = [
	'age65OrOver',
	'threeOrMoreRiskFactors',
	'knownCoronaryStenosis',
	'stDeviation',
	'severeAngina',
	'aspirinInPast7Days',
	'elevatedCardiacMarkers',
]

const calculateTotal = (total) =>
	runCalculator(timiNstemi, Object.fromEntries(ITEMS.slice(0, total).map((item) => [item, true])))

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(runCalculator(timiNstemi, { [item]: true }).value).toBe(1)
})

test.each([
	[0, 'low'],
	[2, 'low'],
	[3, 'intermediate'],
	[4, 'intermediate'],
	[5, 'high'],
	[7, 'high'],
])('labels a total of %d as %s', (value, labelKey) => {
	expect(calculateTotal(value)).toMatchObject({ value, labelKey })
})

test.each([
	[0, 4.7],
	[1, 4.7],
	[2, 8.3],
	[3, 13.2],
	[4, 19.9],
	[5, 26.2],
	[6, 40.9],
	[7, 40.9],
])('gives a total of %d an event rate of %d percent', (total, expected) => {
	expect(findRow(calculateTotal(total), 'eventRate').amount).toBe(expected)
})

test('declares the range 0 to 7', () => {
	expect(timiNstemi.result).toMatchObject({ min: 0, max: 7 })
})
