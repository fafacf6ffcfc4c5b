import { defineCalculator } from '@/lib/calculation/calculator'
import { joinSymbols, listAnswers } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { requireValue } from '@/lib/calculation/require-value'
import { gcs } from '../../neurology/gcs/gcs'
import { text } from './pediatric-gcs.text'

const ABNORMAL_TOTALS_IN_MILD_BAND = [13, 14]

const notTestableOption = { value: 'not-testable', symbol: 'NT' } as const

const inputs = {
	eyeOpening: requireValue(gcs.inputs.eyeOpening),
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

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	if (Object.values(values).includes(notTestableOption.value)) return { reason: 'notTestable' }

	const score = sumPoints(inputs, values)
	return {
		...score,
		notation: joinSymbols(listAnswers(inputs, values)),
		alerts: ABNORMAL_TOTALS_IN_MILD_BAND.includes(score.value) ? ['notFullyResponsive'] : [],
	}
}

export const pediatricGcs = defineCalculator({
	id: 'pediatric-gcs',
	inputs,
	compute: computeScore,
	result: gcs.result,
	bands: gcs.bands,
	sources: [
		{
			citation:
				'James HE. Neurologic evaluation and support in the child with an acute brain insult. Pediatr Ann. 1986;15(1):16-22.',
		},
	],
	relatedIds: ['gcs', 'pecarn-head', 'four-score'],
	text,
})
