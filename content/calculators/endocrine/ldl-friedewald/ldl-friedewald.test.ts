import { findRow, runCalculator } from '@/test/run-calculator'
import { ldlFriedewald } from './ldl-friedewald'

// Expected values: the equation of Friedewald 1972, evaluated separately from this implementation.
const calculate = (total, hdl, triglycerides, unit = 'mg/dL') =>
	runCalculator(ldlFriedewald, {
		totalCholesterol: { value: total, unit },
		hdlCholesterol: { value: hdl, unit },
		triglycerides: { value: triglycerides, unit },
	})

test.each([
	[200, 50, 150, 3.103],
	[260, 40, 400, 3.62],
	[101, 60, 200, 0.026],
	[1000, 30, 100, 24.567],
])(
	'estimates total %d, HDL %d and triglycerides %d mg/dL as %d mmol/L',
	(total, hdl, triglycerides, expected) => {
		expect(calculate(total, hdl, triglycerides)).toMatchObject({
			value: expect.closeTo(expected, 3),
			labelKey: 'estimate',
		})
	},
)

test('does not use the rounded divisor 2.2 for values in mmol/L', () => {
	expect(calculate(6, 1.2, 2.2, 'mmol/L').value).toBeCloseTo(3.792, 3)
})

test.each([
	[260, 40, 401, 'highTriglycerides'],
	[100, 100, 100, 'hdlNotBelowTotal'],
	[100, 60, 200, 'notPositive'],
	[100, 60, 300, 'notPositive'],
])('refuses total %d, HDL %d and triglycerides %d mg/dL as %s', (total, hdl, triglycerides, reason) => {
	expect(calculate(total, hdl, triglycerides).reason).toBe(reason)
})

test('shows the VLDL estimate and the subtraction', () => {
	expect(calculate(200, 50, 150).breakdown).toEqual([
		{ term: 'vldl', formula: '150 ÷ 5 = 30 mg/dL' },
		{ term: 'ldl', formula: '200 − 50 − 30 = 120 mg/dL' },
	])
})

test('reports non-HDL cholesterol', () => {
	expect(findRow(calculate(6, 1.2, 2.2, 'mmol/L'), 'nonHdl').amount).toBeCloseTo(4.8, 3)
})
