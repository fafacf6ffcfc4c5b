import { findRow, runCalculator } from '@/test/run-calculator'
import { meldNa } from './meld-na'

// Expected values: the formula of OPTN Policy 9 (2016), evaluated separately from this implementation.
const TYPICAL_INPUTS = { bilirubin: 4.2, inr: 1.8, creatinine: 1.9, sodium: 130 }

const calculateScore = ({ bilirubin = 1, creatinine = 1, ...inputs }) =>
	runCalculator(meldNa, {
		inr: 1,
		sodium: 137,
		bilirubin: { value: bilirubin, unit: 'mg/dL' },
		creatinine: { value: creatinine, unit: 'mg/dL' },
		...inputs,
	})

test('scores a typical case as 28', () => {
	expect(calculateScore(TYPICAL_INPUTS).value).toBe(28)
})

test('converts bilirubin and creatinine from µmol/L', () => {
	expect(runCalculator(meldNa, { ...TYPICAL_INPUTS, bilirubin: 72, creatinine: 168 }).value).toBe(28)
})

test('lists the summands, the rounded MELD and the sodium adjustment', () => {
	expect(calculateScore(TYPICAL_INPUTS).breakdown).toEqual([
		{ input: 'bilirubin', formula: '3.78 × ln(4.2 mg/dL)', amount: expect.closeTo(5.425) },
		{ input: 'inr', formula: '11.2 × ln(1.8)', amount: expect.closeTo(6.583) },
		{ input: 'creatinine', formula: '9.57 × ln(1.9 mg/dL)', amount: expect.closeTo(6.143) },
		{ term: 'constant', amount: 6.43 },
		{ term: 'initialMeld', amount: 25, decimals: 0, note: 'roundedAndCapped' },
		{ input: 'sodium', formula: '(1.32 − 0.033 × 25) × (137 − 130)', amount: expect.closeTo(3.465) },
	])
})

test('scores the minimum of 6 with normal values', () => {
	expect(calculateScore({ bilirubin: 0.4, inr: 0.9, creatinine: 0.6, sodium: 142 }).value).toBe(6)
})

test('caps the score at 40', () => {
	expect(calculateScore({ bilirubin: 30, inr: 4, creatinine: 4, sodium: 125 }).value).toBe(40)
})

test('declares a whole number from 6 to 40', () => {
	expect(meldNa.result).toMatchObject({
		isRoundedBeforeBanding: true,
		quantity: { min: 6, max: 40, units: [{ factor: 1, decimals: 0 }] },
	})
})

test.each([
	[11, 11, 1.5],
	[12, 23, 1.6],
])('turns a MELD of %d into %d at sodium 125', (_meld, expected, inr) => {
	expect(calculateScore({ inr, sodium: 125 }).value).toBe(expected)
})

test('explains that sodium does not count at a MELD of 11', () => {
	expect(findRow(calculateScore({ inr: 1.5, sodium: 125 }), 'sodium')).toEqual({
		input: 'sodium',
		amount: 0,
		note: 'sodiumOmitted',
	})
})

test.each([
	['bilirubin', 0.99, '3.78 × ln(1 mg/dL)'],
	['inr', 0.99, '11.2 × ln(1)'],
	['creatinine', 0.99, '9.57 × ln(1 mg/dL)'],
	['creatinine', 4.01, '9.57 × ln(4 mg/dL)'],
	['sodium', 124, '(1.32 − 0.033 × 25) × (137 − 125)'],
	['sodium', 138, '(1.32 − 0.033 × 25) × (137 − 137)'],
])('clamps %s %d', (key, value, formula) => {
	expect(findRow(calculateScore({ ...TYPICAL_INPUTS, [key]: value }), key)).toMatchObject({
		formula,
		note: 'clamped',
	})
})

test.each([
	['bilirubin', 1],
	['inr', 1],
	['creatinine', 1],
	['creatinine', 4],
	['sodium', 125],
	['sodium', 137],
])('does not mark %s %d as clamped', (key, value) => {
	expect(findRow(calculateScore({ ...TYPICAL_INPUTS, [key]: value }), key).note).toBeUndefined()
})

test('sets creatinine to 4 mg/dL on dialysis', () => {
	expect(findRow(calculateScore({ dialysis: true }), 'creatinine')).toMatchObject({
		amount: expect.closeTo(13.267),
		note: 'setByDialysis',
	})
})

test.each([
	[9, 'low', 'low', 1.3],
	[10, 'moderate', 'moderate', 1.4],
	[19, 'moderate', 'moderate', 3.2],
	[20, 'high', 'high', 3.3],
	[29, 'high', 'high', 7.8],
	[30, 'veryHigh', 'critical', 7.9],
	[39, 'veryHigh', 'critical', 19],
	[40, 'highest', 'critical', 20],
])('labels a score of %d as %s', (value, key, severity, inr) => {
	expect(calculateScore({ inr })).toMatchObject({ value, band: { key, severity } })
})

test.each([
	[0.49, 'invalid'],
	[0.5, 'computed'],
	[20, 'computed'],
	[20.01, 'invalid'],
])('treats INR %d as %s', (inr, status) => {
	expect(calculateScore({ inr }).status).toBe(status)
})

test('gives no score below age 12', () => {
	expect(calculateScore({ ageUnder12: true }).reason).toBe('child')
})
