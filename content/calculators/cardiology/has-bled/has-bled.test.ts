import { runCalculator } from '@/test/run-calculator'
import { hasBled } from './has-bled'

// Expected values: Pisters 2010.
const ITEMS = [
	'uncontrolledHypertension',
	'abnormalRenalFunction',
	'abnormalLiverFunction',
	'stroke',
	'bleedingHistory',
	'labileInr',
	'ageOver65',
	'antiplateletOrNsaid',
	'alcoholExcess',
]

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(runCalculator(hasBled, { [item]: true }).value).toBe(1)
})

test.each([
	[0, 'lowToModerate'],
	[2, 'lowToModerate'],
	[3, 'high'],
	[9, 'high'],
])('labels a total of %d as %s', (value, labelKey) => {
	const inputs = Object.fromEntries(ITEMS.slice(0, value).map((item) => [item, true]))
	expect(runCalculator(hasBled, inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 9', () => {
	expect(hasBled.result).toMatchObject({ min: 0, max: 9 })
})
