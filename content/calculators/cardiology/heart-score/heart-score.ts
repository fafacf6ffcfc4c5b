import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './heart-score.text'

const inputs = {
	history: {
		kind: 'choice',
		options: [
			{ value: 'slightly-suspicious', points: 0 },
			{ value: 'moderately-suspicious', points: 1 },
			{ value: 'highly-suspicious', points: 2 },
		],
	},
	ecg: {
		kind: 'choice',
		options: [
			{ value: 'normal', points: 0 },
			{ value: 'nonspecific-repolarization', points: 1 },
			{ value: 'significant-st-deviation', points: 2 },
		],
	},
	ageGroup: {
		kind: 'choice',
		options: [
			{ value: 'under-45', points: 0 },
			{ value: '45-64', points: 1 },
			{ value: '65-or-over', points: 2 },
		],
	},
	riskFactors: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'one-or-two', points: 1 },
			{ value: 'three-or-more-or-atherosclerosis', points: 2 },
		],
	},
	troponin: {
		kind: 'choice',
		options: [
			{ value: 'normal', points: 0 },
			{ value: '1-3-times-limit', points: 1 },
			{ value: 'over-3-times-limit', points: 2 },
		],
	},
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const hasAbnormalTest = values.troponin !== 'normal' || values.ecg === 'significant-st-deviation'
	return { ...sumPoints(inputs, values), alerts: hasAbnormalTest ? ['abnormalTest'] : [] }
}

export const heartScore = defineCalculator({
	id: 'heart-score',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 10 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'moderate', from: 4, severity: 'moderate' },
		{ key: 'high', from: 7, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Six AJ, et al. Chest pain in the emergency room: value of the HEART score. Neth Heart J. 2008;16(6):191-196.',
			doi: '10.1007/BF03086144',
		},
		{
			citation:
				'Backus BE, et al. A prospective validation of the HEART score for chest pain patients at the emergency department. Int J Cardiol. 2013;168(3):2153-2158.',
			doi: '10.1016/j.ijcard.2013.01.255',
		},
	],
	relatedIds: ['timi-nstemi', 'grace', 'sgarbossa', 'wells-pe'],
	text,
})
