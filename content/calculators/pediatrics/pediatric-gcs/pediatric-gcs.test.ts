import { findRow, runCalculator } from '@/test/run-calculator'
import { pediatricGcs } from './pediatric-gcs'

// Expected values: the infant descriptors of James 1986.
const BEST_RESPONSES = {
	eyeOpening: 'spontaneous',
	verbalResponse: 'coos-or-babbles',
	motorResponse: 'spontaneous',
}

const calculate = (responses) => runCalculator(pediatricGcs, { ...BEST_RESPONSES, ...responses })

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
	expect(findRow(calculate({ [key]: option }), key).points).toBe(expected)
})

test.each([
	[3, 'severe', { eyeOpening: 'none', verbalResponse: 'none', motorResponse: 'none' }],
	[8, 'severe', { eyeOpening: 'none', verbalResponse: 'none' }],
	[9, 'moderate', { eyeOpening: 'to-pain', verbalResponse: 'none' }],
	[12, 'moderate', { eyeOpening: 'none' }],
	[13, 'mild', { eyeOpening: 'to-pain' }],
	[15, 'mild', {}],
])('labels a total of %d as %s', (value, labelKey, responses) => {
	expect(calculate(responses)).toMatchObject({ value, labelKey })
})

test('declares the range 3 to 15', () => {
	expect(pediatricGcs.result).toMatchObject({ min: 3, max: 15 })
})

test('has text for every band of the adult scale', () => {
	expect(Object.keys(pediatricGcs.text.bands)).toEqual(pediatricGcs.bands.map(({ key }) => key))
})

test('shows the three components', () => {
	expect(calculate({ eyeOpening: 'to-speech', verbalResponse: 'irritable-cry' }).notation).toBe('E3 V4 M6')
})

test.each(Object.keys(BEST_RESPONSES))('gives no total when %s is not testable', (key) => {
	expect(calculate({ [key]: 'not-testable' }).reason).toBe('notTestable')
})

test.each([
	[15, [], 'spontaneous'],
	[14, ['notFullyResponsive'], 'to-speech'],
	[13, ['notFullyResponsive'], 'to-pain'],
	[12, [], 'none'],
])('gives a total of %d the alerts %j', (value, alerts, eyeOpening) => {
	expect(calculate({ eyeOpening })).toMatchObject({ value, alerts })
})
