import { runCalculator } from '@/test/run-calculator'
import { feverPain } from './feverpain'

// Expected values: Little 2013.
const ITEMS = [
	'feverInPast24Hours',
	'purulence',
	'onsetWithin3Days',
	'severelyInflamedTonsils',
	'noCoughOrCoryza',
]

const calculateScore = (items) =>
	runCalculator(feverPain, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test('declares the range 0 to 5', () => {
	expect(feverPain.result).toMatchObject({ min: 0, max: 5 })
})

test.each([
	[0, 'low', 'low'],
	[1, 'low', 'low'],
	[2, 'intermediate', 'moderate'],
	[3, 'intermediate', 'moderate'],
	[4, 'high', 'high'],
	[5, 'high', 'high'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculateScore(ITEMS.slice(0, value))).toMatchObject({ value, band: { key, severity } })
})

test('gives no score below age 3', () => {
	expect(calculateScore(['ageUnder3']).reason).toBe('ageUnder3')
})
