import { runCalculator } from '@/test/run-calculator'
import { bmi } from './bmi'

// Expected values: WHO 2000; kg/m² evaluated separately from this implementation.
const calculate = (weight, height) => runCalculator(bmi, { weight, height })

test('gives 22.86 for 70 kg and 175 cm', () => {
	expect(calculate(70, 175).value).toBeCloseTo(22.86, 2)
})

test.each([
	[63.96, 15.99, 'severeUnderweight'],
	[64, 16, 'underweight'],
	[73.96, 18.49, 'underweight'],
	[74, 18.5, 'normal'],
	[99.96, 24.99, 'normal'],
	[100, 25, 'overweight'],
	[119.96, 29.99, 'overweight'],
	[120, 30, 'obesityClass1'],
	[139.96, 34.99, 'obesityClass1'],
	[140, 35, 'obesityClass2'],
	[159.96, 39.99, 'obesityClass2'],
	[160, 40, 'obesityClass3'],
])('labels %d kg at 200 cm (BMI %d) as %s', (weight, value, labelKey) => {
	expect(calculate(weight, 200)).toMatchObject({ value: expect.closeTo(value, 3), labelKey })
})

test.each([
	[15, 90, 'computed'],
	[14.9, 90, 'invalid'],
	[15, 89.9, 'invalid'],
])('treats %d kg and %d cm as %s', (weight, height, status) => {
	expect(calculate(weight, height).status).toBe(status)
})

test.each([
	[15, 200],
	[300, 100],
])('refuses the impossible combination of %d kg and %d cm', (weight, height) => {
	expect(calculate(weight, height).reason).toBe('implausible')
})

test('gives no adult category for a child or in pregnancy', () => {
	expect(runCalculator(bmi, { weight: 70, height: 175, under18OrPregnant: true }).reason).toBe(
		'childOrPregnancy',
	)
})

test('shows the division with the height in meters', () => {
	expect(calculate(70, 175).breakdown).toEqual([
		{ term: 'weightPerHeightSquared', formula: '70 kg ÷ (1.75 m)^2' },
	])
})
