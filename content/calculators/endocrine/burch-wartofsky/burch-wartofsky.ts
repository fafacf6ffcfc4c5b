import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './burch-wartofsky.text'

const inputs = {
	// The option values are in °F, the unit of the publication.
	temperatureRange: {
		kind: 'choice',
		section: 'systemic',
		options: [
			{ value: 'under-99', points: 0 },
			{ value: '99-99.9', points: 5 },
			{ value: '100-100.9', points: 10 },
			{ value: '101-101.9', points: 15 },
			{ value: '102-102.9', points: 20 },
			{ value: '103-103.9', points: 25 },
			{ value: '104-or-over', points: 30 },
		],
	},
	centralNervousSystemEffects: {
		kind: 'choice',
		section: 'systemic',
		options: [
			{ value: 'absent', points: 0 },
			{ value: 'mild', points: 10 },
			{ value: 'moderate', points: 20 },
			{ value: 'severe', points: 30 },
		],
	},
	gastrointestinalHepaticDysfunction: {
		kind: 'choice',
		section: 'systemic',
		options: [
			{ value: 'absent', points: 0 },
			{ value: 'moderate', points: 10 },
			{ value: 'severe', points: 20 },
		],
	},
	heartRateRange: {
		kind: 'choice',
		section: 'cardiovascular',
		options: [
			{ value: 'under-90', points: 0 },
			{ value: '90-109', points: 5 },
			{ value: '110-119', points: 10 },
			{ value: '120-129', points: 15 },
			{ value: '130-139', points: 20 },
			{ value: '140-or-over', points: 25 },
		],
	},
	heartFailureSeverity: {
		kind: 'choice',
		section: 'cardiovascular',
		options: [
			{ value: 'absent', points: 0 },
			{ value: 'mild', points: 5 },
			{ value: 'moderate', points: 10 },
			{ value: 'severe', points: 15 },
		],
	},
	atrialFibrillation: { kind: 'boolean', section: 'cardiovascular', points: 10 },
	precipitatingEvent: { kind: 'boolean', section: 'history', points: 10 },
} as const satisfies Inputs

export const burchWartofsky = defineCalculator({
	id: 'burch-wartofsky',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 140, step: 5 },
	bands: [
		{ key: 'unlikely', severity: 'low' },
		{ key: 'impending', from: 25, severity: 'high' },
		{ key: 'highlySuggestive', from: 45, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Burch HB, Wartofsky L. Life-threatening thyrotoxicosis. Thyroid storm. Endocrinol Metab Clin North Am. 1993;22(2):263-277.',
		},
	],
	relatedIds: ['news2', 'qsofa', 'gcs'],
	text,
})
