import { findRow, runCalculator } from '@/test/run-calculator'
import { kdigoAki } from './kdigo-aki'

// Expected values: the definition and staging table of KDIGO 2012.
const calculate = (baselineMgDl, currentMgDl, overrides = {}) =>
	runCalculator(kdigoAki, {
		baselineCreatinine: { value: baselineMgDl, unit: 'mg/dL' },
		creatinine: { value: currentMgDl, unit: 'mg/dL' },
		interval: 'within-48-hours',
		urineOutput: 'not-measured',
		...overrides,
	})

test.each([
	[0.9, 1.19, 'within-48-hours', '0'],
	[0.9, 1.2, 'within-48-hours', '1'],
	[0.4, 0.6, 'within-48-hours', '1'],
	[2, 1, 'within-48-hours', '0'],
	[1, 1.49, 'within-7-days', '0'],
	[1, 1.5, 'within-7-days', '1'],
	[1, 1.99, 'within-7-days', '1'],
	[0.9, 1.8, 'within-7-days', '2'],
	[1, 2.99, 'within-7-days', '2'],
	[1, 3, 'within-7-days', '3'],
	[1, 3, 'over-7-days', '0'],
	[1, 1.2, 'over-7-days-after-acute-onset', '1'],
	[1, 2, 'over-7-days-after-acute-onset', '2'],
	[1, 3, 'over-7-days-after-acute-onset', '3'],
	[3.6, 3.99, 'within-48-hours', '1'],
	[3.7, 4, 'within-48-hours', '3'],
	[4, 4.2, 'within-48-hours', '0'],
])('stages %d to %d mg/dL %s as %s', (baseline, current, interval, value) => {
	expect(calculate(baseline, current, { interval }).value).toBe(value)
})

test.each([
	[126.4, '0'],
	[126.5, '1'],
])('stages 100 to %d µmol/L within 48 hours as %s', (creatinine, value) => {
	const inputs = {
		baselineCreatinine: 100,
		creatinine,
		interval: 'within-48-hours',
		urineOutput: 'no-oliguria',
	}
	expect(runCalculator(kdigoAki, inputs).value).toBe(value)
})

test.each([
	['no-oliguria', '0'],
	['oliguria-6-hours', '1'],
	['oliguria-12-hours', '2'],
	['severe-oliguria-24-hours', '3'],
	['anuria-12-hours', '3'],
])('stages %s without creatinine as %s', (urineOutput, value) => {
	expect(runCalculator(kdigoAki, { urineOutput }).value).toBe(value)
})

test.each([
	[1.5, 'oliguria-12-hours'],
	[2, 'oliguria-6-hours'],
])('takes the higher stage of %d times baseline and %s', (current, urineOutput) => {
	expect(calculate(1, current, { urineOutput }).value).toBe('2')
})

test('does not count a stable creatinine of 5 mg/dL as a rise to 4', () => {
	expect(calculate(5, 5, { urineOutput: 'oliguria-6-hours' }).value).toBe('1')
})

test('stages renal replacement therapy alone as 3', () => {
	expect(runCalculator(kdigoAki, { urineOutput: 'not-measured', renalReplacementTherapy: true }).value).toBe(
		'3',
	)
})

test.each([
	[1.6, '0'],
	[1.8, '3'],
])('stages a pediatric eGFR below 35 with 1.5 to %d mg/dL as %s', (current, value) => {
	expect(calculate(1.5, current, { pediatricEgfrUnder35: true }).value).toBe(value)
})

test.each([
	[1.3, 'within-48-hours', []],
	[1.3, 'within-7-days', ['riseOutsideWindow']],
	[2, 'within-7-days', []],
	[2.9, 'over-7-days', ['riseOutsideWindow']],
	[3, 'over-7-days', ['severeImpairment', 'riseOutsideWindow']],
	[1.1, 'over-7-days', []],
])('gives 1 to %d mg/dL %s the alerts %j', (current, interval, alerts) => {
	expect(calculate(1, current, { interval }).alerts).toEqual(alerts)
})

test.each(['baselineCreatinine', 'creatinine'])('gives no stage if only %s is empty', (key) => {
	expect(calculate(1, 2, { [key]: undefined }).reason).toBe('unpairedCreatinine')
})

test('gives no stage without a measurement', () => {
	expect(runCalculator(kdigoAki, { urineOutput: 'not-measured' }).reason).toBe('noMeasurement')
})

test('lists each criterion', () => {
	expect(calculate(1, 1.4).breakdown).toMatchObject([
		{ term: 'change', amount: expect.closeTo(35.36, 6) },
		{ term: 'riseCriterion', isMet: true },
		{ term: 'ratio', formula: '123.76 µmol/L ÷ 88.4 µmol/L', amount: expect.closeTo(1.4, 6) },
		{ term: 'ratioCriterion', note: 'ratioStages', isMet: false },
		{ input: 'interval', note: 'timeWindows' },
		{ input: 'urineOutput', note: 'urineStages', isMet: false },
		{ term: 'levelCriterion', note: 'stage3WithDefinition', isMet: false },
		{ input: 'pediatricEgfrUnder35', note: 'stage3WithDefinition', isMet: false },
		{ input: 'renalReplacementTherapy', note: 'alwaysStage3', isMet: false },
	])
})

test.each([
	['riseCriterion', false],
	['ratioCriterion', true],
	['urineOutput', true],
	['levelCriterion', true],
])('marks %s as %s for a doubling to 4 mg/dL in 7 days with oliguria', (key, isMet) => {
	const result = calculate(2, 4, { interval: 'within-7-days', urineOutput: 'oliguria-6-hours' })
	expect(findRow(result, key).isMet).toBe(isMet)
})

test('stages a slow tripling as 3 once oliguria meets the definition', () => {
	expect(calculate(1, 3, { interval: 'over-7-days', urineOutput: 'oliguria-6-hours' }).value).toBe('3')
})

test('stages anuria as 3 without a baseline creatinine', () => {
	expect(runCalculator(kdigoAki, { creatinine: 400, urineOutput: 'anuria-12-hours' }).value).toBe('3')
})

test.each([
	[3.99, {}, []],
	[4, {}, ['severeImpairment']],
	[1.5, { pediatricEgfrUnder35: true }, ['severeImpairment']],
])('gives a stable %d mg/dL with %j the alerts %j', (creatinine, overrides, alerts) => {
	expect(calculate(creatinine, creatinine, overrides).alerts).toEqual(alerts)
})

test('counts a rise from 353 to 354 µmol/L with oliguria as a rise to 4 mg/dL', () => {
	const inputs = {
		baselineCreatinine: 353,
		creatinine: 354,
		interval: 'within-48-hours',
		urineOutput: 'oliguria-6-hours',
	}
	expect(runCalculator(kdigoAki, inputs).value).toBe('3')
})

test('gives no alert for a normal urine output without creatinine', () => {
	expect(runCalculator(kdigoAki, { urineOutput: 'no-oliguria' }).alerts).toEqual([])
})

test.each(['baselineCreatinine', 'creatinine'])('lists no creatinine change if only %s is entered', (key) => {
	const { breakdown } = runCalculator(kdigoAki, { [key]: 400, urineOutput: 'anuria-12-hours' })
	expect(breakdown).toMatchObject([
		{ input: 'urineOutput' },
		{ term: 'levelCriterion' },
		{ input: 'pediatricEgfrUnder35' },
		{ input: 'renalReplacementTherapy' },
	])
})

test.each([
	[1.5, '1'],
	[2, '2'],
	[3, '3'],
])('shows %d times baseline with the symbol %s', (current, expected) => {
	expect(calculate(1, current).band.symbol).toBe(expected)
})

describe('published case reports', () => {
	// These reports do not date the rise, so it is entered as presumed within 7 days.
	test.each([
		['PMC4370301', 150, 276, '1'],
		['PMC6993319', 97, 439, '3'],
	])('stages %s, %d to %d µmol/L, as %s', (_source, baselineCreatinine, creatinine, expected) => {
		const inputs = { baselineCreatinine, creatinine, interval: 'within-7-days', urineOutput: 'not-measured' }
		expect(runCalculator(kdigoAki, inputs).value).toBe(expected)
	})

	test('stages PMC6235430, dialysis at 4.3 mg/dL without a baseline, as 3', () => {
		const inputs = {
			creatinine: { value: 4.3, unit: 'mg/dL' },
			urineOutput: 'not-measured',
			renalReplacementTherapy: true,
		}
		expect(runCalculator(kdigoAki, inputs).value).toBe('3')
	})
})
