import { runCalculator } from '@/test/run-calculator'
import { bisap } from './bisap'

// Expected values: Wu 2008.
const ITEMS = ['elevatedUrea', 'alteredMentalStatus', 'sirs', 'ageOver60', 'pleuralEffusion']

const calculateScore = (items) => runCalculator(bisap, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test('declares the range 0 to 5', () => {
	expect(bisap.result).toMatchObject({ min: 0, max: 5 })
})

test.each([
	[0, 'lower', 'low'],
	[2, 'lower', 'low'],
	[3, 'higher', 'critical'],
	[5, 'higher', 'critical'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculateScore(ITEMS.slice(0, value))).toMatchObject({ value, band: { key, severity } })
})
