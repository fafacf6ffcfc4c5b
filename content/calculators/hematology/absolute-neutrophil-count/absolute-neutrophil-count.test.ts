import { runCalculator } from '@/test/run-calculator'
import { absoluteNeutrophilCount } from './absolute-neutrophil-count'

// Expected values: white cell count × (segmented + band forms), with the conventional neutropenia grades.
const calculate = (whiteBloodCellCount, neutrophilPercent, bandPercent) =>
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
	expect(calculate(count, segmented, bands)).toMatchObject({
		value: expect.closeTo(expected, 6),
		band: { key, severity },
	})
})

test('accepts the white cell count per µL', () => {
	expect(calculate({ value: 4000, unit: 'cells/uL' }, 20, 5).value).toBeCloseTo(1, 6)
})

test('gives no count when the percentages exceed 100', () => {
	expect(calculate(5, 90, 10.1).reason).toBe('percentSumOver100')
})

test('lists the white cell count and the neutrophil fraction', () => {
	expect(calculate(4, 20, 5).breakdown).toMatchObject([
		{ input: 'whiteBloodCellCount', amount: 4 },
		{ term: 'neutrophilFraction', formula: '20% + 5% = 25%', factor: 0.25 },
	])
})
