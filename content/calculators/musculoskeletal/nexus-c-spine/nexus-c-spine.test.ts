import { runCalculator } from '@/test/run-calculator'
import { nexusCSpine } from './nexus-c-spine'

// Expected values: Hoffman 2000.
test('is low risk when all five findings are absent', () => {
	expect(runCalculator(nexusCSpine, {}).band).toEqual({ key: 'low-risk', severity: 'low' })
})

test.each([
	'midlineTenderness',
	'focalNeurologicDeficit',
	'alteredAlertness',
	'intoxication',
	'distractingInjury',
])('is not low risk with %s alone', (finding) => {
	expect(runCalculator(nexusCSpine, { [finding]: true }).band).toEqual({
		key: 'not-low-risk',
		severity: 'critical',
	})
})

test('gives no result for penetrating trauma', () => {
	expect(runCalculator(nexusCSpine, { penetratingTrauma: true }).reason).toBe('penetratingTrauma')
})

test('lists every finding and the condition for low risk', () => {
	expect(runCalculator(nexusCSpine, { intoxication: true }).breakdown).toEqual([
		{ input: 'midlineTenderness', isMet: false },
		{ input: 'focalNeurologicDeficit', isMet: false },
		{ input: 'alteredAlertness', isMet: false },
		{ input: 'intoxication', isMet: true },
		{ input: 'distractingInjury', isMet: false },
		{ term: 'lowRiskCondition', isMet: false },
	])
})
