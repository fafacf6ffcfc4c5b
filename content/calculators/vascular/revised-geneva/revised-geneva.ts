import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './revised-geneva.text'

const inputs = {
	ageOver65: { kind: 'boolean', points: 1, section: 'riskFactors' },
	previousDvtOrPe: { kind: 'boolean', points: 3, section: 'riskFactors' },
	recentSurgeryOrFracture: { kind: 'boolean', points: 2, section: 'riskFactors' },
	activeCancer: { kind: 'boolean', points: 2, section: 'riskFactors' },
	unilateralLegPain: { kind: 'boolean', points: 3, section: 'findings' },
	hemoptysis: { kind: 'boolean', points: 2, section: 'findings' },
	heartRateRange: {
		kind: 'choice',
		section: 'findings',
		options: [
			{ value: 'under-75', points: 0 },
			{ value: '75-94', points: 3 },
			{ value: '95-or-over', points: 5 },
		],
	},
	painOnPalpationAndUnilateralEdema: { kind: 'boolean', points: 4, section: 'findings' },
} as const satisfies Inputs

export const revisedGeneva = defineCalculator({
	id: 'revised-geneva',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 22 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'intermediate', from: 4, severity: 'moderate' },
		{ key: 'high', from: 11, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Le Gal G, et al. Prediction of pulmonary embolism in the emergency department: the revised Geneva score. Ann Intern Med. 2006;144(3):165-171.',
			doi: '10.7326/0003-4819-144-3-200602070-00004',
		},
	],
	relatedIds: ['wells-pe', 'perc', 'age-adjusted-d-dimer', 'spesi'],
	text,
})
