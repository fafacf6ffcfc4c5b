import { runCalculator } from '@/test/run-calculator'
import { pecarnHead } from './pecarn-head'

// Expected values: the two algorithms of Kuppermann 2009.
const classifyFindings = (ageGroup, ...findings) =>
	runCalculator(pecarnHead, { ageGroup, ...Object.fromEntries(findings.map((key) => [key, true])) })

test.each(['under-2', '2-17'])('is very low risk without a predictor at age %s', (ageGroup) => {
	expect(classifyFindings(ageGroup).value).toBe('very-low-risk')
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
			expect(classifyFindings('under-2', predictor).value).toBe(expectedUnderTwo)
		})

		test(`gives ${expectedTwoOrOver} from age 2`, () => {
			expect(classifyFindings('2-17', predictor).value).toBe(expectedTwoOrOver)
		})
	},
)

test('ranks a high-risk predictor above an intermediate one', () => {
	expect(classifyFindings('2-17', 'vomiting', 'alteredMentalStatus').value).toBe('high-risk')
})

test.each(['gcsUnder14', 'unscoredWarningSign', 'otherExclusion'])(
	'gives no result with the exclusion %s',
	(key) => {
		expect(classifyFindings('2-17', key).reason).toBe(key)
	},
)

test('lists only the predictors of the chosen age group', () => {
	expect(classifyFindings('2-17', 'vomiting').breakdown).toEqual([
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

describe('published cases', () => {
	// SinaiEM, "Do less" (sinaiem.org/foam/do-less).
	test('is very low risk at 4 years with a parietal hematoma after a fall of 3.5 ft', () => {
		expect(classifyFindings('2-17', 'nonFrontalHematoma', 'fallOver90Cm').value).toBe('very-low-risk')
	})

	// PAINE Podcast, emergency medicine pearl of 9 November 2019.
	test('is very low risk at 19 months with normal findings after a fall from a shopping cart', () => {
		expect(classifyFindings('under-2').value).toBe('very-low-risk')
	})

	// Chamberlain, "A 20-months-old head trauma: CT or Not CT?", iEM Education Project.
	// The expected tier is read from the algorithm printed with the case.
	test('is intermediate risk at 20 months with a parietal hematoma', () => {
		expect(classifyFindings('under-2', 'nonFrontalHematoma').value).toBe('intermediate-risk')
	})
})
