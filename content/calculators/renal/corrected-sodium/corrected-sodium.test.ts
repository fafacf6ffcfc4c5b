import { runCalculator } from '@/test/run-calculator'
import { correctedSodium } from './corrected-sodium'

// Expected values: the factors of Katz 1973 and Hillier 1999.
const calculate = (formula, sodium, glucose, unit = 'mg/dL') =>
	runCalculator(correctedSodium, { formula, sodium, glucose: { value: glucose, unit } })

test.each([
	['katz', 600, 136],
	['hillier', 600, 140],
	['hillier', 100, 128],
	['katz', 2700, 169.6],
])('corrects sodium 128 by %s at %d mg/dL to %d', (formula, glucose, expected) => {
	expect(calculate(formula, 128, glucose).value).toBeCloseTo(expected, 6)
})

test.each([
	[126.9, 'low'],
	[127, 'normal'],
	[137, 'normal'],
	[137.1, 'high'],
])('labels sodium %d with a correction of 8 as %s', (sodium, labelKey) => {
	expect(calculate('katz', sodium, 600).labelKey).toBe(labelKey)
})

test('gives no correction at 99 mg/dL', () => {
	expect(calculate('katz', 140, 99).reason).toBe('noHyperglycemia')
})

test('shows glucose in mg/dL when it is entered in mmol/L', () => {
	expect(calculate('hillier', 128, 50, 'mmol/L').breakdown).toMatchObject([
		{ input: 'sodium' },
		{
			term: 'correction',
			formula: '2.4 × (900 mg/dL − 100) ÷ 100',
			amount: expect.closeTo(19.2, 6),
			decimals: 1,
		},
	])
})

test('declares one decimal', () => {
	expect(correctedSodium.result.decimals).toBe(1)
})

test.each([
	[134, 399, []],
	[134, 400, ['criticalGlucose']],
	[116, 300, ['criticalSodium']],
	[118, 300, []],
	[157, 300, ['criticalSodium']],
])('gives sodium %d at %d mg/dL the alerts %j', (sodium, glucose, alerts) => {
	expect(calculate('katz', sodium, glucose).alerts).toEqual(alerts)
})
