import { runCalculator } from '@/test/run-calculator'
import { injurySeverityScore } from './injury-severity-score'

// Expected values: the sum of squares of Baker 1974, with the convention that AIS 6 scores 75.
const NO_INJURY = { headOrNeck: 0, face: 0, chest: 0, abdomen: 0, extremities: 0, external: 0 }

const calculate = (grades) => runCalculator(injurySeverityScore, { ...NO_INJURY, ...grades })

test.each([
	[0, 0],
	[1, 1],
	[2, 4],
	[3, 9],
	[4, 16],
	[5, 25],
	[6, 75],
])('scores a single AIS %d as %d', (chest, expected) => {
	expect(calculate({ chest }).value).toBe(expected)
})

test.each(Object.keys(NO_INJURY))('counts the region %s', (region) => {
	expect(calculate({ [region]: 3 }).value).toBe(9)
})

test('counts only three of four regions with equal grades', () => {
	expect(calculate({ headOrNeck: 5, chest: 5, abdomen: 5, external: 5 }).value).toBe(75)
})

test('gives points to the three worst regions in the breakdown', () => {
	expect(calculate({ headOrNeck: 1, face: 2, abdomen: 4, external: 3 }).breakdown).toEqual([
		{ input: 'headOrNeck', note: 'notCounted', points: 0 },
		{ input: 'face', formula: '2^2', points: 4 },
		{ input: 'chest', note: 'notCounted', points: 0 },
		{ input: 'abdomen', formula: '4^2', points: 16 },
		{ input: 'extremities', note: 'notCounted', points: 0 },
		{ input: 'external', formula: '3^2', points: 9 },
	])
})

test('attributes the total to the AIS 6 rule in the breakdown', () => {
	expect(calculate({ headOrNeck: 6, chest: 3 }).breakdown).toEqual(
		expect.arrayContaining([
			{ input: 'headOrNeck', symbol: 'AIS 6' },
			{ input: 'chest', symbol: 'AIS 3' },
			{ term: 'maximalInjury', points: 75 },
		]),
	)
})

test.each([
	[14, 'belowMajorTrauma', { chest: 3, face: 2, external: 1 }],
	[16, 'majorTrauma', { chest: 4 }],
])('labels a total of %d as %s', (value, labelKey, grades) => {
	expect(calculate(grades)).toMatchObject({ value, labelKey })
})

test('declares major trauma above 15, a total that no grades produce', () => {
	expect(injurySeverityScore.bands.at(-1).above).toBe(15)
})

test('declares the range 0 to 75', () => {
	expect(injurySeverityScore.result).toMatchObject({ min: 0, max: 75 })
})

// The laparotomy example on the ISS page of the Royal College of Surgeons of Edinburgh site:
// rcsed.ac.uk/fellows/lvanrensburg/classification/trauma%20scores/injury_severity_score.htm
test.each([
	['a small bowel perforation', 9, { abdomen: 3 }],
	['an additional bladder perforation', 16, { abdomen: 4 }],
])('scores the published example of %s as %d', (_injuries, expected, grades) => {
	expect(calculate(grades).value).toBe(expected)
})

// The examples of equal totals on the ISS page of Orthofracs: orthofracs.com/?p=3105
test.each([
	['an isolated severe head injury', { headOrNeck: 5 }],
	['a liver laceration with an open radius fracture', { abdomen: 4, extremities: 3 }],
])('scores the published example of %s as 25', (_injuries, grades) => {
	expect(calculate(grades).value).toBe(25)
})

test('shows the AIS codes as symbols', () => {
	expect(injurySeverityScore.inputs.chest.options.map(({ symbol }) => symbol)).toEqual([
		'0',
		'1',
		'2',
		'3',
		'4',
		'5',
		'6',
	])
})
