import { runCalculator } from '@/test/run-calculator'
import { deltaRatio } from './delta-ratio'

// Expected values: (gap − 12) ÷ (24 − bicarbonate), Rastegar 2007, with the conventional teaching bands.
const calculate = (chloride, bicarbonate, albumin) =>
	runCalculator(deltaRatio, { sodium: 140, chloride, bicarbonate, albumin })

test.each([
	[113.9, 0.01, 'normalGap'],
	[110.1, 0.39, 'normalGap'],
	[110, 0.4, 'combined'],
	[106.1, 0.79, 'combined'],
	[106, 0.8, 'highGap'],
	[94, 2, 'highGap'],
	[93.9, 2.01, 'withAlkalosis'],
])('computes chloride %d with bicarbonate 14 as %d, %s', (chloride, expected, labelKey) => {
	expect(calculate(chloride, 14)).toMatchObject({ value: expect.closeTo(expected, 6), labelKey })
})

test('corrects the gap for albumin first', () => {
	expect(calculate(114, 14, 20).value).toBe(0.5)
})

test('gives no ratio at a gap of 12', () => {
	expect(calculate(114, 14).reason).toBe('gapNotRaised')
})

test('gives no ratio at a bicarbonate of 24', () => {
	expect(calculate(100, 24).reason).toBe('bicarbonateNotLowered')
})

test('gives a ratio at a bicarbonate of 23.9', () => {
	expect(calculate(100, 23.9).value).toBeCloseTo(41, 6)
})

test('shows the gap, the numerator and the denominator', () => {
	expect(calculate(100, 14).breakdown).toMatchObject([
		{ term: 'anionGap', amount: 26 },
		{ term: 'gapRise', formula: '26 − 12', amount: 14 },
		{ term: 'bicarbonateFall', formula: '24 − 14', amount: 10 },
	])
})

test('alerts to a critical bicarbonate in the normal-gap band', () => {
	expect(calculate(120, 5)).toMatchObject({ labelKey: 'normalGap', alerts: ['criticalBicarbonate'] })
})
