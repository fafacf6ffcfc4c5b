import { runCalculator } from '@/test/run-calculator'
import { ottawaAnkle } from './ottawa-ankle'

// Expected values: the refined rules of Stiell 1993.
const calculate = (findings) =>
	runCalculator(ottawaAnkle, Object.fromEntries(findings.map((key) => [key, true])))

test.each([
	[[], 'neither'],
	[['malleolarZonePain', 'midfootZonePain'], 'neither'],
	[['malleolarZonePain', 'lateralMalleolusTenderness'], 'ankle'],
	[['malleolarZonePain', 'medialMalleolusTenderness'], 'ankle'],
	[['malleolarZonePain', 'unableToBearWeight'], 'ankle'],
	[['midfootZonePain', 'fifthMetatarsalTenderness'], 'foot'],
	[['midfootZonePain', 'navicularTenderness'], 'foot'],
	[['midfootZonePain', 'unableToBearWeight'], 'foot'],
	[['malleolarZonePain', 'midfootZonePain', 'unableToBearWeight'], 'both'],
])('classifies %j as %s without an alert', (findings, value) => {
	expect(calculate(findings)).toMatchObject({ value, alerts: [] })
})

test.each([
	[['unableToBearWeight']],
	[['midfootZonePain', 'lateralMalleolusTenderness']],
	[['malleolarZonePain', 'navicularTenderness']],
])('warns that a finding in %j does not count without pain in its zone', (findings) => {
	expect(calculate(findings)).toMatchObject({ value: 'neither', alerts: ['uncountedFinding'] })
})

test('gives no result for an unreliable examination', () => {
	expect(calculate(['unreliableExamination']).reason).toBe('unreliableExamination')
})

test('reports the two rules separately', () => {
	expect(calculate(['midfootZonePain', 'navicularTenderness']).secondaryValues).toEqual([
		{ term: 'ankleRule', isMet: false },
		{ term: 'footRule', isMet: true },
	])
})

test('lists every criterion and the condition of each rule', () => {
	expect(calculate(['malleolarZonePain', 'medialMalleolusTenderness']).breakdown).toEqual([
		{ input: 'unableToBearWeight', isMet: false },
		{ input: 'malleolarZonePain', isMet: true },
		{ input: 'lateralMalleolusTenderness', isMet: false },
		{ input: 'medialMalleolusTenderness', isMet: true },
		{ input: 'midfootZonePain', isMet: false },
		{ input: 'fifthMetatarsalTenderness', isMet: false },
		{ input: 'navicularTenderness', isMet: false },
		{ term: 'ankleRule', isMet: true, note: 'ankleRuleCondition' },
		{ term: 'footRule', isMet: false, note: 'footRuleCondition' },
	])
})
