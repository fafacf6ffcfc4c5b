import { runCalculator } from '@/test/run-calculator'
import { canadianCtHead } from './canadian-ct-head'

const classifyFindings = (items) =>
	runCalculator(canadianCtHead, Object.fromEntries(items.map((item) => [item, true])))

// Expected values: Stiell 2001.
test('gives low risk without a risk factor', () => {
	expect(classifyFindings([]).value).toBe('low-risk')
})

test.each([
	['gcsUnder15AtTwoHours', 'high-risk'],
	['suspectedOpenOrDepressedSkullFracture', 'high-risk'],
	['basalSkullFractureSign', 'high-risk'],
	['vomitingTwiceOrMore', 'high-risk'],
	['age65OrOver', 'high-risk'],
	['amnesiaBeforeImpact', 'medium-risk'],
	['dangerousMechanism', 'medium-risk'],
])('classifies %s alone as %s', (item, value) => {
	expect(classifyFindings([item]).value).toBe(value)
})

test('stays at medium risk with both medium-risk factors', () => {
	expect(classifyFindings(['amnesiaBeforeImpact', 'dangerousMechanism']).value).toBe('medium-risk')
})

test('gives a high-risk factor precedence over a medium-risk factor', () => {
	expect(classifyFindings(['age65OrOver', 'dangerousMechanism']).value).toBe('high-risk')
})

test.each([
	['ageUnder16OrPregnant', 'outsidePopulation'],
	['minimalInjury', 'outsidePopulation'],
	['injuryOver24HoursAgo', 'outsidePopulation'],
	['anticoagulantOrBleedingDisorder', 'urgentExclusion'],
	['seizureAfterInjury', 'urgentExclusion'],
	['majorInjurySign', 'urgentExclusion'],
])('does not apply with %s', (item, reason) => {
	expect(classifyFindings([item])).toEqual({ status: 'not-computable', reason })
})

test('gives an urgent exclusion precedence over a population limit', () => {
	expect(classifyFindings(['minimalInjury', 'anticoagulantOrBleedingDisorder']).reason).toBe(
		'urgentExclusion',
	)
})

test('lists each factor with its risk level and whether it is met', () => {
	expect(classifyFindings(['age65OrOver', 'dangerousMechanism']).breakdown).toEqual([
		{ input: 'gcsUnder15AtTwoHours', isMet: false, note: 'highRisk' },
		{ input: 'suspectedOpenOrDepressedSkullFracture', isMet: false, note: 'highRisk' },
		{ input: 'basalSkullFractureSign', isMet: false, note: 'highRisk' },
		{ input: 'vomitingTwiceOrMore', isMet: false, note: 'highRisk' },
		{ input: 'age65OrOver', isMet: true, note: 'highRisk' },
		{ input: 'amnesiaBeforeImpact', isMet: false, note: 'mediumRisk' },
		{ input: 'dangerousMechanism', isMet: true, note: 'mediumRisk' },
	])
})
