import { runCalculator } from '@/test/run-calculator'
import { qsofa } from './qsofa'

// Expected values: Seymour 2016.
const ITEMS = ['respiratoryRate22OrOver', 'alteredMentalStatus', 'systolicBloodPressure100OrUnder']

const calculateScore = (items) => runCalculator(qsofa, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test('declares the range 0 to 3', () => {
	expect(qsofa.result).toMatchObject({ min: 0, max: 3 })
})

test.each([
	[0, 'belowThreshold', 'low'],
	[1, 'belowThreshold', 'low'],
	[2, 'high', 'critical'],
	[3, 'high', 'critical'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculateScore(ITEMS.slice(0, value))).toMatchObject({ value, band: { key, severity } })
})

test.each([
	[0, []],
	[1, ['singleCriterion']],
	[2, []],
])('gives a total of %d the alerts %j', (value, alerts) => {
	expect(calculateScore(ITEMS.slice(0, value)).alerts).toEqual(alerts)
})
