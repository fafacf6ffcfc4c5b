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

const calculateScore = (items) =>
	runCalculator(plasmic, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test('declares the range 0 to 7', () => {
	expect(plasmic.result).toMatchObject({ min: 0, max: 7 })
})

test.each([
	[0, 'low', 'moderate'],
	[4, 'low', 'moderate'],
	[5, 'intermediate', 'high'],
	[6, 'high', 'critical'],
	[7, 'high', 'critical'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculateScore(ITEMS.slice(0, value))).toMatchObject({ value, band: { key, severity } })
})

test.each([
	[['noActiveCancer', 'noTransplantHistory'], []],
	[['noActiveCancer'], ['cancerOrTransplantAssumed']],
	[['noTransplantHistory'], ['cancerOrTransplantAssumed']],
])('gives %j the alerts %j', (items, alerts) => {
	expect(calculateScore(items).alerts).toEqual(alerts)
})
