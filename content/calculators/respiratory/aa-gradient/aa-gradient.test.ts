import { getUnit } from '@/lib/units/quantity'
import { runCalculator } from '@/test/run-calculator'
import { convertToMmHg } from '../oxygenation-formulas'
import { aaGradient } from './aa-gradient'

// Expected values: the alveolar gas equation. On room air with PaCO₂ 40 mmHg, PAO₂ is 99.73 mmHg.
const calculate = (pao2, paco2, overrides) =>
	runCalculator(aaGradient, {
		pao2: { value: pao2, unit: 'mmHg' },
		paco2: { value: paco2, unit: 'mmHg' },
		fio2: 21,
		age: 40,
		...overrides,
	})

test.each([
	[90, 40, 21, 9.73],
	[100, 40, 21, -0.27],
	[62, 93, 32, 49.91],
	[40, 20, 100, 648],
])('computes PaO₂ %d and PaCO₂ %d at %d percent as %d mmHg', (pao2, paco2, fio2, expected) => {
	expect(convertToMmHg(calculate(pao2, paco2, { fio2 }).value)).toBeCloseTo(expected, 6)
})

test.each([
	[630, 'mmHg'],
	[84, 'kPa'],
	[840, 'hPa'],
])('uses an atmospheric pressure of %d %s', (value, unit) => {
	expect(convertToMmHg(calculate(65, 40, { atmosphericPressure: { value, unit } }).value)).toBeCloseTo(
		7.43,
		1,
	)
})

test.each([
	[99.8, 21, 'negative'],
	[99.73, 21, 'expected'],
	[85.73, 21, 'expected'],
	[85.7, 21, 'raised'],
	[60, 22, 'onOxygen'],
])('labels PaO₂ %d at %d percent and age 40 as %s', (pao2, fio2, labelKey) => {
	expect(calculate(pao2, 40, { fio2 }).labelKey).toBe(labelKey)
})

test.each([
	[149, 40, undefined],
	[150, 40, 'impossibleOxygen'],
	[30, 119, undefined],
	[30, 120, 'impossibleOxygen'],
])('gives PaO₂ %d and PaCO₂ %d on room air the reason %s', (pao2, paco2, reason) => {
	expect(calculate(pao2, paco2).reason).toBe(reason)
})

test.each([
	['paco2', 34, 'computed'],
	['paco2', 34.1, 'invalid'],
	['atmosphericPressure', 29.9, 'invalid'],
	['atmosphericPressure', 30, 'computed'],
	['atmosphericPressure', 110, 'computed'],
	['atmosphericPressure', 110.1, 'invalid'],
])('gives %s of %d kPa the status %s', (key, value, status) => {
	expect(calculate(60, 40, { fio2: 100, [key]: value }).status).toBe(status)
})

test('shows the alveolar gas equation', () => {
	expect(calculate(90, 40).breakdown).toMatchObject([
		{
			term: 'alveolarOxygen',
			formula: '0.21 × (760 − 47) mmHg − 40 mmHg ÷ 0.8',
			amount: expect.closeTo(13.297, 3),
		},
		{ term: 'aaGradient', formula: '99.73 mmHg − 90 mmHg' },
	])
})

test('reports the gradient expected for age', () => {
	expect(calculate(90, 40).secondaryValues).toMatchObject([
		{ term: 'expectedGradient', formula: '(40 ÷ 4 + 4) mmHg', amount: expect.closeTo(1.8667, 4) },
	])
})

test.each([
	[45, 80, 21, 'expected'],
	[52, 80, 21, 'negative'],
	[63, 40, 21, 'raised'],
	[50, 40, 100, 'onOxygen'],
])('alerts to PaO₂ %d with PaCO₂ %d at %d percent, labelled %s', (pao2, paco2, fio2, labelKey) => {
	expect(calculate(pao2, paco2, { fio2 })).toMatchObject({ labelKey, alerts: ['impairedOxygenation'] })
})

test('gives no alert just above a PaO₂/FiO₂ of 300 mmHg', () => {
	expect(calculate(63.1, 40).alerts).toEqual([])
})

test.each([
	[17, 'child'],
	[18, undefined],
])('gives age %d the reason %s', (age, reason) => {
	expect(calculate(90, 40, { age }).reason).toBe(reason)
})

test('declares the atmospheric pressure in whole hPa', () => {
	expect(getUnit(aaGradient.inputs.atmosphericPressure.quantity, 'hPa').decimals).toBe(0)
})

test('declares mmHg as the US unit of the atmospheric pressure', () => {
	expect(aaGradient.inputs.atmosphericPressure.quantity.usUnit).toBe('mmHg')
})
