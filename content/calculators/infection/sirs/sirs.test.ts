import { runCalculator } from '@/test/run-calculator'
import { sirs } from './sirs'

// Expected values: Bone 1992.
const ITEMS = [
	'abnormalTemperature',
	'heartRateOver90',
	'tachypneaOrHypocapnia',
	'abnormalWhiteBloodCellCount',
]

const calculateScore = (items) => runCalculator(sirs, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test('declares the range 0 to 4', () => {
	expect(sirs.result).toMatchObject({ min: 0, max: 4 })
})

test.each([
	[0, 'notMet', 'low'],
	[1, 'notMet', 'low'],
	[2, 'met', 'high'],
	[4, 'met', 'high'],
])('labels a total of %d as %s', (value, key, severity) => {
	expect(calculateScore(ITEMS.slice(0, value))).toMatchObject({ value, band: { key, severity } })
})
