import { findRow, runCalculator } from '@/test/run-calculator'
import { serumOsmolality } from './serum-osmolality'

// Expected values: the formula of Smithline 1976.
const calculate = (overrides) =>
	runCalculator(serumOsmolality, { sodium: 140, glucose: 6, urea: 4, ...overrides })

test.each([
	[80, 170, 'low'],
	[132, 274, 'low'],
	[132.5, 275, 'normal'],
	[142.5, 295, 'normal'],
	[143, 296, 'high'],
	[260, 530, 'high'],
])('computes sodium %d as %d, %s', (sodium, value, labelKey) => {
	expect(calculate({ sodium })).toMatchObject({ value, labelKey })
})

test.each([
	['glucose', 180, 'mg/dL', 294],
	['urea', 28, 'mg/dL BUN', 296],
	['urea', 60, 'mg/dL', 296],
	['ethanol', 92, 'mg/dL', 310],
])('computes %s of %d %s as %d', (key, value, unit, expected) => {
	expect(calculate({ [key]: { value, unit } }).value).toBeCloseTo(expected, 1)
})

test('gives no gap without a measured osmolality', () => {
	expect(calculate({}).secondaryValues).toBeUndefined()
})

test('reports a negative gap', () => {
	expect(calculate({ measuredOsmolality: 285 }).secondaryValues).toMatchObject([
		{ term: 'osmolalGap', formula: '285 − 290', amount: -5, decimals: 1 },
	])
})

test.each([
	[300, []],
	[300.1, ['raisedGap']],
])('gives a measured %d against a calculated 290 the alerts %j', (measuredOsmolality, alerts) => {
	expect(calculate({ measuredOsmolality }).alerts).toEqual(alerts)
})

test('lists the contribution of each solute', () => {
	expect(calculate({}).breakdown).toMatchObject([
		{ input: 'sodium', formula: '2 × 140', amount: 280 },
		{ input: 'glucose', amount: 6 },
		{ input: 'urea', amount: 4 },
	])
})

test('lists ethanol when it is entered', () => {
	expect(findRow(calculate({ ethanol: 20 }), 'ethanol').amount).toBe(20)
})

test.each([
	[{ sodium: 120 }, ['criticalSolute']],
	[{ sodium: 121 }, []],
	[{ sodium: 159 }, []],
	[{ sodium: 160 }, ['criticalSolute']],
	[{ glucose: 2.8 }, ['criticalSolute']],
	[{ glucose: 2.81 }, []],
	[{ glucose: 2.9 }, []],
	[{ glucose: 22.1 }, []],
	[{ glucose: 22.2 }, ['criticalSolute']],
])('gives %j the alerts %j', (overrides, alerts) => {
	expect(calculate(overrides).alerts).toEqual(alerts)
})
