import type { Band, PointsResult } from '@/lib/calculation/calculator'
import { joinSymbols, listAnswers } from '@/lib/calculation/classes'
import type { ChoiceInput, InputValues } from '@/lib/calculation/input'
import type { InputRow } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'

type GcsInputs = Readonly<Record<'eyeOpening' | 'verbalResponse' | 'motorResponse', ChoiceInput>>

type GcsOutcome =
	{ value: number; breakdown: InputRow<keyof GcsInputs>[]; notation: string } | { reason: 'notTestable' }

export const notTestableOption = { value: 'not-testable', symbol: 'NT' } as const

export const eyeOpeningInput = {
	kind: 'choice',
	options: [
		{ value: 'spontaneous', symbol: 'E4', points: 4 },
		{ value: 'to-speech', symbol: 'E3', points: 3 },
		{ value: 'to-pain', symbol: 'E2', points: 2 },
		{ value: 'none', symbol: 'E1', points: 1 },
		notTestableOption,
	],
} as const satisfies ChoiceInput

export const gcsResult: PointsResult = { kind: 'points', min: 3, max: 15 }

export const gcsBands = [
	{ key: 'severe', severity: 'critical' },
	{ key: 'moderate', from: 9, severity: 'high' },
	{ key: 'mild', from: 13, severity: 'moderate' },
	{ key: 'normal', from: 15, severity: 'low' },
] as const satisfies Band[]

/** Scores the adult or the pediatric scale, whose `inputs` differ in the verbal and motor options. */
export function computeGcs(inputs: GcsInputs, values: InputValues): GcsOutcome {
	if (Object.values(values).includes(notTestableOption.value)) return { reason: 'notTestable' }
	return { ...sumPoints(inputs, values), notation: joinSymbols(listAnswers(inputs, values)) }
}
