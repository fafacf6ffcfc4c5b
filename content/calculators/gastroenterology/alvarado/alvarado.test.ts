import { runCalculator } from '@/test/run-calculator'
import { alvarado } from './alvarado'

// Expected values: Alvarado 1986.
const TWO_POINT_ITEMS = ['rightLowerQuadrantTenderness', 'leukocytosis']
const ONE_POINT_ITEMS = [
	'migrationOfPain',
	'anorexia',
	'nauseaOrVomiting',
	'reboundTenderness',
	'elevatedTemperature',
	'leftShift',
]

const calculateScore = (items) =>
	runCalculator(alvarado, Object.fromEntries(items.map((item) => [item, true])))

test('scores the minimum of 0 without findings', () => {
	expect(calculateScore([]).value).toBe(0)
})

test.each(ONE_POINT_ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test.each(TWO_POINT_ITEMS)('scores 2 points for %s', (item) => {
	expect(calculateScore([item]).value).toBe(2)
})

test('declares the range 0 to 10', () => {
	expect(alvarado.result).toMatchObject({ min: 0, max: 10 })
})

test.each([
	[4, 'unlikely', 'low'],
	[5, 'possible', 'moderate'],
	[6, 'possible', 'moderate'],
	[7, 'probable', 'high'],
	[8, 'probable', 'high'],
	[9, 'veryProbable', 'critical'],
	[10, 'veryProbable', 'critical'],
])('labels a total of %d as %s', (value, key, severity) => {
	const items = [...TWO_POINT_ITEMS, ...ONE_POINT_ITEMS.slice(0, value - 4)]
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})
