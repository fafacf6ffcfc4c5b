import { runCalculator } from '@/test/run-calculator'
import { fourScore } from './four-score'

// Expected values: Wijdicks 2005. The index of an option is its points.
const OPTIONS = {
	eyeResponse: [
		'closed-with-pain',
		'open-to-pain',
		'open-to-loud-voice',
		'open-not-tracking',
		'tracking-or-blinking',
	],
	motorResponse: ['none-or-myoclonus', 'extension', 'flexion', 'localizing', 'hand-sign-to-command'],
	brainstemReflexes: [
		'pupil-corneal-and-cough-absent',
		'pupil-and-corneal-absent',
		'pupil-or-corneal-absent',
		'one-pupil-wide-and-fixed',
		'pupil-and-corneal-present',
	],
	respiration: [
		'at-ventilator-rate-or-apnea',
		'above-ventilator-rate',
		'irregular',
		'cheyne-stokes',
		'regular',
	],
}

const calculateAtLevel = (level) =>
	runCalculator(
		fourScore,
		Object.fromEntries(Object.entries(OPTIONS).map(([key, options]) => [key, options[level]])),
	)

test('declares the range 0 to 16', () => {
	expect(fourScore.result).toMatchObject({ min: 0, max: 16 })
})

describe.each([
	[0, 0, 'E0 M0 B0 R0'],
	[1, 4, 'E1 M1 B1 R1'],
	[2, 8, 'E2 M2 B2 R2'],
	[3, 12, 'E3 M3 B3 R3'],
	[4, 16, 'E4 M4 B4 R4'],
])('every component at level %d', (level, value, notation) => {
	test(`scores ${level} for each component`, () => {
		expect(calculateAtLevel(level).breakdown).toEqual(
			Object.keys(OPTIONS).map((input) => ({ input, points: level })),
		)
	})

	test(`totals ${value}`, () => {
		expect(calculateAtLevel(level)).toMatchObject({ value, labelKey: 'total' })
	})

	test(`is written as ${notation}`, () => {
		expect(calculateAtLevel(level).notation).toBe(notation)
	})
})

test.each([0, 1, 2, 3])('raises an alert at brainstem level %d', (level) => {
	expect(calculateAtLevel(level).alerts).toEqual(['brainstemSign'])
})

test('raises no alert with intact brainstem reflexes', () => {
	expect(calculateAtLevel(4).alerts).toEqual([])
})
