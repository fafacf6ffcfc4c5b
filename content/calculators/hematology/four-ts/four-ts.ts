import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './four-ts.text'

const inputs = {
	thrombocytopenia: {
		kind: 'choice',
		options: [
			{ value: 'fall-over-50-and-nadir-20-or-over', points: 2 },
			{ value: 'fall-30-50-or-nadir-10-19', points: 1 },
			{ value: 'fall-under-30-or-nadir-under-10', points: 0 },
		],
	},
	plateletFallTiming: {
		kind: 'choice',
		options: [
			{ value: 'clear-onset', points: 2 },
			{ value: 'consistent-but-unclear', points: 1 },
			{ value: 'early-without-recent-exposure', points: 0 },
		],
	},
	thrombosis: {
		kind: 'choice',
		options: [
			{ value: 'new-confirmed', points: 2 },
			{ value: 'progressive-recurrent-or-suspected', points: 1 },
			{ value: 'none', points: 0 },
		],
	},
	otherCauses: {
		kind: 'choice',
		options: [
			{ value: 'none-apparent', points: 2 },
			{ value: 'possible', points: 1 },
			{ value: 'definite', points: 0 },
		],
	},
} as const satisfies Inputs

export const fourTs = defineCalculator({
	id: 'four-ts',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 8 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'intermediate', from: 4, severity: 'high' },
		{ key: 'high', from: 6, severity: 'critical' },
	],
	sources: [
		{
			citation:
				"Lo GK, et al. Evaluation of pretest clinical score (4 T's) for the diagnosis of heparin-induced thrombocytopenia in two clinical settings. J Thromb Haemost. 2006;4(4):759-765.",
			doi: '10.1111/j.1538-7836.2006.01787.x',
		},
	],
	relatedIds: ['isth-dic', 'plasmic', 'wells-dvt'],
	text,
})
