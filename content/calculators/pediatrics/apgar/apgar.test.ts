import { findRow, runCalculator } from '@/test/run-calculator'
import { apgar } from './apgar'

// Expected values: Apgar 1953, with the ACOG and AAP bands for the five-minute score.
/** The options of each sign, indexed by their points. */
const SIGNS = {
	heartRateRange: ['absent', 'under-100', '100-or-over'],
	respiratoryEffort: ['absent', 'weak-or-irregular', 'good'],
	reflexIrritability: ['none', 'grimace', 'cry-cough-or-sneeze'],
	muscleTone: ['limp', 'some-flexion', 'active'],
	skinColor: ['blue-or-pale', 'blue-extremities', 'pink'],
}

function calculateScore(signPoints, timeSinceBirth?) {
	const answers = Object.entries(SIGNS).map(([key, options], index) => [key, options[signPoints[index]]])
	return runCalculator(apgar, { ...Object.fromEntries(answers), timeSinceBirth })
}

test.each([0, 1, 2])('scores each sign at the level of %d points', (points) => {
	expect(calculateScore(Array(5).fill(points)).breakdown).toEqual(
		Object.keys(SIGNS).map((input) => ({ input, points })),
	)
})

test.each([
	[[0, 0, 0, 0, 0], 0, 'low'],
	[[1, 1, 1, 0, 0], 3, 'low'],
	[[2, 1, 0, 0, 0], 3, 'low'],
	[[2, 1, 1, 0, 0], 4, 'moderately-abnormal'],
	[[2, 1, 1, 1, 1], 6, 'moderately-abnormal'],
	[[2, 2, 1, 1, 1], 7, 'reassuring'],
	[[2, 2, 2, 2, 2], 10, 'reassuring'],
])('labels %j, a total of %d, as %s', (signPoints, value, labelKey) => {
	expect(calculateScore(signPoints)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 10', () => {
	expect(apgar.result).toMatchObject({ min: 0, max: 10 })
})

test.each([1, 60])('records a time since birth of %d min', (minutes) => {
	expect(findRow(calculateScore([2, 2, 2, 2, 1], minutes), 'timeSinceBirth').amount).toBe(minutes)
})

test.each([0, 1.5, 61])('refuses a time since birth of %d min', (minutes) => {
	expect(calculateScore([2, 2, 2, 2, 1], minutes).status).toBe('invalid')
})

test('shows no time since birth when none is entered', () => {
	expect(calculateScore([2, 2, 2, 2, 1]).secondaryValues).toEqual([])
})

test.each([
	['a heart rate below 100/min', 4, 'moderately-abnormal', [1, 1, 1, 1, 0]],
	['a heart rate below 100/min', 6, 'moderately-abnormal', [1, 2, 1, 1, 1]],
	['a heart rate below 100/min', 7, 'abnormal-vital-sign', [1, 2, 2, 1, 1]],
	['apnea', 7, 'abnormal-vital-sign', [2, 0, 2, 2, 1]],
	['weak breathing', 7, 'reassuring', [2, 1, 2, 1, 1]],
])('labels %s at a total of %d as %s', (_finding, value, labelKey, signPoints) => {
	expect(calculateScore(signPoints)).toMatchObject({ value, labelKey })
})

test('declares the time since birth in whole minutes', () => {
	expect(apgar.inputs.timeSinceBirth.quantity.units).toMatchObject([{ id: 'min', decimals: 0 }])
})
