import { runCalculator } from '@/test/run-calculator'
import { transferrinSaturation } from './transferrin-saturation'

// Expected values: 100 × iron ÷ TIBC, with TIBC = 25 × transferrin (Kasvosve 2002).
const calculateSaturation = (iron, totalIronBindingCapacity, transferrin) =>
	runCalculator(transferrinSaturation, { iron, totalIronBindingCapacity, transferrin })

test.each([
	[0.1, 200, 0.05, 'low', 'moderate'],
	[9.95, 50, 19.9, 'low', 'moderate'],
	[10, 50, 20, 'usual', 'low'],
	[22.5, 50, 45, 'usual', 'low'],
	[22.55, 50, 45.1, 'high', 'moderate'],
	[2, 2, 100, 'high', 'moderate'],
])('labels %d ÷ %d µmol/L = %d percent as %s', (iron, capacity, expected, key, severity) => {
	expect(calculateSaturation(iron, capacity)).toMatchObject({
		value: expect.closeTo(expected, 6),
		band: { key, severity },
	})
})

test('accepts both values in µg/dL', () => {
	expect(calculateSaturation({ value: 90, unit: 'ug/dL' }, { value: 300, unit: 'ug/dL' }).value).toBeCloseTo(
		30,
		6,
	)
})

test('estimates the capacity from transferrin', () => {
	expect(calculateSaturation(15, undefined, 3).breakdown).toMatchObject([
		{ term: 'estimatedCapacity', formula: '3 g/L × 25 µmol/g', amount: 75 },
		{ term: 'saturation', formula: '100 × 15 µmol/L ÷ 75 µmol/L', amount: 20 },
	])
})

test('prefers a measured capacity to transferrin', () => {
	expect(calculateSaturation(15, 50, 3).breakdown).toMatchObject([
		{ input: 'totalIronBindingCapacity', amount: 50 },
		{ term: 'saturation', amount: 30 },
	])
})

test('requires transferrin when the capacity is blank', () => {
	expect(calculateSaturation(15).errors).toEqual({ transferrin: { code: 'missing' } })
})

test.each([1.99, 200.1])('rejects a capacity of %d µmol/L', (capacity) => {
	expect(calculateSaturation(15, capacity).errors.totalIronBindingCapacity.code).toBe('out-of-range')
})

test.each([
	[50, []],
	[50.1, ['ironExceedsCapacity']],
])('gives iron %d at capacity 50 the alerts %j', (iron, alerts) => {
	expect(calculateSaturation(iron, 50).alerts).toEqual(alerts)
})
