import { findRow, runCalculator } from '@/test/run-calculator'
import { idealBodyWeight } from './ideal-body-weight'

// Expected values: the equations of Devine 1974 and Bauer 1983, evaluated separately from this implementation.
const calculate = (inputs) => runCalculator(idealBodyWeight, { sex: 'male', height: 177.8, ...inputs })

test.each([
	['male', 152.4, 50],
	['female', 152.4, 45.5],
	['male', 177.8, 73],
	['female', 165.1, 57],
	['male', 274.32, 160.4],
])('gives a %s of %d cm an ideal weight of %d kg', (sex, height, expected) => {
	expect(calculate({ sex, height })).toMatchObject({
		value: expect.closeTo(expected, 3),
		labelKey: 'idealWeight',
	})
})

test('gives no result below 152.4 cm', () => {
	expect(calculate({ height: 152.3 }).reason).toBe('belowBaseHeight')
})

test('gives no result for a child', () => {
	expect(calculate({ under18: true }).reason).toBe('child')
})

test('lists the base weight and the increment for height', () => {
	expect(calculate({}).breakdown).toMatchObject([
		{ input: 'sex', note: 'baseWeight', amount: 50 },
		{ input: 'height', formula: '2.3 kg/in × (70 in − 60 in)', amount: expect.closeTo(23, 3) },
	])
})

test('adds 0.4 of the excess weight for the adjusted weight', () => {
	expect(findRow(calculate({ weight: 123 }), 'adjustedWeight')).toMatchObject({
		formula: '73 kg + 0.4 × (123 kg − 73 kg)',
		amount: expect.closeTo(93, 3),
	})
})

test('adjusts a weight just above the ideal weight', () => {
	expect(findRow(calculate({ weight: 73.1 }), 'adjustedWeight').amount).toBeCloseTo(73.04, 3)
})

test('does not adjust a weight equal to the ideal weight', () => {
	expect(calculate({ weight: 73 }).secondaryValues).toEqual([{ input: 'weight', note: 'noAdjustment' }])
})

test('has no secondary value without an actual weight', () => {
	expect(calculate({}).secondaryValues).toEqual([])
})
