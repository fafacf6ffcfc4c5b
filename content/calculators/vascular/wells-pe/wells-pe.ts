import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { findRange, formatRange, type Range } from '@/lib/numbers/ranges'
import { text } from './wells-pe.text'

const THREE_TIER_RANGES: (Range & { term: keyof typeof text.terms })[] = [
	{ term: 'threeTierLow' },
	{ term: 'threeTierModerate', from: 2 },
	{ term: 'threeTierHigh', above: 6 },
]

const inputs = {
	dvtSigns: { kind: 'boolean', points: 3 },
	peMostLikely: { kind: 'boolean', points: 3 },
	heartRateOver100: { kind: 'boolean', points: 1.5 },
	immobilizationOrSurgery: { kind: 'boolean', points: 1.5 },
	previousDvtOrPe: { kind: 'boolean', points: 1.5 },
	hemoptysis: { kind: 'boolean', points: 1 },
	activeCancer: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const score = sumPoints(inputs, values)
	const tier = findRange(THREE_TIER_RANGES, score.value)
	return { ...score, secondaryValues: [{ term: tier.term, symbol: formatRange(THREE_TIER_RANGES, tier) }] }
}

export const wellsPe = defineCalculator({
	id: 'wells-pe',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 12.5, step: 0.5 },
	bands: [
		{ key: 'unlikely', severity: 'low' },
		{ key: 'likely', above: 4, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Wells PS, et al. Derivation of a simple clinical model to categorize patients probability of pulmonary embolism: increasing the models utility with the SimpliRED D-dimer. Thromb Haemost. 2000;83(3):416-420.',
			doi: '10.1055/s-0037-1613830',
		},
	],
	relatedIds: ['revised-geneva', 'perc', 'age-adjusted-d-dimer', 'spesi', 'wells-dvt'],
	text,
})
