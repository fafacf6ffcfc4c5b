import { runCalculator } from '@/test/run-calculator'
import { spesi } from './spesi'

// Expected values: Jiménez 2010.
const ITEMS = [
	'ageOver80',
	'historyOfCancer',
	'chronicCardiopulmonaryDisease',
	'heartRate110OrOver',
	'systolicBloodPressureUnder100',
	'spo2Under90',
]

const calculateScore = (items) => runCalculator(spesi, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('leaves the low-risk band with %s alone', (item) => {
	expect(calculateScore([item])).toMatchObject({ value: 1, labelKey: 'high' })
})

test('declares the range 0 to 6', () => {
	expect(spesi.result).toMatchObject({ min: 0, max: 6 })
})

test.each([
	[0, 'low', 'low', []],
	[6, 'high', 'critical', ITEMS],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})
