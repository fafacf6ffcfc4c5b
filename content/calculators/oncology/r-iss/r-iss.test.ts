import { findRow, runCalculator } from '@/test/run-calculator'
import { rIss } from './r-iss'

// Expected values: Palumbo 2015.
const RISK_FACTORS = [
	{},
	{ highRiskCytogenetics: true },
	{ elevatedLdh: true },
	{ highRiskCytogenetics: true, elevatedLdh: true },
]

describe.each([
	['under-3.5', false, 'I', ['I', 'II', 'II', 'II']],
	['under-3.5', true, 'II', ['II', 'II', 'II', 'II']],
	['3.5-5.4', false, 'II', ['II', 'II', 'II', 'II']],
	['3.5-5.4', true, 'II', ['II', 'II', 'II', 'II']],
	['5.5-or-over', false, 'III', ['II', 'III', 'III', 'III']],
	['5.5-or-over', true, 'III', ['II', 'III', 'III', 'III']],
])(
	'beta-2 microglobulin %s with lowAlbumin %s',
	(beta2MicroglobulinRange, lowAlbumin, issStage, expectedStages) => {
		const calculateStage = (riskFactors) =>
			runCalculator(rIss, { beta2MicroglobulinRange, lowAlbumin, ...riskFactors })

		test(`is ISS stage ${issStage}`, () => {
			expect(findRow(calculateStage({}), 'issStage').symbol).toBe(issStage)
		})

		test('is staged by cytogenetics and LDH', () => {
			expect(RISK_FACTORS.map((riskFactors) => calculateStage(riskFactors).value)).toEqual(expectedStages)
		})
	},
)

test('lists each criterion and the ISS stage', () => {
	expect(
		runCalculator(rIss, { beta2MicroglobulinRange: '5.5-or-over', elevatedLdh: true }).breakdown,
	).toEqual([
		{ input: 'beta2MicroglobulinRange' },
		{ input: 'lowAlbumin', isMet: false },
		{ term: 'issStage', symbol: 'III', note: 'revisionRule' },
		{ input: 'highRiskCytogenetics', isMet: false },
		{ input: 'elevatedLdh', isMet: true },
	])
})
