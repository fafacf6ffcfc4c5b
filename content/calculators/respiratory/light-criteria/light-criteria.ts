import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { isAbove } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './light-criteria.text'

const PROTEIN_RATIO_CUTOFF = 0.5
const LDH_RATIO_CUTOFF = 0.6
const LDH_LIMIT_RATIO_CUTOFF = 2 / 3

const inputs = {
	pleuralProtein: { kind: 'number', quantity: quantities.protein },
	serumProtein: { kind: 'number', quantity: quantities.protein, min: 20 },
	pleuralLdh: { kind: 'number', quantity: quantities.enzymeActivity },
	serumLdh: { kind: 'number', quantity: quantities.enzymeActivity, min: 20 },
	serumLdhUpperLimit: { kind: 'number', quantity: quantities.enzymeActivity, min: 50, max: 1000 },
} as const satisfies Inputs

function classifyEffusion(values: Values<typeof inputs>): Outcome<typeof text> {
	const { pleuralProtein, serumProtein, pleuralLdh, serumLdh, serumLdhUpperLimit } = values
	const breakdown = [
		compareRatio('proteinRatio', pleuralProtein, serumProtein, PROTEIN_RATIO_CUTOFF),
		compareRatio('ldhRatio', pleuralLdh, serumLdh, LDH_RATIO_CUTOFF),
		compareRatio('ldhLimitRatio', pleuralLdh, serumLdhUpperLimit, LDH_LIMIT_RATIO_CUTOFF),
	]
	return { value: breakdown.some(({ isMet }) => isMet) ? 'exudate' : 'transudate', breakdown }
}

function compareRatio(
	term: keyof typeof text.terms,
	pleuralValue: number,
	serumValue: number,
	cutoff: number,
): Row<typeof text> {
	const ratio = pleuralValue / serumValue
	return {
		term,
		formula: formatFormula`${pleuralValue} ÷ ${serumValue} = ${ratio}`,
		isMet: isAbove(ratio, cutoff),
	}
}

export const lightCriteria = defineCalculator({
	id: 'light-criteria',
	inputs,
	compute: classifyEffusion,
	result: { kind: 'class', isUnordered: true },
	bands: [
		{ key: 'transudate', severity: 'neutral' },
		{ key: 'exudate', severity: 'neutral' },
	],
	sources: [
		{
			citation:
				'Light RW, et al. Pleural effusions: the diagnostic separation of transudates and exudates. Ann Intern Med. 1972;77(4):507-513.',
			doi: '10.7326/0003-4819-77-4-507',
		},
	],
	relatedIds: ['curb-65', 'psi'],
	text,
})
