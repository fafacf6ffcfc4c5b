import * as quantities from '@/content/quantities'
import type { Band } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Row } from '@/lib/calculation/outcome'
import { isAtLeast, isAtMost } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import type { gapText } from './anion-gap-formulas.text'

/** Assumed normal values, in mmol/L. */
export const NORMAL_GAP = 12
export const NORMAL_BICARBONATE = 24
/** In g/L. */
const NORMAL_ALBUMIN = 40
/** Figge 1998, in mmol/L per g/L. */
const ALBUMIN_COEFFICIENT = 0.25

type GapLevel = 'low' | 'normal' | 'borderline' | 'high'

export type DeltaPattern = 'normalGap' | 'combined' | 'highGap' | 'withAlkalosis'

/** The two textbook reference ranges are 8 to 12 and 8 to 16 mmol/L. */
export const anionGapBands: (Band & { key: GapLevel })[] = [
	{ key: 'low', severity: 'neutral' },
	{ key: 'normal', from: 8, severity: 'low' },
	{ key: 'borderline', above: NORMAL_GAP, severity: 'moderate' },
	{ key: 'high', above: 16, severity: 'high' },
]

export const deltaRatioBands: (Band & { key: DeltaPattern })[] = [
	{ key: 'normalGap', severity: 'moderate' },
	{ key: 'combined', from: 0.4, severity: 'high' },
	{ key: 'highGap', from: 0.8, severity: 'high' },
	{ key: 'withAlkalosis', above: 2, severity: 'high' },
]

export const gapInputs = {
	sodium: { kind: 'number', quantity: quantities.sodium },
	chloride: { kind: 'number', quantity: quantities.chloride },
	bicarbonate: { kind: 'number', quantity: quantities.bicarbonate },
	albumin: { kind: 'number', quantity: quantities.albumin, isOptional: true },
} as const satisfies Inputs

export interface GapCalculation {
	readonly value: number
	readonly breakdown: Row<Pick<typeof gapText, 'terms'>>[]
}

/** Returns the gap in mmol/L, corrected for `albumin` if it is given. */
export function computeAnionGap({
	sodium,
	chloride,
	bicarbonate,
	albumin,
}: Values<typeof gapInputs>): GapCalculation {
	const quantity = quantities.anionGap
	const gap = sodium - chloride - bicarbonate
	const gapRow = {
		term: 'anionGap',
		formula: formatFormula`${sodium} − ${chloride} − ${bicarbonate}`,
		amount: gap,
		quantity,
	} as const
	if (albumin === undefined) return { value: gap, breakdown: [gapRow] }

	const correctedGap = gap + ALBUMIN_COEFFICIENT * (NORMAL_ALBUMIN - albumin)
	const formula = formatFormula`${gap} + ${ALBUMIN_COEFFICIENT} × (${NORMAL_ALBUMIN} − ${albumin} g/L)`
	return {
		value: correctedGap,
		breakdown: [gapRow, { term: 'correctedGap', formula, amount: correctedGap, quantity }],
	}
}

export function computeDeltaRatio(
	gap: number,
	bicarbonate: number,
): GapCalculation | { reason: 'gapNotRaised' | 'bicarbonateNotLowered' } {
	if (isAtMost(gap, NORMAL_GAP)) return { reason: 'gapNotRaised' }
	if (isAtLeast(bicarbonate, NORMAL_BICARBONATE)) return { reason: 'bicarbonateNotLowered' }

	const gapRise = gap - NORMAL_GAP
	const bicarbonateFall = NORMAL_BICARBONATE - bicarbonate
	return {
		value: gapRise / bicarbonateFall,
		breakdown: [
			{
				term: 'gapRise',
				formula: formatFormula`${gap} − ${NORMAL_GAP}`,
				amount: gapRise,
				quantity: quantities.anionGap,
			},
			{
				term: 'bicarbonateFall',
				formula: formatFormula`${NORMAL_BICARBONATE} − ${bicarbonate}`,
				amount: bicarbonateFall,
				quantity: quantities.bicarbonate,
			},
		],
	}
}
