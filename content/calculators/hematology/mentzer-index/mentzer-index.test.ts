import { runCalculator } from '@/test/run-calculator'
import { mentzerIndex } from './mentzer-index'

// Expected values: the ratio and cut-off of Mentzer 1973.
const calculate = (meanCorpuscularVolume, redBloodCellCount) =>
	runCalculator(mentzerIndex, { meanCorpuscularVolume, redBloodCellCount })

test.each([
	[40, 10, 4, 'thalassemiaTrait'],
	[64.9, 5, 12.98, 'thalassemiaTrait'],
	[65, 5, 13, 'indeterminate'],
	[68.9, 5.3, 13, 'indeterminate'],
	[65.1, 5, 13.02, 'ironDeficiency'],
	[72, 4, 18, 'ironDeficiency'],
	[79.9, 0.3, 266.333, 'ironDeficiency'],
])('labels %d fL ÷ %d = %d as %s', (volume, count, expected, key) => {
	expect(calculate(volume, count)).toMatchObject({
		value: expect.closeTo(expected, 3),
		band: { key, severity: 'neutral' },
	})
})

test('gives no index at an MCV of 80 fL', () => {
	expect(calculate(80, 5).reason).toBe('notMicrocytic')
})

test('shows the division', () => {
	expect(calculate(72, 4).breakdown).toEqual([
		{ term: 'volumeToCountRatio', formula: '72 fL ÷ 4 (10¹²/L)', amount: 18 },
	])
})
