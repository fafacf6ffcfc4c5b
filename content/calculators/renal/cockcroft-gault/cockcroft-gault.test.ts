import { runCalculator } from '@/test/run-calculator'
import { cockcroftGault } from './cockcroft-gault'

// Expected values: the equation of Cockcroft 1976.
const calculate = (sex, age, weight, creatinineMgDl) =>
	runCalculator(cockcroftGault, { sex, age, weight, creatinine: { value: creatinineMgDl, unit: 'mg/dL' } })

test.each([
	['male', 40, 72, 1, 100],
	['female', 40, 72, 1, 85],
	['male', 18, 180, 0.5, 610],
	['female', 120, 15, 50, 0.071],
])('estimates a %s of %d years and %d kg with %d mg/dL as %d', (sex, age, weight, creatinine, expected) => {
	expect(calculate(sex, age, weight, creatinine)).toMatchObject({
		value: expect.closeTo(expected, 3),
		labelKey: 'estimate',
	})
})

test('gives no estimate at age 17', () => {
	expect(calculate('male', 17, 70, 1).reason).toBe('child')
})

test('rejects an adult weight below 15 kg', () => {
	expect(calculate('male', 40, 14.9, 1).status).toBe('invalid')
})

test('lists the factors of the product', () => {
	expect(calculate('female', 60, 54, 1.5).breakdown).toEqual([
		{ input: 'age', formula: '140 − 60', amount: 80 },
		{ term: 'weightOverCreatinine', formula: '54 kg ÷ (72 × 1.5 mg/dL)', factor: expect.closeTo(0.5, 6) },
		{ input: 'sex', factor: 0.85 },
	])
})
