import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './norton.text'

const inputs = {
	physicalCondition: {
		kind: 'choice',
		options: [
			{ value: 'good', points: 4 },
			{ value: 'fair', points: 3 },
			{ value: 'poor', points: 2 },
			{ value: 'very-bad', points: 1 },
		],
	},
	mentalCondition: {
		kind: 'choice',
		options: [
			{ value: 'alert', points: 4 },
			{ value: 'apathetic', points: 3 },
			{ value: 'confused', points: 2 },
			{ value: 'stuporous', points: 1 },
		],
	},
	activity: {
		kind: 'choice',
		options: [
			{ value: 'ambulant', points: 4 },
			{ value: 'walks-with-help', points: 3 },
			{ value: 'chairbound', points: 2 },
			{ value: 'bedbound', points: 1 },
		],
	},
	mobility: {
		kind: 'choice',
		options: [
			{ value: 'full', points: 4 },
			{ value: 'slightly-limited', points: 3 },
			{ value: 'very-limited', points: 2 },
			{ value: 'immobile', points: 1 },
		],
	},
	incontinence: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 4 },
			{ value: 'occasional', points: 3 },
			{ value: 'usually-urine', points: 2 },
			{ value: 'urine-and-feces', points: 1 },
		],
	},
} as const satisfies Inputs

export const norton = defineCalculator({
	id: 'norton',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 5, max: 20 },
	bands: [
		{ key: 'at-risk', severity: 'high' },
		{ key: 'lower-risk', above: 14, severity: 'low' },
	],
	sources: [
		{
			citation:
				'Norton D, et al. An Investigation of Geriatric Nursing Problems in Hospital. London: National Corporation for the Care of Old People; 1962.',
		},
	],
	relatedIds: ['pressure-injury', 'barthel', 'nrs-2002'],
	text,
})
