import { runCalculator } from '@/test/run-calculator'
import { ottawaAnkle } from './ottawa-ankle'

// Expected values: the refined rules of Stiell 1993.
const classifyFindings = (findings) =>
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
	expect(classifyFindings(findings)).toMatchObject({ value, alerts: [] })
})

test.each([
	[['unableToBearWeight']],
	[['midfootZonePain', 'lateralMalleolusTenderness']],
	[['malleolarZonePain', 'navicularTenderness']],
])('warns that a finding in %j does not count without pain in its zone', (findings) => {
	expect(classifyFindings(findings)).toMatchObject({ value: 'neither', alerts: ['uncountedFinding'] })
})

test('gives no result for an unreliable examination', () => {
	expect(classifyFindings(['unreliableExamination']).reason).toBe('unreliableExamination')
})

test('reports the two rules separately', () => {
	expect(classifyFindings(['midfootZonePain', 'navicularTenderness']).secondaryValues).toEqual([
		{ term: 'ankleRule', isMet: false },
		{ term: 'footRule', isMet: true },
	])
})

test('lists every criterion and the condition of each rule', () => {
	expect(classifyFindings(['malleolarZonePain', 'medialMalleolusTenderness']).breakdown).toEqual([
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

test.each([
	[['malleolarZonePain'], 'neither', 'low'],
	[['unableToBearWeight'], 'neither', 'moderate'],
	[['malleolarZonePain', 'unableToBearWeight', 'navicularTenderness'], 'ankle', 'moderate'],
])('shows %j as %s in %s severity', (findings, key, severity) => {
	expect(classifyFindings(findings).band).toMatchObject({ key, severity })
})

describe('published cases', () => {
	// Chamberlain, "A 28-year-old man presents to the ED with left ankle pain", iEM Education Project, 2019.
	test('meets neither rule with lateral ankle pain, no bone tenderness and the ability to walk', () => {
		expect(classifyFindings(['malleolarZonePain']).value).toBe('neither')
	})

	// intouchpt.wordpress.com, "Using tuning fork in addition to Ottawa Ankle Rules", 2015: tenderness at site B.
	test('meets the ankle rule with one tender malleolus despite the ability to walk', () => {
		expect(classifyFindings(['malleolarZonePain', 'medialMalleolusTenderness']).value).toBe('ankle')
	})

	// PediatricEducation.org, case of 1 May 2017: the rules could not clear the patient.
	test('gives no result when swelling prevents palpation', () => {
		expect(classifyFindings(['malleolarZonePain', 'unreliableExamination']).status).toBe('not-computable')
	})
})

test('declares its classes as unordered', () => {
	expect(ottawaAnkle.result.isUnordered).toBe(true)
})
