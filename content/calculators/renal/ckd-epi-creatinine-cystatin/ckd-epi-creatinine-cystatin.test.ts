import { runCalculator } from '@/test/run-calculator'
import { ckdEpiCreatinineCystatin } from './ckd-epi-creatinine-cystatin'

// Expected values: the equation of Inker 2021, evaluated separately from this implementation.
const calculate = (sex, creatinineMgDl, cystatinC, age) =>
	runCalculator(ckdEpiCreatinineCystatin, {
		sex,
		age,
		cystatinC,
		creatinine: { value: creatinineMgDl, unit: 'mg/dL' },
	})

test.each([
	['female', 1.2, 1.3, 60, 52.57],
	['female', 0.69, 0.79, 50, 107.71],
	['female', 0.71, 0.81, 50, 105.09],
	['male', 0.89, 0.81, 50, 110.15],
	['male', 0.91, 0.79, 50, 110.82],
	['female', 0.1, 0.2, 18, 290.37],
	['male', 0.1, 0.2, 18, 270.19],
	['male', 50, 12, 120, 1.15],
])(
	'estimates a %s with %d mg/dL and %d mg/L at age %d as %d',
	(sex, creatinine, cystatinC, age, expected) => {
		expect(calculate(sex, creatinine, cystatinC, age).value).toBeCloseTo(expected, 2)
	},
)

test.each([
	[1.13, 0.9, 'g1'],
	[1.14, 0.9, 'g2'],
	[1.58, 1.2, 'g2'],
	[1.59, 1.2, 'g3a'],
	[1.79, 1.6, 'g3a'],
	[1.8, 1.6, 'g3b'],
	[2.42, 2.2, 'g3b'],
	[2.43, 2.2, 'g4'],
	[4.08, 3.8, 'g4'],
	[4.09, 3.8, 'g5'],
])('labels a man of 50 with %d mg/dL and %d mg/L as %s', (creatinine, cystatinC, labelKey) => {
	expect(calculate('male', creatinine, cystatinC, 50).labelKey).toBe(labelKey)
})

test('gives no adult estimate at age 17', () => {
	expect(calculate('male', 1, 1, 17).reason).toBe('child')
})

test('lists the factors of the product', () => {
	expect(calculate('female', 1.2, 1.3, 60).breakdown).toEqual([
		{ term: 'baseValue', amount: 135 },
		{ input: 'creatinine', formula: '(1.2 mg/dL ÷ 0.7)^−0.544', factor: expect.closeTo(0.746, 3) },
		{ input: 'cystatinC', formula: '(1.3 mg/L ÷ 0.8)^−0.778', factor: expect.closeTo(0.685, 3) },
		{ input: 'age', formula: '0.9961^60', factor: expect.closeTo(0.791, 3) },
		{ input: 'sex', factor: 0.963 },
	])
})

// Expected values: the documented examples of another implementation, the R package JMLuther/tabletools.
// Its example for a man with 1.0 mg/dL and 1.5 mg/L is omitted, since it repeats the value for a woman.
test.each([
	['female', 1, 1.5, 54],
	['female', 0.6, 0.7, 115],
	['male', 0.6, 0.7, 123],
	['female', 0.6, 0.8, 111],
	['male', 0.6, 0.8, 118],
])(
	'agrees with tabletools for a %s of 50 with %d mg/dL and %d mg/L',
	(sex, creatinine, cystatinC, expected) => {
		expect(calculate(sex, creatinine, cystatinC, 50).value).toBeCloseTo(expected, 0)
	},
)
