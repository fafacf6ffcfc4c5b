import { runCalculator } from '@/test/run-calculator'
import { anionGap } from './anion-gap'

// Expected values: Emmett 1977, with the albumin correction of Figge 1998.
const calculate = (chloride, albumin) =>
	runCalculator(anionGap, { sodium: 140, chloride, bicarbonate: 24, albumin })

test.each([
	[120, -4, 'low'],
	[108.1, 7.9, 'low'],
	[108, 8, 'normal'],
	[104, 12, 'normal'],
	[103.9, 12.1, 'borderline'],
	[100, 16, 'borderline'],
	[99.9, 16.1, 'high'],
	[40, 76, 'high'],
])('computes a chloride of %d as a gap of %d, %s', (chloride, expected, labelKey) => {
	expect(calculate(chloride)).toMatchObject({ value: expect.closeTo(expected, 6), labelKey })
})

test.each([
	[2, 17],
	[4, 12],
	[5, 9.5],
])('corrects a gap of 12 at an albumin of %d g/dL to %d', (albumin, expected) => {
	expect(calculate(104, { value: albumin, unit: 'g/dL' }).value).toBe(expected)
})

test('shows only the subtraction without albumin', () => {
	expect(calculate(104).breakdown).toMatchObject([
		{ term: 'anionGap', formula: '140 − 104 − 24', amount: 12 },
	])
})

test('shows the gap before and after the correction', () => {
	expect(calculate(104, 20).breakdown).toMatchObject([
		{ term: 'anionGap', amount: 12 },
		{ term: 'correctedGap', formula: '12 + 0.25 × (40 − 20 g/L)', amount: 17 },
	])
})

test.each([
	[11, ['criticalBicarbonate']],
	[11.1, []],
])('gives a normal gap with bicarbonate %d the alerts %j', (bicarbonate, alerts) => {
	expect(runCalculator(anionGap, { sodium: 140, chloride: 119, bicarbonate })).toMatchObject({
		labelKey: 'normal',
		alerts,
	})
})
