import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './rockall.text'

const inputs = {
	ageGroup: {
		kind: 'choice',
		options: [
			{ value: 'under-60', points: 0 },
			{ value: '60-79', points: 1 },
			{ value: '80-or-over', points: 2 },
		],
	},
	shock: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'tachycardia', points: 1 },
			{ value: 'hypotension', points: 2 },
		],
	},
	comorbidity: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'cardiac-or-other-major', points: 2 },
			{ value: 'renal-failure-liver-failure-or-metastatic-cancer', points: 3 },
		],
	},
	diagnosis: {
		kind: 'choice',
		options: [
			{ value: 'mallory-weiss-or-no-lesion', points: 0 },
			{ value: 'other', points: 1 },
			{ value: 'upper-gi-malignancy', points: 2 },
		],
	},
	stigmataOfRecentHemorrhage: {
		kind: 'choice',
		options: [
			{ value: 'none-or-dark-spot', points: 0 },
			{ value: 'blood-clot-or-vessel', points: 2 },
		],
	},
} as const satisfies Inputs

export const rockall = defineCalculator({
	id: 'rockall',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 11 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'increased', from: 3, severity: 'high' },
		{ key: 'high', from: 8, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Rockall TA, et al. Risk assessment after acute upper gastrointestinal haemorrhage. Gut. 1996;38(3):316-321.',
			doi: '10.1136/gut.38.3.316',
		},
	],
	relatedIds: ['glasgow-blatchford', 'forrest', 'shock-index'],
	text,
})
