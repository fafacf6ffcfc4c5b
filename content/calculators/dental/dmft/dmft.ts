import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './dmft.text'

const TOOTH_COUNT = 32
const TOOTH_COUNT_WITHOUT_THIRD_MOLARS = 28

const toothCountInput = { kind: 'number', quantity: quantities.count, max: TOOTH_COUNT } as const

const inputs = {
	decayedTeeth: toothCountInput,
	missingTeeth: toothCountInput,
	filledTeeth: toothCountInput,
	excludesThirdMolars: { kind: 'boolean' },
} as const satisfies Inputs

function computeIndex({
	decayedTeeth,
	missingTeeth,
	filledTeeth,
	excludesThirdMolars,
}: Values<typeof inputs>): Outcome<typeof text> {
	const assessedToothCount = excludesThirdMolars ? TOOTH_COUNT_WITHOUT_THIRD_MOLARS : TOOTH_COUNT
	const value = decayedTeeth + missingTeeth + filledTeeth
	if (value > assessedToothCount) return { reason: 'sumExceedsToothCount' }

	return {
		value,
		notation: `D${decayedTeeth} M${missingTeeth} F${filledTeeth}`,
		breakdown: [
			{ input: 'decayedTeeth', points: decayedTeeth },
			{ input: 'missingTeeth', points: missingTeeth },
			{ input: 'filledTeeth', points: filledTeeth },
		],
		secondaryValues: [{ term: 'assessedTeeth', amount: assessedToothCount, quantity: quantities.count }],
	}
}

export const dmft = defineCalculator({
	id: 'dmft',
	inputs,
	compute: computeIndex,
	result: { kind: 'number', quantity: quantities.count },
	bands: [{ key: 'cariesExperience', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Klein H, et al. Studies on dental caries: I. Dental status and dental needs of elementary school children. Public Health Rep. 1938;53(19):751-765.',
			doi: '10.2307/4582532',
		},
		{ citation: 'World Health Organization. Oral Health Surveys: Basic Methods. 5th ed. Geneva: WHO; 2013.' },
	],
	relatedIds: ['icdas', 'periodontitis', 'kennedy-class'],
	text,
})
