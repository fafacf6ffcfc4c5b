import { runCalculator } from '@/test/run-calculator'
import { fena } from './fena'

// Expected values: the equation and cut-offs of Espinel 1976.
const calculate = (overrides) =>
	runCalculator(fena, { sodium: 140, creatinine: 200, urineSodium: 35, urineCreatinine: 5, ...overrides })

test.each([
	[1, 0.029, 'prerenal'],
	[34.9, 0.997, 'prerenal'],
	[35, 1, 'indeterminate'],
	[105, 3, 'indeterminate'],
	[105.1, 3.003, 'tubular'],
	[400, 11.429, 'tubular'],
])('computes a urine sodium of %d as %d percent, %s', (urineSodium, expected, labelKey) => {
	expect(calculate({ urineSodium })).toMatchObject({ value: expect.closeTo(expected, 3), labelKey })
})

test('accepts both creatinine values in mg/dL', () => {
	expect(
		calculate({ creatinine: { value: 2, unit: 'mg/dL' }, urineCreatinine: { value: 100, unit: 'mg/dL' } })
			.value,
	).toBeCloseTo(0.5, 6)
})

test('computes the maximum of 100 percent', () => {
	expect(calculate({ urineSodium: 140, urineCreatinine: 0.2 }).value).toBeCloseTo(100, 6)
})

test('gives no result above 100 percent', () => {
	expect(calculate({ urineSodium: 141, urineCreatinine: 0.2 }).reason).toBe('aboveFilteredLoad')
})

test('shows both creatinine values in one unit', () => {
	expect(calculate({}).breakdown).toEqual([
		{ term: 'sodiumPercentage', formula: '100 × 35 ÷ 140', amount: 25 },
		{ term: 'creatinineRatio', formula: '200 µmol/L ÷ 5000 µmol/L', factor: 0.04 },
	])
})

test('declares a result with two decimals', () => {
	expect(fena.result.decimals).toBe(2)
})
