import { runCalculator } from '@/test/run-calculator'
import { phq9 } from './phq-9'

// Expected values: Kroenke 2001. The index of an answer is its points.
const ANSWERS = ['not-at-all', 'several-days', 'more-than-half-the-days', 'nearly-every-day']
const ITEMS = [
	'anhedonia',
	'depressedMood',
	'sleepProblems',
	'fatigue',
	'appetiteChange',
	'lowSelfWorth',
	'troubleConcentrating',
	'psychomotorChange',
	'thoughtsOfSelfHarm',
]

const calculateScore = (itemScores) =>
	runCalculator(phq9, Object.fromEntries(ITEMS.map((item, index) => [item, ANSWERS[itemScores[index]]])))

test('declares the range 0 to 27', () => {
	expect(phq9.result).toMatchObject({ min: 0, max: 27 })
})

test.each([...ANSWERS.entries()])('scores %d for "%s" on each of the nine items', (points) => {
	expect(calculateScore(Array(9).fill(points)).breakdown).toEqual(ITEMS.map((input) => ({ input, points })))
})

test.each([
	[0, 'minimal', [0, 0, 0, 0, 0, 0, 0, 0, 0]],
	[4, 'minimal', [1, 1, 1, 1, 0, 0, 0, 0, 0]],
	[5, 'mild', [1, 1, 1, 1, 1, 0, 0, 0, 0]],
	[9, 'mild', [2, 1, 1, 1, 1, 1, 1, 1, 0]],
	[10, 'moderate', [2, 2, 1, 1, 1, 1, 1, 1, 0]],
	[14, 'moderate', [2, 2, 2, 2, 2, 2, 1, 1, 0]],
	[15, 'moderately-severe', [2, 2, 2, 2, 2, 2, 2, 1, 0]],
	[19, 'moderately-severe', [3, 3, 3, 2, 2, 2, 2, 2, 0]],
	[20, 'severe', [3, 3, 3, 3, 2, 2, 2, 2, 0]],
	[27, 'severe', [3, 3, 3, 3, 3, 3, 3, 3, 3]],
])('labels a total of %d as %s', (value, labelKey, itemScores) => {
	expect(calculateScore(itemScores)).toMatchObject({ value, labelKey })
})

test.each([1, 2, 3])('raises the self-harm alert when item 9 alone scores %d', (points) => {
	expect(calculateScore([0, 0, 0, 0, 0, 0, 0, 0, points]).alerts).toEqual(['selfHarm'])
})

test('raises no alert at a high total when item 9 scores 0', () => {
	expect(calculateScore([3, 3, 3, 3, 3, 3, 3, 3, 0]).alerts).toEqual([])
})

test.each([
	[1, 'minimal', 'high', [0, 0, 0, 0, 0, 0, 0, 0, 1]],
	[4, 'minimal', 'high', [3, 0, 0, 0, 0, 0, 0, 0, 1]],
	[5, 'mild', 'high', [3, 0, 0, 0, 0, 0, 0, 0, 2]],
	[9, 'mild', 'high', [3, 3, 0, 0, 0, 0, 0, 0, 3]],
	[10, 'moderate', 'high', [3, 3, 3, 0, 0, 0, 0, 0, 1]],
	[14, 'moderate', 'high', [3, 3, 3, 3, 0, 0, 0, 0, 2]],
	[15, 'moderately-severe', 'high', [3, 3, 3, 3, 0, 0, 0, 0, 3]],
	[19, 'moderately-severe', 'high', [3, 3, 3, 3, 3, 3, 0, 0, 1]],
	[20, 'severe', 'critical', [3, 3, 3, 3, 3, 3, 0, 0, 2]],
])('shows a total of %d with a positive item 9 as %s in %s severity', (value, key, severity, itemScores) => {
	expect(calculateScore(itemScores)).toMatchObject({ value, band: { key, severity } })
})

test('shows a minimal total in low severity when item 9 scores 0', () => {
	expect(calculateScore([1, 0, 0, 0, 0, 0, 0, 0, 0]).band.severity).toBe('low')
})

test('shows the points of each frequency as its symbol', () => {
	expect(phq9.inputs.anhedonia.options.map(({ symbol }) => symbol)).toEqual(['0', '1', '2', '3'])
})
