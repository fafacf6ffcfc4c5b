import * as quantities from '@/content/quantities'
import type { Band, NumberResult } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import { clampNumber, roundNumber } from '@/lib/numbers/arithmetic'
import { isWithin } from '@/lib/numbers/compare'
import { convertFromSi } from '@/lib/units/convert'
import { defineQuantity } from '@/lib/units/quantity'

export const SODIUM_LIMITS = { min: 125, max: 137 }
/** A lower limit of 1 keeps each logarithm from being negative. */
const LOGARITHM_LIMITS = { min: 1, max: Infinity }

const meldScore = defineQuantity({
	id: 'meldScore',
	name: { en: 'MELD score', de: 'MELD-Score', ar: 'مقياس MELD' },
	units: [{ id: '1', label: '', factor: 1, decimals: 0 }],
	min: 6,
	max: 40,
})

export const meldInputs = {
	bilirubin: { kind: 'number', quantity: quantities.bilirubin },
	inr: { kind: 'number', quantity: quantities.ratio, min: 0.5, max: 20 },
	creatinine: { kind: 'number', quantity: quantities.creatinine },
	dialysis: { kind: 'boolean' },
	sodium: { kind: 'number', quantity: quantities.sodium },
} as const satisfies Inputs

export const meldResult: NumberResult = { kind: 'number', quantity: meldScore, isRoundedBeforeBanding: true }

export const meldBands = [
	{ key: 'low', severity: 'low' },
	{ key: 'moderate', from: 10, severity: 'moderate' },
	{ key: 'high', from: 20, severity: 'high' },
	{ key: 'veryHigh', from: 30, severity: 'critical' },
	{ key: 'highest', from: meldScore.max, severity: 'critical' },
] as const satisfies Band[]

/** A laboratory value as the formula uses it. `note` is set where it differs from the entered value. */
interface Operand {
	readonly value: number
	readonly note?: 'clamped' | 'setByDialysis'
}

export function clampOperand(value: number, limits: { min: number; max: number }): Operand {
	return {
		value: clampNumber(value, limits.min, limits.max),
		note: isWithin(value, limits) ? undefined : 'clamped',
	}
}

/** Applies the OPTN limits. Bilirubin and creatinine are returned in mg/dL. */
export function clampMeldOperands(
	{ bilirubin, inr, creatinine, dialysis, sodium }: Values<typeof meldInputs>,
	maxCreatinineMgDl: number,
): Record<'bilirubin' | 'inr' | 'creatinine' | 'sodium', Operand> {
	const bilirubinMgDl = convertFromSi(bilirubin, quantities.bilirubin, 'mg/dL')
	const creatinineMgDl = convertFromSi(creatinine, quantities.creatinine, 'mg/dL')
	return {
		bilirubin: clampOperand(bilirubinMgDl, LOGARITHM_LIMITS),
		inr: clampOperand(inr, LOGARITHM_LIMITS),
		creatinine: dialysis
			? { value: maxCreatinineMgDl, note: 'setByDialysis' }
			: clampOperand(creatinineMgDl, { ...LOGARITHM_LIMITS, max: maxCreatinineMgDl }),
		sodium: clampOperand(sodium, SODIUM_LIMITS),
	}
}

export function roundMeldScore(score: number): number {
	return clampNumber(roundNumber(score), meldScore.min, meldScore.max)
}
