import { runCalculator } from '@/test/run-calculator'
import { perc } from './perc'

// Expected values: Kline 2004.
const ITEMS = [
	'age50OrOver',
	'heartRate100OrOver',
	'spo2Under95',
	'unilateralLegSwelling',
	'hemoptysis',
	'recentSurgeryOrTrauma',
	'previousDvtOrPe',
	'hormoneUse',
]

const calculateScore = (items) => runCalculator(perc, Object.fromEntries(items.map((item) => [item, true])))

test.each(ITEMS)('is positive with %s alone', (item) => {
	expect(calculateScore([item])).toMatchObject({ value: 1, labelKey: 'positive' })
})

test('declares the range 0 to 8', () => {
	expect(perc.result).toMatchObject({ min: 0, max: 8 })
})

test.each([
	[0, 'negative', 'low', []],
	[8, 'positive', 'moderate', ITEMS],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})

test('gives no result unless the pretest probability is low', () => {
	expect(calculateScore(['elevatedPretestProbability']).reason).toBe('elevatedPretestProbability')
})
