import { defineCalculator } from '@/lib/calculation/calculator'
import { joinSymbols, listAnswers } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './gcs.text'

const MIN_MILD_TOTAL = 13
const MAX_TOTAL = 15

const notTestableOption = { value: 'not-testable', symbol: 'NT' } as const

const inputs = {
	eyeOpening: {
		kind: 'choice',
		options: [
			{ value: 'spontaneous', symbol: 'E4', points: 4 },
			{ value: 'to-speech', symbol: 'E3', points: 3 },
			{ value: 'to-pain', symbol: 'E2', points: 2 },
			{ value: 'none', symbol: 'E1', points: 1 },
			notTestableOption,
		],
	},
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

function computeGcs(values: Values<typeof inputs>): Outcome<typeof text> {
	if (Object.values(values).includes(notTestableOption.value)) return { reason: 'notTestable' }

	const { value, breakdown } = sumPoints(inputs, values)
	const isMildlyImpaired = value >= MIN_MILD_TOTAL && value < MAX_TOTAL
	return {
		value,
		breakdown,
		notation: joinSymbols(listAnswers(inputs, values)),
		alerts: isMildlyImpaired ? ['notFullyResponsive'] : [],
	}
}

export const gcs = defineCalculator({
	id: 'gcs',
	inputs,
	compute: computeGcs,
	result: { kind: 'points', min: 3, max: MAX_TOTAL },
	bands: [
		{ key: 'severe', severity: 'critical' },
		{ key: 'moderate', from: 9, severity: 'high' },
		{ key: 'mild', from: MIN_MILD_TOTAL, severity: 'low' },
	],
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
