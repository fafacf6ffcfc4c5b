import { runCalculator } from '@/test/run-calculator'
import { ciwaAr } from './ciwa-ar'

// Expected values: points from Sullivan 1989, bands from the ASAM guideline of 2020.
const PERCEPTION_ITEMS = ['tactileDisturbances', 'auditoryDisturbances', 'visualDisturbances']
const SYMPTOM_ITEMS = [
	'nauseaAndVomiting',
	'tremor',
	'paroxysmalSweats',
	'anxiety',
	'agitation',
	...PERCEPTION_ITEMS,
	'headache',
]

const rateSymptoms = (rating) => Object.fromEntries(SYMPTOM_ITEMS.map((item) => [item, rating]))
const calculateScore = (ratings) => runCalculator(ciwaAr, { ...rateSymptoms(0), orientation: 0, ...ratings })

test('declares the range 0 to 67', () => {
	expect(ciwaAr.result).toMatchObject({ min: 0, max: 67 })
})

test.each(SYMPTOM_ITEMS)('scores %s as its rating from 0 to 7', (item) => {
	const ratings = [0, 1, 2, 3, 4, 5, 6, 7]
	expect(ratings.map((rating) => calculateScore({ [item]: rating }).value)).toEqual(ratings)
})

test.each([0, 1, 2, 3, 4])('scores orientation %d as its rating', (orientation) => {
	expect(calculateScore({ orientation }).value).toBe(orientation)
})

test('offers no orientation rating above 4', () => {
	expect(ciwaAr.inputs.orientation.options.map(({ symbol }) => symbol)).toEqual(['0', '1', '2', '3', '4'])
})

test.each([
	[0, 'mild', {}],
	[9, 'mild', { tremor: 4, anxiety: 5 }],
	[10, 'moderate', { tremor: 5, anxiety: 5 }],
	[18, 'moderate', { tremor: 6, anxiety: 6, agitation: 6 }],
	[19, 'severe', { tremor: 7, anxiety: 6, agitation: 6 }],
	[67, 'severe', { ...rateSymptoms(7), orientation: 4 }],
])('labels a total of %d as %s', (value, labelKey, ratings) => {
	expect(calculateScore(ratings)).toMatchObject({ value, labelKey })
})

describe.each([...PERCEPTION_ITEMS.map((item) => [item, 4]), ['orientation', 2]])('%s', (item, threshold) => {
	test(`raises an alert at ${threshold}`, () => {
		expect(calculateScore({ [item]: threshold }).alerts).toEqual(['complicatedWithdrawal'])
	})

	test(`raises no alert below ${threshold}`, () => {
		expect(calculateScore({ [item]: threshold - 1 }).alerts).toEqual([])
	})
})

test.each([
	[9, 'mild', 'high', { tremor: 5 }],
	[10, 'moderate', 'high', { tremor: 6 }],
	[18, 'moderate', 'high', { tremor: 7, anxiety: 7 }],
	[19, 'severe', 'critical', { tremor: 7, anxiety: 7, agitation: 1 }],
])('shows a total of %d with hallucinations as %s in %s severity', (value, key, severity, ratings) => {
	expect(calculateScore({ ...ratings, visualDisturbances: 4 })).toMatchObject({
		value,
		band: { key, severity },
	})
})

test('shows the ratings as symbols', () => {
	expect(ciwaAr.inputs.tremor.options.map(({ symbol }) => symbol)).toEqual([
		'0',
		'1',
		'2',
		'3',
		'4',
		'5',
		'6',
		'7',
	])
})
