import { findRow, runCalculator } from '@/test/run-calculator'
import { ckdEpiCreatinine } from './ckd-epi-creatinine'

// Expected values: the equation of Inker 2021, evaluated separately from this implementation.
const calculate = (sex, creatinineMgDl, age) =>
	runCalculator(ckdEpiCreatinine, { sex, age, creatinine: { value: creatinineMgDl, unit: 'mg/dL' } })

test.each([
	['female', 1.2, 60, 51.82],
	['female', 0.69, 50, 105.66],
	['female', 0.71, 50, 103.52],
	['male', 0.89, 50, 104.4],
	['male', 0.91, 50, 102.68],
	['female', 0.1, 18, 205.36],
	['male', 0.1, 18, 246.52],
	['male', 50, 120, 0.54],
	['male', 1.9, 60, 39.89],
])('estimates a %s with %d mg/dL at age %d as %d', (sex, creatinine, age, expected) => {
	expect(calculate(sex, creatinine, age).value).toBeCloseTo(expected, 2)
})

test.each([
	[1.02, 89.54, 'g1'],
	[1.03, 88.5, 'g2'],
	[1.42, 60.2, 'g2'],
	[1.44, 59.2, 'g3a'],
	[1.81, 44.99, 'g3a'],
	[1.84, 44.11, 'g3b'],
	[2.54, 29.96, 'g3b'],
	[2.61, 29.0, 'g4'],
	[4.52, 15.0, 'g4'],
	[4.79, 13.99, 'g5'],
])('labels a man of 50 with %d mg/dL (eGFR %d) as %s', (creatinine, egfr, labelKey) => {
	expect(calculate('male', creatinine, 50)).toMatchObject({ value: expect.closeTo(egfr, 2), labelKey })
})

test('gives no adult estimate at age 17', () => {
	expect(calculate('male', 1, 17).reason).toBe('child')
})

test('lists the factors of the product', () => {
	expect(calculate('female', 1.2, 60).breakdown).toEqual([
		{ term: 'baseValue', amount: 142 },
		{ input: 'creatinine', formula: '(1.2 mg/dL ÷ 0.7)^−1.2', factor: expect.closeTo(0.524, 3) },
		{ input: 'age', formula: '0.9938^60', factor: expect.closeTo(0.689, 3) },
		{ input: 'sex', factor: 1.012 },
	])
})

test('shows creatinine in the unit of the equation when it is entered in µmol/L', () => {
	const result = runCalculator(ckdEpiCreatinine, { sex: 'male', age: 60, creatinine: 176.8 })
	expect(findRow(result, 'creatinine').formula).toBe('(2 mg/dL ÷ 0.9)^−1.2')
})
