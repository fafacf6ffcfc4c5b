import { runCalculator } from '@/test/run-calculator'
import { goldCopd } from './gold-copd'

// Expected values: the GOLD assessment as revised in the 2026 report.
const calculate = (overrides) =>
	runCalculator(goldCopd, {
		fev1PercentPredictedRange: '50-79',
		exacerbations: 'none',
		symptomBurden: 'low',
		...overrides,
	})

test.each([
	['none', 'low', 'A'],
	['none', 'high', 'B'],
	['one-moderate', 'low', 'E'],
	['one-moderate', 'high', 'E'],
	['two-or-more-moderate', 'low', 'E'],
	['two-or-more-moderate', 'high', 'E'],
	['one-or-more-with-admission', 'low', 'E'],
	['one-or-more-with-admission', 'high', 'E'],
])('assigns exacerbations "%s" with %s symptom burden to group %s', (exacerbations, symptomBurden, group) => {
	expect(calculate({ exacerbations, symptomBurden })).toMatchObject({ value: group, band: { symbol: group } })
})

test.each([
	['80-or-over', 'GOLD 1'],
	['50-79', 'GOLD 2'],
	['30-49', 'GOLD 3'],
	['under-30', 'GOLD 4'],
])('grades FEV₁ %s as %s without changing the group', (fev1PercentPredictedRange, notation) => {
	expect(calculate({ fev1PercentPredictedRange })).toMatchObject({ value: 'A', notation })
})

test('gives no grade without obstruction', () => {
	expect(calculate({ noObstruction: true }).reason).toBe('noObstruction')
})

test.each([
	['none', 'low', false],
	['one-moderate', 'high', true],
])('marks the criteria for "%s" and "%s" as %s', (exacerbations, symptomBurden, isMet) => {
	expect(calculate({ exacerbations, symptomBurden }).breakdown).toEqual([
		{ input: 'fev1PercentPredictedRange', symbol: 'GOLD 2' },
		{ input: 'exacerbations', note: 'exacerbationRule', isMet },
		{ input: 'symptomBurden', note: 'symptomRule', isMet },
	])
})
