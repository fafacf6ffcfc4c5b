import { runCalculator } from '@/test/run-calculator'
import { fib4 } from './fib-4'

// Expected values: the formula of Sterling 2006, evaluated separately from this implementation.
const TYPICAL_INPUTS = { age: 52, ast: 68, alt: 49, plateletCount: 160 }

/** With ALT 100 and 10 × `age` platelets, the index is `ast` ÷ 100. */
const calculateIndex = (age, ast, steatoticLiverDisease = false) =>
	runCalculator(fib4, { age, ast, alt: 100, plateletCount: 10 * age, steatoticLiverDisease })

test.each([
	[3.157143, TYPICAL_INPUTS],
	[0.000018, { age: 18, ast: 1, alt: 60000, plateletCount: 4000 }],
	[7200000, { age: 120, ast: 60000, alt: 1, plateletCount: 1 }],
])('calculates %d from %j', (expected, inputs) => {
	expect(runCalculator(fib4, inputs).value).toBeCloseTo(expected, 6)
})

test('lists the numerator and the denominator', () => {
	expect(runCalculator(fib4, TYPICAL_INPUTS).breakdown).toEqual([
		{ term: 'numerator', formula: '52 × 68 U/L', amount: 3536 },
		{ term: 'denominator', formula: '160 ×10⁹/L × √(49 U/L)', amount: 1120 },
	])
})

test.each([
	[144, 'low', 'low'],
	[145, 'indeterminate', 'moderate'],
	[325, 'indeterminate', 'moderate'],
	[326, 'high', 'high'],
])('labels an index of %d ÷ 100 as %s by the Sterling cut-offs', (ast, key, severity) => {
	expect(calculateIndex(70, ast).band).toMatchObject({ group: 'sterling', key, severity })
})

test.each([
	[129, 64, 'steatoticLow', 'low'],
	[130, 64, 'indeterminate', 'moderate'],
	[267, 64, 'indeterminate', 'moderate'],
	[268, 64, 'steatoticHigh', 'high'],
	[199, 65, 'steatoticLow', 'low'],
	[200, 65, 'indeterminate', 'moderate'],
	[267, 65, 'indeterminate', 'moderate'],
	[268, 65, 'steatoticHigh', 'high'],
])('labels an index of %d ÷ 100 at age %d as %s in steatotic liver disease', (ast, age, key, severity) => {
	expect(calculateIndex(age, ast, true).band).toMatchObject({ key, severity })
})

test.each([
	[18, ['youngAdult']],
	[34, ['youngAdult']],
	[35, []],
])('gives age %d the alerts %j', (age, expected) => {
	expect(calculateIndex(age, 100).alerts).toEqual(expected)
})

test('gives no index at age 17', () => {
	expect(calculateIndex(17, 100).reason).toBe('child')
})
