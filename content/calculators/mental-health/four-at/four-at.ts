import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './four-at.text'

const inputs = {
	alertness: {
		kind: 'choice',
		options: [
			{ value: 'normal', points: 0 },
			{ value: 'mild-sleepiness', points: 0 },
			{ value: 'clearly-abnormal', points: 4 },
		],
	},
	amt4: {
		kind: 'choice',
		options: [
			{ value: 'no-mistakes', points: 0 },
			{ value: 'one-mistake', points: 1 },
			{ value: 'two-or-more-mistakes-or-untestable', points: 2 },
		],
	},
	attention: {
		kind: 'choice',
		options: [
			{ value: 'seven-or-more-months', points: 0 },
			{ value: 'under-seven-months-or-refuses', points: 1 },
			{ value: 'untestable', points: 2 },
		],
	},
	acuteChangeOrFluctuation: { kind: 'boolean', points: 4 },
} as const satisfies Inputs

export const fourAt = defineCalculator({
	id: 'four-at',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 12 },
	bands: [
		{ key: 'unlikely', severity: 'low' },
		{ key: 'possible-cognitive-impairment', from: 1, severity: 'moderate' },
		{ key: 'possible-delirium', from: 4, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Bellelli G, et al. Validation of the 4AT, a new instrument for rapid delirium screening: a study in 234 hospitalised older people. Age Ageing. 2014;43(4):496-502.',
			doi: '10.1093/ageing/afu021',
		},
	],
	relatedIds: ['rass', 'gcs', 'ciwa-ar', 'west-haven'],
	text,
})
