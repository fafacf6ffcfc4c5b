import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { createStageBands } from '@/lib/calculation/staging'
import { text } from './r-iss.text'

const inputs = {
	beta2MicroglobulinRange: {
		kind: 'choice',
		options: [{ value: 'under-3.5' }, { value: '3.5-5.4' }, { value: '5.5-or-over' }],
	},
	lowAlbumin: { kind: 'boolean' },
	highRiskCytogenetics: { kind: 'boolean' },
	elevatedLdh: { kind: 'boolean' },
} as const satisfies Inputs

const STAGES = ['I', 'II', 'III'] as const

type Stage = (typeof STAGES)[number]

function findIssStage({ beta2MicroglobulinRange, lowAlbumin }: Values<typeof inputs>): Stage {
	if (beta2MicroglobulinRange === '5.5-or-over') return 'III'
	return beta2MicroglobulinRange === 'under-3.5' && !lowAlbumin ? 'I' : 'II'
}

function reviseStage(issStage: Stage, hasRiskFactor: boolean): Stage {
	if (issStage === 'I' && !hasRiskFactor) return 'I'
	return issStage === 'III' && hasRiskFactor ? 'III' : 'II'
}

function computeStage(values: Values<typeof inputs>): Outcome<typeof text> {
	const { lowAlbumin, highRiskCytogenetics, elevatedLdh } = values
	const issStage = findIssStage(values)
	return {
		value: reviseStage(issStage, highRiskCytogenetics || elevatedLdh),
		breakdown: [
			{ input: 'beta2MicroglobulinRange' },
			{ input: 'lowAlbumin', isMet: lowAlbumin },
			{ term: 'issStage', symbol: issStage, note: 'revisionRule' },
			{ input: 'highRiskCytogenetics', isMet: highRiskCytogenetics },
			{ input: 'elevatedLdh', isMet: elevatedLdh },
		],
	}
}

export const rIss = defineCalculator({
	id: 'r-iss',
	inputs,
	compute: computeStage,
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Palumbo A, et al. Revised International Staging System for Multiple Myeloma: A Report From International Myeloma Working Group. J Clin Oncol. 2015;33(26):2863-2869.',
			doi: '10.1200/JCO.2015.61.2267',
		},
	],
	relatedIds: ['ecog', 'corrected-calcium', 'ckd-epi-creatinine', 'lugano'],
	text,
})
