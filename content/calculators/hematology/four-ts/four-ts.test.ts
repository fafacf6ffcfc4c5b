import { runCalculator } from '@/test/run-calculator'
import { fourTs } from './four-ts'

// Expected values: Lo 2006. The index of an option is its points.
const OPTIONS = {
	thrombocytopenia: [
		'fall-under-30-or-nadir-under-10',
		'fall-30-50-or-nadir-10-19',
		'fall-over-50-and-nadir-20-or-over',
	],
	plateletFallTiming: ['early-without-recent-exposure', 'consistent-but-unclear', 'clear-onset'],
	thrombosis: ['none', 'progressive-recurrent-or-suspected', 'new-confirmed'],
	otherCauses: ['definite', 'possible', 'none-apparent'],
}

function calculateScore(itemPoints) {
	const answers = Object.entries(OPTIONS).map(([key, options], index) => [key, options[itemPoints[index]]])
	return runCalculator(fourTs, Object.fromEntries(answers))
}

test.each([0, 1, 2])('scores the %d-point option of every item', (points) => {
	const itemPoints = [points, points, points, points]
	expect(calculateScore(itemPoints).breakdown.map((row) => row.points)).toEqual(itemPoints)
})

test('declares the range 0 to 8', () => {
	expect(fourTs.result).toMatchObject({ min: 0, max: 8 })
})

test.each([
	[0, 'low', 'low', [0, 0, 0, 0]],
	[3, 'low', 'low', [2, 1, 0, 0]],
	[4, 'intermediate', 'high', [2, 1, 0, 1]],
	[5, 'intermediate', 'high', [2, 2, 0, 1]],
	[6, 'high', 'critical', [2, 2, 0, 2]],
	[8, 'high', 'critical', [2, 2, 2, 2]],
])('labels a total of %d as %s', (value, key, severity, itemPoints) => {
	expect(calculateScore(itemPoints)).toMatchObject({ value, band: { key, severity } })
})
