import { defineCalculator } from '@/lib/calculation/calculator'
import { joinSymbols, listAnswers } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './four-score.text'

const inputs = {
	eyeResponse: {
		kind: 'choice',
		options: [
			{ value: 'tracking-or-blinking', symbol: 'E4', points: 4 },
			{ value: 'open-not-tracking', symbol: 'E3', points: 3 },
			{ value: 'open-to-loud-voice', symbol: 'E2', points: 2 },
			{ value: 'open-to-pain', symbol: 'E1', points: 1 },
			{ value: 'closed-with-pain', symbol: 'E0', points: 0 },
		],
	},
	motorResponse: {
		kind: 'choice',
		options: [
			{ value: 'hand-sign-to-command', symbol: 'M4', points: 4 },
			{ value: 'localizing', symbol: 'M3', points: 3 },
			{ value: 'flexion', symbol: 'M2', points: 2 },
			{ value: 'extension', symbol: 'M1', points: 1 },
			{ value: 'none-or-myoclonus', symbol: 'M0', points: 0 },
		],
	},
	brainstemReflexes: {
		kind: 'choice',
		options: [
			{ value: 'pupil-and-corneal-present', symbol: 'B4', points: 4 },
			{ value: 'one-pupil-wide-and-fixed', symbol: 'B3', points: 3 },
			{ value: 'pupil-or-corneal-absent', symbol: 'B2', points: 2 },
			{ value: 'pupil-and-corneal-absent', symbol: 'B1', points: 1 },
			{ value: 'pupil-corneal-and-cough-absent', symbol: 'B0', points: 0 },
		],
	},
	respiration: {
		kind: 'choice',
		options: [
			{ value: 'regular', symbol: 'R4', points: 4 },
			{ value: 'cheyne-stokes', symbol: 'R3', points: 3 },
			{ value: 'irregular', symbol: 'R2', points: 2 },
			{ value: 'above-ventilator-rate', symbol: 'R1', points: 1 },
			{ value: 'at-ventilator-rate-or-apnea', symbol: 'R0', points: 0 },
		],
	},
} as const satisfies Inputs

function computeFourScore(values: Values<typeof inputs>): Outcome<typeof text> {
	return {
		...sumPoints(inputs, values),
		notation: joinSymbols(listAnswers(inputs, values)),
		alerts: values.brainstemReflexes === 'pupil-and-corneal-present' ? [] : ['brainstemSign'],
	}
}

export const fourScore = defineCalculator({
	id: 'four-score',
	inputs,
	compute: computeFourScore,
	result: { kind: 'points', min: 0, max: 16 },
	bands: [{ key: 'total', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Wijdicks EF, et al. Validation of a new coma scale: the FOUR score. Ann Neurol. 2005;58(4):585-593.',
			doi: '10.1002/ana.20611',
		},
	],
	relatedIds: ['gcs', 'rass', 'ich-score'],
	text,
})
