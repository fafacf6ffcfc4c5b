import { runCalculator } from '@/test/run-calculator'
import { gad7 } from './gad-7'

// Expected values: Spitzer 2006. The index of an answer is its points.
const ANSWERS = ['not-at-all', 'several-days', 'more-than-half-the-days', 'nearly-every-day']
const ITEMS = [
	'nervousness',
	'uncontrollableWorry',
	'excessiveWorry',
	'troubleRelaxing',
	'restlessness',
	'irritability',
	'feelingAfraid',
]

const calculateScore = (itemScores) =>
	runCalculator(gad7, Object.fromEntries(ITEMS.map((item, index) => [item, ANSWERS[itemScores[index]]])))

test('declares the range 0 to 21', () => {
	expect(gad7.result).toMatchObject({ min: 0, max: 21 })
})

test.each([...ANSWERS.entries()])('scores %d for "%s" on each of the seven items', (points) => {
	expect(calculateScore(Array(7).fill(points)).breakdown).toEqual(ITEMS.map((input) => ({ input, points })))
})

test.each([
	[0, 'minimal', [0, 0, 0, 0, 0, 0, 0]],
	[4, 'minimal', [1, 1, 1, 1, 0, 0, 0]],
	[5, 'mild', [1, 1, 1, 1, 1, 0, 0]],
	[9, 'mild', [2, 2, 1, 1, 1, 1, 1]],
	[10, 'moderate', [2, 2, 2, 1, 1, 1, 1]],
	[14, 'moderate', [2, 2, 2, 2, 2, 2, 2]],
	[15, 'severe', [3, 2, 2, 2, 2, 2, 2]],
	[21, 'severe', [3, 3, 3, 3, 3, 3, 3]],
])('labels a total of %d as %s', (value, labelKey, itemScores) => {
	expect(calculateScore(itemScores)).toMatchObject({ value, labelKey })
})
