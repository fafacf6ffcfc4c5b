import { runCalculator } from '@/test/run-calculator'
import { mayoScore } from './mayo-score'

// Expected values: Schroeder 1987, with the remission definition and bands of later trials.
const calculateScore = ([stoolFrequency, rectalBleeding, endoscopy, physicianGlobalAssessment]) =>
	runCalculator(mayoScore, { stoolFrequency, rectalBleeding, endoscopy, physicianGlobalAssessment })

test.each([
	[0, ['normal', 'none', 'normal', 'normal']],
	[1, ['1-2-more', 'streaks-less-than-half', 'mild', 'mild']],
	[2, ['3-4-more', 'obvious-most-of-the-time', 'moderate', 'moderate']],
	[3, ['5-or-more', 'blood-alone', 'severe', 'severe']],
])('scores %d for each of %j', (expected, options) => {
	expect(calculateScore(options).breakdown.map(({ points }) => points)).toEqual(Array(4).fill(expected))
})

test('declares the range 0 to 12', () => {
	expect(mayoScore.result).toMatchObject({ min: 0, max: 12 })
})

test.each([
	[0, 'remission', 'low', ['normal', 'none', 'normal', 'normal']],
	[2, 'remission', 'low', ['normal', 'none', 'mild', 'mild']],
	[3, 'mild', 'moderate', ['1-2-more', 'none', 'mild', 'mild']],
	[3, 'mild', 'moderate', ['normal', 'none', 'moderate', 'mild']],
	[5, 'mild', 'moderate', ['1-2-more', 'none', 'moderate', 'moderate']],
	[6, 'moderate', 'high', ['3-4-more', 'none', 'moderate', 'moderate']],
	[10, 'moderate', 'high', ['1-2-more', 'blood-alone', 'severe', 'severe']],
	[11, 'severe', 'critical', ['3-4-more', 'blood-alone', 'severe', 'severe']],
	[12, 'severe', 'critical', ['5-or-more', 'blood-alone', 'severe', 'severe']],
])('labels a total of %d as %s', (value, key, severity, options) => {
	expect(calculateScore(options)).toMatchObject({ value, band: { key, severity } })
})

test('does not label a total of 2 from one item as remission', () => {
	expect(calculateScore(['normal', 'none', 'moderate', 'normal'])).toMatchObject({
		value: 2,
		band: { key: 'remissionNotMet', severity: 'moderate' },
	})
})
