import { runCalculator } from '@/test/run-calculator'
import { homaIr } from './homa-ir'

// Expected values: the equation of Matthews 1985, evaluated separately from this implementation.
const calculate = (glucose, insulin) =>
	runCalculator(homaIr, { glucose, insulin: { value: insulin, unit: 'uIU/mL' } })

test.each([
	[4.5, 5, 1],
	[6, 15, 4],
	[0.5, 0.9, 0.02],
	[50, 900, 2000],
])('gives %d mmol/L and %d µIU/mL an index of %d', (glucose, insulin, expected) => {
	expect(calculate(glucose, insulin)).toMatchObject({ value: expect.closeTo(expected, 4), labelKey: 'index' })
})

test('agrees with the divisor 405 for glucose in mg/dL', () => {
	expect(calculate({ value: 81, unit: 'mg/dL' }, 10).value).toBeCloseTo(2, 4)
})

test('refuses a fasting glucose above 50 mmol/L', () => {
	expect(calculate(50.1, 10).errors.glucose.code).toBe('out-of-range')
})

test('gives no index with injected insulin', () => {
	expect(runCalculator(homaIr, { glucose: 5, insulin: 60, insulinTherapy: true }).reason).toBe(
		'injectedInsulin',
	)
})

test('shows the steps with 60 pmol/L as 10 µIU/mL', () => {
	expect(runCalculator(homaIr, { glucose: 5, insulin: 60 }).breakdown).toEqual([
		{ term: 'product', formula: '10 µIU/mL × 5 mmol/L', amount: 50 },
		{ term: 'normalization', formula: '50 ÷ 22.5' },
	])
})

test.each([
	[2.9, 'mmol/L', ['lowGlucose']],
	[3, 'mmol/L', []],
	[6.9, 'mmol/L', []],
	[7, 'mmol/L', ['highGlucose']],
	[53, 'mg/dL', ['lowGlucose']],
	[54, 'mg/dL', []],
	[125, 'mg/dL', []],
	[126, 'mg/dL', ['highGlucose']],
])('gives a glucose of %d %s the alerts %j', (value, unit, alerts) => {
	expect(calculate({ value, unit }, 2).alerts).toEqual(alerts)
})
