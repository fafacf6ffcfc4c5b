import { runCalculator } from '@/test/run-calculator'
import { plasmic } from './plasmic'

// Expected values: Bendapudi 2017.
const ITEMS = [
	'plateletCountUnder30',
	'hemolysis',
	'noActiveCancer',
	'noTransplantHistory',
	'mcvUnder90',
	'lowInr',
	'lowCreatinine',
]

const calculate = (items) => runCalculator(plasmic, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculate([item]).value).toBe(1)
})

test('declares the range 0 to 7', () => {
	expect(plasmic.result).toMatchObject({ min: 0, max: 7 })
})

test.each([
	[0, 'low', 'low'],
	[4, 'low', 'low'],
	[5, 'intermediate', 'high'],
	[6, 'high', 'critical'],
	[7, 'high', 'critical'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculate(ITEMS.slice(0, value))).toMatchObject({ value, band: { key, severity } })
})
