import { findRow, runCalculator } from '@/test/run-calculator'
import { gcs } from '../../neurology/gcs/gcs'
import { pediatricGcs } from './pediatric-gcs'

// Expected values: the infant descriptors of James 1986.
const BEST_RESPONSES = {
	eyeOpening: 'spontaneous',
	verbalResponse: 'coos-or-babbles',
	motorResponse: 'spontaneous',
}

const calculateScore = (responses) => runCalculator(pediatricGcs, { ...BEST_RESPONSES, ...responses })

test.each([
	['eyeOpening', 'spontaneous', 4],
	['eyeOpening', 'to-speech', 3],
	['eyeOpening', 'to-pain', 2],
	['eyeOpening', 'none', 1],
	['verbalResponse', 'coos-or-babbles', 5],
	['verbalResponse', 'irritable-cry', 4],
	['verbalResponse', 'cries-to-pain', 3],
	['verbalResponse', 'moans-to-pain', 2],
	['verbalResponse', 'none', 1],
	['motorResponse', 'spontaneous', 6],
	['motorResponse', 'withdraws-to-touch', 5],
	['motorResponse', 'withdraws-to-pain', 4],
	['motorResponse', 'abnormal-flexion', 3],
	['motorResponse', 'extension', 2],
	['motorResponse', 'none', 1],
])('scores %s %s as %d', (key, option, expected) => {
	expect(findRow(calculateScore({ [key]: option }), key).points).toBe(expected)
})

test('labels an irritable cry with otherwise normal responses as mild', () => {
	expect(calculateScore({ verbalResponse: 'irritable-cry' })).toMatchObject({ value: 14, labelKey: 'mild' })
})

test('has the bands of the adult scale', () => {
	expect(pediatricGcs.bands).toEqual(gcs.bands)
})

test('declares the range 3 to 15', () => {
	expect(pediatricGcs.result).toMatchObject({ min: 3, max: 15 })
})

test('shows the three components', () => {
	expect(calculateScore({ eyeOpening: 'to-speech', verbalResponse: 'irritable-cry' }).notation).toBe(
		'E3 V4 M6',
	)
})

test.each(Object.keys(BEST_RESPONSES))('gives no total when %s is not testable', (key) => {
	expect(calculateScore({ [key]: 'not-testable' }).reason).toBe('notTestable')
})

test('codes the verbal responses from V5 to V1', () => {
	expect(pediatricGcs.inputs.verbalResponse.options.map(({ symbol }) => symbol)).toEqual([
		'V5',
		'V4',
		'V3',
		'V2',
		'V1',
		'NT',
	])
})

test('codes the motor responses from M6 to M1', () => {
	expect(pediatricGcs.inputs.motorResponse.options.map(({ symbol }) => symbol)).toEqual([
		'M6',
		'M5',
		'M4',
		'M3',
		'M2',
		'M1',
		'NT',
	])
})
