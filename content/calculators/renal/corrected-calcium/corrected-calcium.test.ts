import { runCalculator } from '@/test/run-calculator'
import { correctedCalcium } from './corrected-calcium'

// Expected values: the simplified formula after Payne 1973.
const calculate = (calciumMgDl, albuminGDl) =>
	runCalculator(correctedCalcium, {
		calcium: { value: calciumMgDl, unit: 'mg/dL' },
		albumin: { value: albuminGDl, unit: 'g/dL' },
	})

test.each([
	[25, 2.2994],
	[40, 2],
	[7, 2.6587],
	[70, 1.4012],
])('corrects 2 mmol/L at an albumin of %d g/L to %d', (albumin, expected) => {
	expect(runCalculator(correctedCalcium, { calcium: 2, albumin }).value).toBeCloseTo(expected, 4)
})

test.each([
	[7.69, 'low'],
	[7.7, 'normal'],
	[9.7, 'normal'],
	[9.71, 'high'],
])('labels %d mg/dL at an albumin of 3 g/dL as %s', (calcium, labelKey) => {
	expect(calculate(calcium, 3).labelKey).toBe(labelKey)
})

test('shows the correction', () => {
	expect(calculate(8, 2.5).breakdown).toMatchObject([
		{ input: 'calcium' },
		{ term: 'correction', formula: '0.8 mg/dL × (4 − 2.5 g/dL)', amount: expect.closeTo(0.2994, 4) },
	])
})

test.each([
	[1.89, 40, ['criticalCalcium']],
	[1.9, 40, []],
	[3.5, 40, []],
	[3.51, 40, ['criticalCalcium']],
	[3.3, 20, ['criticalCalcium']],
])('gives %d mmol/L at an albumin of %d g/L the alerts %j', (calcium, albumin, alerts) => {
	expect(runCalculator(correctedCalcium, { calcium, albumin }).alerts).toEqual(alerts)
})
