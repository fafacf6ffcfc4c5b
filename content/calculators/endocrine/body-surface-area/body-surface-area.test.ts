import { runCalculator } from '@/test/run-calculator'
import { bodySurfaceArea } from './body-surface-area'

// Expected values: the equations of Mosteller 1987 and Du Bois 1916, evaluated separately from this implementation.
const calculate = (formula, weight, height) => runCalculator(bodySurfaceArea, { formula, weight, height })

test.each([
	['mosteller', 70, 170, 1.8181],
	['mosteller', 3.5, 50, 0.2205],
	['mosteller', 0.3, 20, 0.0408],
	['mosteller', 650, 275, 7.0465],
	['du-bois', 70, 170, 1.8097],
	['du-bois', 3.5, 50, 0.2086],
	['du-bois', 0.3, 20, 0.0378],
	['du-bois', 650, 275, 6.6126],
])('estimates by %s %d kg and %d cm as %d m²', (formula, weight, height, expected) => {
	expect(calculate(formula, weight, height)).toMatchObject({
		value: expect.closeTo(expected, 4),
		labelKey: 'estimate',
	})
})

test.each([
	['mosteller', '√(170 cm × 70 kg ÷ 3600)'],
	['du-bois', '0.007184 × (70 kg)^0.425 × (170 cm)^0.725'],
])('shows the arithmetic of %s', (formula, expected) => {
	expect(calculate(formula, 70, 170).breakdown).toEqual([{ input: 'formula', formula: expected }])
})

test('declares an area of 0 to 8 m² with two decimals', () => {
	expect(bodySurfaceArea.result.quantity).toMatchObject({
		units: [{ label: 'm²', factor: 1, decimals: 2 }],
		min: 0,
		max: 8,
	})
})

test('refuses a swapped weight and height', () => {
	expect(calculate('du-bois', 170, 70).reason).toBe('implausible')
})

test('accepts a preterm infant of 0.4 kg and 28 cm', () => {
	expect(calculate('mosteller', 0.4, 28).status).toBe('computed')
})

// 62.5 kg ÷ (0.5 m)² is 250 kg/m², the maximum body mass index.
test.each([
	[62.5, undefined],
	[62.6, 'implausible'],
])('gives %d kg at 50 cm the reason %s', (weight, expected) => {
	expect(calculate('mosteller', weight, 50).reason).toBe(expected)
})
