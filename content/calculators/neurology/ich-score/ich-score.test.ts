import { runCalculator } from '@/test/run-calculator'
import { ichScore } from './ich-score'

// Expected values: Hemphill 2001.
const ITEMS = ['volume30MlOrOver', 'intraventricularHemorrhage', 'infratentorialOrigin', 'age80OrOver']

const calculateScore = (gcsRange, items) =>
	runCalculator(ichScore, { gcsRange, ...Object.fromEntries(items.map((item) => [item, true])) })

test('declares the range 0 to 6', () => {
	expect(ichScore.result).toMatchObject({ min: 0, max: 6 })
})

test.each([
	['3-4', 2],
	['5-12', 1],
	['13-15', 0],
])('scores GCS %s as %d', (gcsRange, points) => {
	expect(calculateScore(gcsRange, []).value).toBe(points)
})

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore('13-15', [item]).value).toBe(1)
})

test.each([
	['13-15', 0, 'Study mortality 0%'],
	['13-15', 1, 'Study mortality 13%'],
	['5-12', 1, 'Study mortality 26%'],
	['5-12', 2, 'Study mortality 72%'],
	['3-4', 2, 'Study mortality 97%'],
	['3-4', 3, 'Study mortality 100%'],
	['3-4', 4, 'Maximum, no study data'],
])('labels GCS %s with %d other items as "%s"', (gcsRange, itemCount, label) => {
	const { labelKey } = calculateScore(gcsRange, ITEMS.slice(0, itemCount))
	expect(ichScore.text.bands[labelKey].label.en).toBe(label)
})

test('shows no total in low severity, since every hemorrhage is an emergency', () => {
	expect(ichScore.bands.map(({ severity }) => severity)).not.toContain('low')
})
