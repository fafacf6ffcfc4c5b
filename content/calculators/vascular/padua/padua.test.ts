import { runCalculator } from '@/test/run-calculator'
import { padua } from './padua'

// Expected values: Barbar 2010.
const POINTS = {
	activeCancer: 3,
	previousDvtOrPe: 3,
	reducedMobility: 3,
	thrombophilia: 3,
	recentTraumaOrSurgery: 2,
	age70OrOver: 1,
	heartOrRespiratoryFailure: 1,
	acuteMyocardialInfarctionOrStroke: 1,
	acuteInfectionOrRheumatologicDisorder: 1,
	bmi30OrOver: 1,
	hormoneUse: 1,
}

const calculateScore = (items) => runCalculator(padua, Object.fromEntries(items.map((item) => [item, true])))

test.each(Object.entries(POINTS))('scores %s as %d', (item, points) => {
	expect(calculateScore([item]).value).toBe(points)
})

test('declares the range 0 to 20', () => {
	expect(padua.result).toMatchObject({ min: 0, max: 20 })
})

test.each([
	[0, 'low', 'low', []],
	[3, 'low', 'low', ['reducedMobility']],
	[4, 'high', 'high', ['reducedMobility', 'age70OrOver']],
	[20, 'high', 'high', Object.keys(POINTS)],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})
