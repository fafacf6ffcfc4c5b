import { runCalculator } from '@/test/run-calculator'
import { wellsDvt } from './wells-dvt'

// Expected values: Wells 2003.
const POSITIVE_ITEMS = [
	'activeCancer',
	'legParalysisOrCast',
	'bedriddenOrMajorSurgery',
	'deepVeinTenderness',
	'entireLegSwollen',
	'calfSwelling',
	'pittingEdema',
	'collateralSuperficialVeins',
	'previousDvt',
]

const calculateScore = (items) =>
	runCalculator(wellsDvt, Object.fromEntries(items.map((item) => [item, true])))

test.each(POSITIVE_ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test('subtracts 2 points for an alternative diagnosis', () => {
	expect(calculateScore([...POSITIVE_ITEMS, 'alternativeDiagnosisAsLikely']).value).toBe(7)
})

test('declares the range -2 to 9', () => {
	expect(wellsDvt.result).toMatchObject({ min: -2, max: 9 })
})

test.each([
	[-2, 'unlikely', 'low', ['alternativeDiagnosisAsLikely']],
	[0, 'unlikely', 'low', []],
	[1, 'unlikely', 'low', ['calfSwelling']],
	[2, 'likely', 'high', ['calfSwelling', 'previousDvt']],
	[9, 'likely', 'high', POSITIVE_ITEMS],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})
