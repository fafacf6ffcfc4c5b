import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { computeGcs, eyeOpeningInput, gcsBands, gcsResult, notTestableOption } from './gcs-scoring'
import { text } from './gcs.text'

const inputs = {
	eyeOpening: eyeOpeningInput,
	verbalResponse: {
		kind: 'choice',
		options: [
			{ value: 'oriented', symbol: 'V5', points: 5 },
			{ value: 'confused', symbol: 'V4', points: 4 },
			{ value: 'inappropriate-words', symbol: 'V3', points: 3 },
			{ value: 'incomprehensible-sounds', symbol: 'V2', points: 2 },
			{ value: 'none', symbol: 'V1', points: 1 },
			notTestableOption,
		],
	},
	motorResponse: {
		kind: 'choice',
		options: [
			{ value: 'obeys-commands', symbol: 'M6', points: 6 },
			{ value: 'localizes-pain', symbol: 'M5', points: 5 },
			{ value: 'withdraws-to-pain', symbol: 'M4', points: 4 },
			{ value: 'abnormal-flexion', symbol: 'M3', points: 3 },
			{ value: 'extension', symbol: 'M2', points: 2 },
			{ value: 'none', symbol: 'M1', points: 1 },
			notTestableOption,
		],
	},
} as const satisfies Inputs

export const gcs = defineCalculator({
	id: 'gcs',
	inputs,
	compute: (values) => computeGcs(inputs, values),
	result: gcsResult,
	bands: gcsBands,
	sources: [
		{
			citation:
				'Teasdale G, Jennett B. Assessment of coma and impaired consciousness. A practical scale. Lancet. 1974;2(7872):81-84.',
			doi: '10.1016/S0140-6736(74)91639-0',
		},
	],
	relatedIds: ['pediatric-gcs', 'four-score', 'canadian-ct-head', 'revised-trauma-score'],
	text,
})
