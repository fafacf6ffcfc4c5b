import { runCalculator } from '@/test/run-calculator'
import { absoluteNeutrophilCount } from './absolute-neutrophil-count'

// Expected values: white cell count × (segmented + band forms), with the conventional neutropenia grades.
const calculateCount = (whiteBloodCellCount, neutrophilPercent, bandPercent) =>
	runCalculator(absoluteNeutrophilCount, { whiteBloodCellCount, neutrophilPercent, bandPercent })

test.each([
	[0.01, 0, 0, 0, 'severe', 'critical'],
	[1, 44.9, 5, 0.499, 'severe', 'critical'],
	[1, 45, 5, 0.5, 'moderate', 'high'],
	[2, 49.9, 0, 0.998, 'moderate', 'high'],
	[2, 50, 0, 1, 'mild', 'moderate'],
	[5, 27.9, 2, 1.495, 'mild', 'moderate'],
	[5, 28, 2, 1.5, 'none', 'low'],
	[900, 90, 10, 900, 'none', 'low'],
])('counts %d × 10⁹/L with %d + %d percent as %d', (count, segmented, bands, expected, key, severity) => {
	expect(calculateCount(count, segmented, bands)).toMatchObject({
		value: expect.closeTo(expected, 6),
		band: { key, severity },
	})
})

test('accepts the white cell count per µL', () => {
	expect(calculateCount({ value: 4000, unit: 'cells/uL' }, 20, 5).value).toBeCloseTo(1, 6)
})

test('gives no count when the percentages exceed 100', () => {
	expect(calculateCount(5, 90, 10.1).reason).toBe('percentSumOver100')
})

test('lists the white cell count and the neutrophil fraction', () => {
	expect(calculateCount(4, 20, 5).breakdown).toMatchObject([
		{ input: 'whiteBloodCellCount', amount: 4 },
		{ term: 'neutrophilFraction', formula: '20% + 5% = 25%', factor: 0.25 },
	])
})

test('accepts a white cell count of 0', () => {
	expect(calculateCount(0, 0, 0)).toMatchObject({ value: 0, labelKey: 'severe' })
})

test.each([
	[100, []],
	[100.01, ['hyperleukocytosis']],
])('gives a white cell count of %d × 10⁹/L the alerts %j', (count, alerts) => {
	expect(calculateCount(count, 50, 0).alerts).toEqual(alerts)
})

test('refuses a negative white cell count', () => {
	expect(calculateCount(-1, 50, 0).status).toBe('invalid')
})
