import { runCalculator } from '@/test/run-calculator'
import { ipss } from './ipss'

// Expected values: Barry 1992. The index of an answer is its points.
const FREQUENCY_ITEMS = [
	'incompleteEmptying',
	'urinaryFrequency',
	'intermittency',
	'urgency',
	'weakStream',
	'straining',
]
const FREQUENCIES = [
	'not-at-all',
	'less-than-1-in-5',
	'less-than-half',
	'about-half',
	'more-than-half',
	'almost-always',
]
const NOCTURIA_COUNTS = ['none', 'once', 'twice', 'three-times', 'four-times', 'five-or-more-times']

const calculate = (frequency, overrides) =>
	runCalculator(ipss, {
		...Object.fromEntries(FREQUENCY_ITEMS.map((item) => [item, frequency])),
		nocturia: 'none',
		...overrides,
	})

describe.each(FREQUENCY_ITEMS)('%s', (item) => {
	test.each([...FREQUENCIES.entries()])('scores %d for %s', (points, answer) => {
		expect(calculate('not-at-all', { [item]: answer }).value).toBe(points)
	})
})

test.each([...NOCTURIA_COUNTS.entries()])('scores %d for nocturia %s', (points, nocturia) => {
	expect(calculate('not-at-all', { nocturia }).value).toBe(points)
})

test.each([
	[0, 'mild', 'not-at-all', 'none'],
	[7, 'mild', 'less-than-1-in-5', 'once'],
	[8, 'moderate', 'less-than-1-in-5', 'twice'],
	[19, 'moderate', 'about-half', 'once'],
	[20, 'severe', 'about-half', 'twice'],
	[35, 'severe', 'almost-always', 'five-or-more-times'],
])('labels a total of %d as %s', (value, labelKey, frequency, nocturia) => {
	expect(calculate(frequency, { nocturia })).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 35', () => {
	expect(ipss.result).toMatchObject({ min: 0, max: 35 })
})

test.each([
	['very-content', '0'],
	['content', '1'],
	['fairly-content', '2'],
	['undecided', '3'],
	['fairly-troubled', '4'],
	['troubled', '5'],
	['very-troubled', '6'],
])('reports quality of life %s as %s, outside the total', (qualityOfLife, symbol) => {
	expect(calculate('not-at-all', { qualityOfLife })).toMatchObject({
		value: 0,
		secondaryValues: [{ input: 'qualityOfLife', symbol }],
	})
})

test.each(['urgency', 'nocturia'])('shows the points of %s as symbols', (key) => {
	expect(ipss.inputs[key].options.map(({ symbol }) => symbol)).toEqual(['0', '1', '2', '3', '4', '5'])
})
