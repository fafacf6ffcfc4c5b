import { findRow, runCalculator } from '@/test/run-calculator'
import { gcs } from './gcs'

// Expected values: Teasdale 1974, with the sixth motor level of 1976.
const NORMAL = { eyeOpening: 'spontaneous', verbalResponse: 'oriented', motorResponse: 'obeys-commands' }

const calculateScore = (findings) => runCalculator(gcs, { ...NORMAL, ...findings })

test('declares the range 3 to 15', () => {
	expect(gcs.result).toMatchObject({ min: 3, max: 15 })
})

describe.each([
	['eyeOpening', 'spontaneous', 4, 'E4 V5 M6'],
	['eyeOpening', 'to-speech', 3, 'E3 V5 M6'],
	['eyeOpening', 'to-pain', 2, 'E2 V5 M6'],
	['eyeOpening', 'none', 1, 'E1 V5 M6'],
	['verbalResponse', 'oriented', 5, 'E4 V5 M6'],
	['verbalResponse', 'confused', 4, 'E4 V4 M6'],
	['verbalResponse', 'inappropriate-words', 3, 'E4 V3 M6'],
	['verbalResponse', 'incomprehensible-sounds', 2, 'E4 V2 M6'],
	['verbalResponse', 'none', 1, 'E4 V1 M6'],
	['motorResponse', 'obeys-commands', 6, 'E4 V5 M6'],
	['motorResponse', 'localizes-pain', 5, 'E4 V5 M5'],
	['motorResponse', 'withdraws-to-pain', 4, 'E4 V5 M4'],
	['motorResponse', 'abnormal-flexion', 3, 'E4 V5 M3'],
	['motorResponse', 'extension', 2, 'E4 V5 M2'],
	['motorResponse', 'none', 1, 'E4 V5 M1'],
])('%s "%s"', (key, option, points, notation) => {
	test(`scores ${points}`, () => {
		expect(findRow(calculateScore({ [key]: option }), key).points).toBe(points)
	})

	test(`is written as ${notation}`, () => {
		expect(calculateScore({ [key]: option }).notation).toBe(notation)
	})
})

test.each([
	[3, 'severe', { eyeOpening: 'none', verbalResponse: 'none', motorResponse: 'none' }],
	[8, 'severe', { eyeOpening: 'none', verbalResponse: 'none' }],
	[9, 'moderate', { eyeOpening: 'to-pain', verbalResponse: 'none' }],
	[12, 'moderate', { eyeOpening: 'none' }],
	[13, 'mild', { eyeOpening: 'to-pain' }],
	[14, 'mild', { verbalResponse: 'confused' }],
	[15, 'normal', {}],
])('labels a total of %d as %s', (value, labelKey, findings) => {
	expect(calculateScore(findings)).toMatchObject({ value, labelKey })
})

test('shows a total of 14 in moderate severity', () => {
	expect(calculateScore({ verbalResponse: 'confused' }).band.severity).toBe('moderate')
})

test.each(Object.keys(NORMAL))('gives no total when %s is not testable', (key) => {
	expect(calculateScore({ [key]: 'not-testable' })).toEqual({
		status: 'not-computable',
		reason: 'notTestable',
	})
})

test('shows the untestable option as NT', () => {
	expect(gcs.inputs.eyeOpening.options.map(({ symbol }) => symbol)).toEqual(['E4', 'E3', 'E2', 'E1', 'NT'])
})
