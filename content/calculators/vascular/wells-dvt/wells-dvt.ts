import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './wells-dvt.text'

const inputs = {
	activeCancer: { kind: 'boolean', points: 1, section: 'riskFactors' },
	legParalysisOrCast: { kind: 'boolean', points: 1, section: 'riskFactors' },
	bedriddenOrMajorSurgery: { kind: 'boolean', points: 1, section: 'riskFactors' },
	previousDvt: { kind: 'boolean', points: 1, section: 'riskFactors' },
	deepVeinTenderness: { kind: 'boolean', points: 1, section: 'findings' },
	entireLegSwollen: { kind: 'boolean', points: 1, section: 'findings' },
	calfSwelling: { kind: 'boolean', points: 1, section: 'findings' },
	pittingEdema: { kind: 'boolean', points: 1, section: 'findings' },
	collateralSuperficialVeins: { kind: 'boolean', points: 1, section: 'findings' },
	alternativeDiagnosisAsLikely: { kind: 'boolean', points: -2, section: 'judgment' },
} as const satisfies Inputs

export const wellsDvt = defineCalculator({
	id: 'wells-dvt',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: -2, max: 9 },
	bands: [
		{ key: 'unlikely', severity: 'low' },
		{ key: 'likely', from: 2, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Wells PS, et al. Evaluation of D-dimer in the diagnosis of suspected deep-vein thrombosis. N Engl J Med. 2003;349(13):1227-1235.',
			doi: '10.1056/NEJMoa023153',
		},
	],
	relatedIds: ['wells-pe', 'age-adjusted-d-dimer', 'padua', 'caprini'],
	text,
})
