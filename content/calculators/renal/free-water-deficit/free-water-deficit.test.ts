import { runCalculator } from '@/test/run-calculator'
import { freeWaterDeficit } from './free-water-deficit'

// Expected values: the formula and water fractions of Adrogué 2000.
const calculate = (ageGroup, sex, sodium) =>
	runCalculator(freeWaterDeficit, { ageGroup, sex, sodium, weight: 50 })

test.each([
	['child', 'female', 6],
	['child', 'male', 6],
	['adult', 'female', 5],
	['adult', 'male', 6],
	['elderly', 'female', 4.5],
	['elderly', 'male', 5],
])('estimates a %s %s of 50 kg with sodium 168 as %d L', (ageGroup, sex, expected) => {
	expect(calculate(ageGroup, sex, 168).value).toBeCloseTo(expected, 6)
})

test.each([
	[141, 0.214],
	[260, 25.714],
])('estimates sodium %d as %d L', (sodium, expected) => {
	expect(calculate('adult', 'male', sodium)).toMatchObject({
		value: expect.closeTo(expected, 3),
		labelKey: 'estimate',
	})
})

test('gives no deficit at sodium 140', () => {
	expect(calculate('adult', 'male', 140).reason).toBe('sodiumNotRaised')
})

test('lists the factors of the product', () => {
	expect(calculate('adult', 'male', 168).breakdown).toMatchObject([
		{ term: 'bodyWater', formula: '0.6 × 50 kg', amount: 30 },
		{ input: 'sodium', formula: '168 ÷ 140 − 1', factor: expect.closeTo(0.2, 6) },
	])
})

test('declares the result in liters', () => {
	expect(freeWaterDeficit.result).toMatchObject({
		decimals: 2,
		quantity: { units: [{ id: 'L', factor: 1, decimals: 1 }], min: 0, max: 400 },
	})
})

test.each([
	[159, []],
	[160, ['criticalSodium']],
])('gives sodium %d the alerts %j', (sodium, alerts) => {
	expect(calculate('adult', 'male', sodium).alerts).toEqual(alerts)
})
