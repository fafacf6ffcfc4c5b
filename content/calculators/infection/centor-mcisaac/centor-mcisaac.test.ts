import { runCalculator } from '@/test/run-calculator'
import { centorMcIsaac } from './centor-mcisaac'

// Expected values: McIsaac 1998.
const ITEMS = [
	'temperatureOver38',
	'coughAbsent',
	'tenderAnteriorCervicalNodes',
	'tonsillarSwellingOrExudate',
]

const calculateScore = (ageGroup, items) =>
	runCalculator(centorMcIsaac, { ageGroup, ...Object.fromEntries(items.map((item) => [item, true])) })

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore('15-44', [item]).value).toBe(1)
})

test('scores the minimum of −1 from age 45 without findings', () => {
	expect(calculateScore('45-or-over', [])).toMatchObject({ value: -1, labelKey: 'veryLow' })
})

test('scores the maximum of 5 for a child with every finding', () => {
	expect(calculateScore('3-14', ITEMS)).toMatchObject({ value: 5, labelKey: 'high' })
})

test('declares the range −1 to 5', () => {
	expect(centorMcIsaac.result).toMatchObject({ min: -1, max: 5 })
})

test.each([
	[0, 'veryLow', 'low'],
	[1, 'low', 'low'],
	[2, 'intermediate', 'moderate'],
	[3, 'increased', 'moderate'],
	[4, 'high', 'high'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculateScore('15-44', ITEMS.slice(0, value))).toMatchObject({ value, band: { key, severity } })
})

test('gives no score below age 3', () => {
	expect(calculateScore('under-3', ITEMS).reason).toBe('ageUnder3')
})
