import { runCalculator } from '@/test/run-calculator'
import { kocher } from './kocher'

// Expected values: Kocher 1999.
const PREDICTORS = ['fever', 'nonWeightBearing', 'elevatedEsr', 'leukocytosis']

test.each(PREDICTORS)('scores 1 point for %s', (predictor) => {
	expect(runCalculator(kocher, { [predictor]: true }).value).toBe(1)
})

test.each([
	[0, 'very-low'],
	[1, 'low'],
	[2, 'intermediate'],
	[3, 'high'],
	[4, 'very-high'],
])('labels %d predictors as %s', (value, labelKey) => {
	const inputs = Object.fromEntries(PREDICTORS.slice(0, value).map((predictor) => [predictor, true]))
	expect(runCalculator(kocher, inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 4', () => {
	expect(kocher.result).toMatchObject({ min: 0, max: 4 })
})
