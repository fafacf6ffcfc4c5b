import { findRow, runCalculator } from '@/test/run-calculator'
import { meld3 } from './meld-3'

// Expected values: the equation of Kim 2021, evaluated separately from this implementation. Albumin is in g/L.
const TYPICAL_INPUTS = { sex: 'female', bilirubin: 4.2, inr: 1.8, creatinine: 1.9, sodium: 130, albumin: 26 }

const calculateScore = ({ bilirubin = 1, creatinine = 1, ...inputs }) =>
	runCalculator(meld3, {
		sex: 'male',
		inr: 1,
		sodium: 137,
		albumin: 35,
		bilirubin: { value: bilirubin, unit: 'mg/dL' },
		creatinine: { value: creatinine, unit: 'mg/dL' },
		...inputs,
	})

test.each([
	['female', 30],
	['male', 29],
])('scores a typical %s case as %d', (sex, expected) => {
	expect(calculateScore({ ...TYPICAL_INPUTS, sex }).value).toBe(expected)
})

test('lists every summand and the unrounded sum', () => {
	expect(calculateScore(TYPICAL_INPUTS).breakdown).toEqual([
		{ input: 'sex', amount: 1.33 },
		{ input: 'bilirubin', formula: '4.56 × ln(4.2 mg/dL)', amount: expect.closeTo(6.544) },
		{ input: 'sodium', formula: '0.82 × (137 − 130)', amount: expect.closeTo(5.74) },
		{ term: 'sodiumBilirubin', formula: '−0.24 × 7 × ln(4.2)', amount: expect.closeTo(-2.411) },
		{ input: 'inr', formula: '9.09 × ln(1.8)', amount: expect.closeTo(5.343) },
		{ input: 'creatinine', formula: '11.14 × ln(1.9 mg/dL)', amount: expect.closeTo(7.15) },
		{ input: 'albumin', formula: '1.85 × (3.5 − 2.6 g/dL)', amount: expect.closeTo(1.665) },
		{ term: 'albuminCreatinine', formula: '−1.83 × 0.9 × ln(1.9)', amount: expect.closeTo(-1.057) },
		{ term: 'constant', amount: 6 },
		{ term: 'unroundedSum', amount: expect.closeTo(30.304), note: 'roundedAndCapped' },
	])
})

test.each([
	['male', 6],
	['female', 7],
])('scores a %s with normal values as %d', (sex, expected) => {
	expect(
		calculateScore({ sex, bilirubin: 0.4, inr: 0.9, creatinine: 0.6, sodium: 142, albumin: 45 }).value,
	).toBe(expected)
})

test('caps the score at 40', () => {
	expect(calculateScore({ bilirubin: 30, inr: 4, creatinine: 3 }).value).toBe(40)
})

test.each([
	['bilirubin', 0.99, '4.56 × ln(1 mg/dL)'],
	['inr', 0.99, '9.09 × ln(1)'],
	['creatinine', 0.99, '11.14 × ln(1 mg/dL)'],
	['creatinine', 3.01, '11.14 × ln(3 mg/dL)'],
	['sodium', 124, '0.82 × (137 − 125)'],
	['sodium', 138, '0.82 × (137 − 137)'],
	['albumin', 14, '1.85 × (3.5 − 1.5 g/dL)'],
	['albumin', 36, '1.85 × (3.5 − 3.5 g/dL)'],
])('clamps %s %d', (key, value, formula) => {
	expect(findRow(calculateScore({ [key]: value }), key)).toMatchObject({ formula, note: 'clamped' })
})

test('sets creatinine to 3 mg/dL on dialysis', () => {
	expect(findRow(calculateScore({ dialysis: true }), 'creatinine')).toMatchObject({
		amount: expect.closeTo(12.239),
		note: 'setByDialysis',
	})
})

test.each([
	[9, 'low', { inr: 1.4 }],
	[10, 'moderate', { inr: 1.5 }],
	[19, 'moderate', { inr: 4.4 }],
	[20, 'high', { inr: 4.5 }],
	[29, 'high', { inr: 3.4, creatinine: 3 }],
	[30, 'veryHigh', { inr: 3.5, creatinine: 3 }],
	[39, 'veryHigh', { inr: 10.3, creatinine: 3 }],
	[40, 'highest', { inr: 10.4, creatinine: 3 }],
])('labels a score of %d as %s', (value, labelKey, inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ value, labelKey })
})

test('gives no score below age 18', () => {
	expect(calculateScore({ ageUnder18: true }).reason).toBe('child')
})

// Expected values: the cases of Kim 2021, table 4, as transcribed in the tests of pacharanero/clincalc.
test.each([
	['male', 2.5, 131, 1, 1.2, 38, 16],
	['female', 2.5, 131, 1, 1.2, 38, 17],
	['male', 6, 131, 1.5, 1.5, 35, 25],
	['male', 6, 131, 1.5, 1.5, 22, 26],
	['female', 6, 131, 1.5, 1.5, 22, 27],
	['male', 12, 128, 2.2, 1.8, 20, 34],
	['male', 12, 128, 2.2, 2.8, 20, 38],
	['female', 12, 128, 2.2, 2.8, 20, 39],
])(
	'scores a %s with bilirubin %d, sodium %d, INR %d, creatinine %d and albumin %d as %d',
	(sex, bilirubin, sodium, inr, creatinine, albumin, expected) => {
		expect(calculateScore({ sex, bilirubin, sodium, inr, creatinine, albumin }).value).toBe(expected)
	},
)
