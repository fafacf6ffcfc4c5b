import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './abcd2.text'

const inputs = {
	age60OrOver: { kind: 'boolean', points: 1 },
	elevatedBloodPressure: { kind: 'boolean', points: 1 },
	clinicalFeatures: {
		kind: 'choice',
		options: [
			{ value: 'unilateral-weakness', points: 2 },
			{ value: 'speech-impairment-without-weakness', points: 1 },
			{ value: 'other', points: 0 },
		],
	},
	symptomDuration: {
		kind: 'choice',
		options: [
			{ value: '60-minutes-or-over', points: 2 },
			{ value: '10-59-minutes', points: 1 },
			{ value: 'under-10-minutes', points: 0 },
		],
	},
	diabetes: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const abcd2 = defineCalculator({
	id: 'abcd2',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 7 },
	bands: [
		{ key: 'low', severity: 'moderate' },
		{ key: 'moderate', from: 4, severity: 'high' },
		{ key: 'high', from: 6, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Johnston SC, et al. Validation and refinement of scores to predict very early stroke risk after transient ischaemic attack. Lancet. 2007;369(9558):283-292.',
			doi: '10.1016/S0140-6736(07)60150-0',
		},
	],
	relatedIds: ['nihss', 'cha2ds2-vasc', 'modified-rankin'],
	text,
})
