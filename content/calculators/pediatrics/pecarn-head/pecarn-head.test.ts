import { runCalculator } from '@/test/run-calculator'
import { pecarnHead } from './pecarn-head'

// Expected values: the two algorithms of Kuppermann 2009.
const calculate = (ageGroup, ...findings) =>
	runCalculator(pecarnHead, { ageGroup, ...Object.fromEntries(findings.map((key) => [key, true])) })

test.each(['under-2', '2-17'])('is very low risk without a predictor at age %s', (ageGroup) => {
	expect(calculate(ageGroup).value).toBe('very-low-risk')
})

describe.each([
	['alteredMentalStatus', 'high-risk', 'high-risk'],
	['palpableSkullFracture', 'high-risk', 'very-low-risk'],
	['basalSkullFractureSign', 'very-low-risk', 'high-risk'],
	['nonFrontalHematoma', 'intermediate-risk', 'very-low-risk'],
	['unconscious5SecondsOrOver', 'intermediate-risk', 'very-low-risk'],
	['abnormalBehavior', 'intermediate-risk', 'very-low-risk'],
	['fallOver90Cm', 'intermediate-risk', 'very-low-risk'],
	['lossOfConsciousness', 'very-low-risk', 'intermediate-risk'],
	['vomiting', 'very-low-risk', 'intermediate-risk'],
	['severeHeadache', 'very-low-risk', 'intermediate-risk'],
	['fallOver150Cm', 'very-low-risk', 'intermediate-risk'],
	['otherSevereMechanism', 'intermediate-risk', 'intermediate-risk'],
])(
	'the switch %s, which counts only where it is visible,',
	(predictor, expectedUnderTwo, expectedTwoOrOver) => {
		test(`gives ${expectedUnderTwo} under age 2`, () => {
			expect(calculate('under-2', predictor).value).toBe(expectedUnderTwo)
		})

		test(`gives ${expectedTwoOrOver} from age 2`, () => {
			expect(calculate('2-17', predictor).value).toBe(expectedTwoOrOver)
		})
	},
)

test('ranks a high-risk predictor above an intermediate one', () => {
	expect(calculate('2-17', 'vomiting', 'alteredMentalStatus').value).toBe('high-risk')
})

test.each(['gcsUnder14', 'otherExclusion'])('gives no result with the exclusion %s', (key) => {
	expect(calculate('2-17', key).reason).toBe(key)
})

test('lists only the predictors of the chosen age group', () => {
	expect(calculate('2-17', 'vomiting').breakdown).toEqual([
		{ input: 'ageGroup' },
		{ input: 'alteredMentalStatus', isMet: false },
		{ input: 'basalSkullFractureSign', isMet: false },
		{ term: 'anyHighRiskPredictor', isMet: false },
		{ input: 'lossOfConsciousness', isMet: false },
		{ input: 'vomiting', isMet: true },
		{ input: 'severeHeadache', isMet: false },
		{ input: 'fallOver150Cm', isMet: false },
		{ input: 'otherSevereMechanism', isMet: false },
		{ term: 'anyIntermediateRiskPredictor', isMet: true, note: 'tierOrder' },
	])
})
