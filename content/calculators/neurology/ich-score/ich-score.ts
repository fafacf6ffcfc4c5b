import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './ich-score.text'

const inputs = {
	gcsRange: {
		kind: 'choice',
		options: [
			{ value: '3-4', points: 2 },
			{ value: '5-12', points: 1 },
			{ value: '13-15', points: 0 },
		],
	},
	volume30MlOrOver: { kind: 'boolean', points: 1 },
	intraventricularHemorrhage: { kind: 'boolean', points: 1 },
	infratentorialOrigin: { kind: 'boolean', points: 1 },
	age80OrOver: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const ichScore = defineCalculator({
	id: 'ich-score',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 6 },
	bands: [
		{ key: 'score-0', severity: 'moderate' },
		{ key: 'score-1', from: 1, severity: 'moderate' },
		{ key: 'score-2', from: 2, severity: 'high' },
		{ key: 'score-3', from: 3, severity: 'critical' },
		{ key: 'score-4', from: 4, severity: 'critical' },
		{ key: 'score-5', from: 5, severity: 'critical' },
		{ key: 'score-6', from: 6, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Hemphill JC 3rd, et al. The ICH score: a simple, reliable grading scale for intracerebral hemorrhage. Stroke. 2001;32(4):891-897.',
			doi: '10.1161/01.STR.32.4.891',
		},
	],
	relatedIds: ['gcs', 'nihss', 'modified-rankin', 'hunt-hess'],
	text,
})
