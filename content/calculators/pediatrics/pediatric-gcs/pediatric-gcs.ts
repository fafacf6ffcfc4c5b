import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import {
	computeGcs,
	eyeOpeningInput,
	gcsBands,
	gcsResult,
	notTestableOption,
} from '../../neurology/gcs/gcs-scoring'
import { text } from './pediatric-gcs.text'

const inputs = {
	eyeOpening: eyeOpeningInput,
	verbalResponse: {
		kind: 'choice',
		options: [
			{ value: 'coos-or-babbles', symbol: 'V5', points: 5 },
			{ value: 'irritable-cry', symbol: 'V4', points: 4 },
			{ value: 'cries-to-pain', symbol: 'V3', points: 3 },
			{ value: 'moans-to-pain', symbol: 'V2', points: 2 },
			{ value: 'none', symbol: 'V1', points: 1 },
			notTestableOption,
		],
	},
	motorResponse: {
		kind: 'choice',
		options: [
			{ value: 'spontaneous', symbol: 'M6', points: 6 },
			{ value: 'withdraws-to-touch', symbol: 'M5', points: 5 },
			{ value: 'withdraws-to-pain', symbol: 'M4', points: 4 },
			{ value: 'abnormal-flexion', symbol: 'M3', points: 3 },
			{ value: 'extension', symbol: 'M2', points: 2 },
			{ value: 'none', symbol: 'M1', points: 1 },
			notTestableOption,
		],
	},
} as const satisfies Inputs

export const pediatricGcs = defineCalculator({
	id: 'pediatric-gcs',
	inputs,
	compute: (values) => computeGcs(inputs, values),
	result: gcsResult,
	bands: gcsBands,
	sources: [
		{
			citation:
				'James HE. Neurologic evaluation and support in the child with an acute brain insult. Pediatr Ann. 1986;15(1):16-22.',
		},
	],
	relatedIds: ['gcs', 'pecarn-head', 'four-score'],
	text,
})
