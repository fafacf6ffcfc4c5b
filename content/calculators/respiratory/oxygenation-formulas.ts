import * as quantities from '@/content/quantities'
import type { Band } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Row } from '@/lib/calculation/outcome'
import { isAbove, isAtMost, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi, convertToSi } from '@/lib/units/convert'
import { defineQuantity } from '@/lib/units/quantity'
import { ADULT_AGE } from '../common-inputs'
import { oxygenationText } from './oxygenation-formulas.text'

/** In mmHg. */
const SEA_LEVEL_PRESSURE = 760
const WATER_VAPOR_PRESSURE = 47
const MAX_IMPAIRED_PF_RATIO = 300

const RESPIRATORY_QUOTIENT = 0.8
/** In percent. */
const ROOM_AIR_FIO2 = 21
/** The bedside convention for the gradient in mmHg on room air. */
const EXPECTED_GRADIENT = { ageDivisor: 4, intercept: 4 }

const atmosphericPressure = defineQuantity({
	id: 'atmosphericPressure',
	name: oxygenationText.inputs.atmosphericPressure.label,
	units: [...quantities.gasPressure.units, { id: 'hPa', factor: 0.1, decimals: 0 }],
	usUnit: 'mmHg',
	min: 30,
	max: 110,
})

export const gasInputs = {
	pao2: { kind: 'number', quantity: quantities.gasPressure, min: 1, max: 95 },
	// `max` is 255 mmHg, so that a normal value in mmHg is refused when it is typed as kPa.
	paco2: { kind: 'number', quantity: quantities.gasPressure, max: 34 },
	fio2: { kind: 'number', quantity: quantities.inspiredOxygen },
	atmosphericPressure: { kind: 'number', quantity: atmosphericPressure, isOptional: true },
} as const satisfies Inputs

/** The oxygenation ranges of the Berlin definition, in mmHg. */
export const pfRatioBands: (Band & { key: 'severe' | 'moderate' | 'mild' | 'aboveThreshold' })[] = [
	{ key: 'severe', severity: 'critical' },
	{ key: 'moderate', above: 100, severity: 'critical' },
	{ key: 'mild', above: 200, severity: 'high' },
	{ key: 'aboveThreshold', above: MAX_IMPAIRED_PF_RATIO, severity: 'low' },
]

interface PressureCalculation {
	/** In kPa. */
	readonly value: number
	readonly breakdown: Row<Pick<typeof oxygenationText, 'terms'>>[]
}

export function convertToMmHg(pressureKpa: number): number {
	return convertFromSi(pressureKpa, quantities.gasPressure, 'mmHg')
}

export function convertToKpa(pressureMmHg: number): number {
	return convertToSi(pressureMmHg, quantities.gasPressure, 'mmHg')
}

export function computePfRatio({ pao2, fio2 }: { pao2: number; fio2: number }): PressureCalculation {
	const oxygenFraction = convertFromSi(fio2, quantities.inspiredOxygen, 'fraction')
	const value = pao2 / oxygenFraction
	const formula = formatFormula`${convertToMmHg(pao2)} mmHg ÷ ${oxygenFraction}`
	return { value, breakdown: [{ term: 'pfRatio', formula, amount: value, quantity: quantities.gasPressure }] }
}

/** Includes every PaO₂ below 60 mmHg, since FiO₂ is at least 21%. */
export function isOxygenationImpaired(values: { pao2: number; fio2: number }): boolean {
	return isAtMost(convertToMmHg(computePfRatio(values).value), MAX_IMPAIRED_PF_RATIO)
}

export function computeAaGradient(
	values: Values<typeof gasInputs>,
): PressureCalculation | { reason: 'impossibleOxygen' } {
	const pao2 = convertToMmHg(values.pao2)
	const paco2 = convertToMmHg(values.paco2)
	const oxygenFraction = convertFromSi(values.fio2, quantities.inspiredOxygen, 'fraction')
	const pressure =
		values.atmosphericPressure === undefined ? SEA_LEVEL_PRESSURE : convertToMmHg(values.atmosphericPressure)

	const inspiredOxygen = oxygenFraction * (pressure - WATER_VAPOR_PRESSURE)
	const alveolarOxygen = inspiredOxygen - paco2 / RESPIRATORY_QUOTIENT
	if (isAbove(pao2, inspiredOxygen) || isAtMost(alveolarOxygen, 0)) return { reason: 'impossibleOxygen' }

	const value = convertToKpa(alveolarOxygen - pao2)
	const quantity = quantities.gasPressure
	return {
		value,
		breakdown: [
			{
				term: 'alveolarOxygen',
				formula: formatFormula`${oxygenFraction} × (${pressure} − ${WATER_VAPOR_PRESSURE}) mmHg − ${paco2} mmHg ÷ ${RESPIRATORY_QUOTIENT}`,
				amount: convertToKpa(alveolarOxygen),
				quantity,
			},
			{
				term: 'aaGradient',
				formula: formatFormula`${alveolarOxygen} mmHg − ${pao2} mmHg`,
				amount: value,
				quantity,
			},
		],
	}
}

/** Returns `undefined` for a child or on supplemental oxygen, where the convention does not hold. */
export function computeExpectedGradient(age: number, fio2: number): PressureCalculation | undefined {
	if (isBelow(age, ADULT_AGE) || isAbove(fio2, ROOM_AIR_FIO2)) return undefined

	const { ageDivisor, intercept } = EXPECTED_GRADIENT
	const value = convertToKpa(age / ageDivisor + intercept)
	const formula = formatFormula`(${age} ÷ ${ageDivisor} + ${intercept}) mmHg`
	return {
		value,
		breakdown: [{ term: 'expectedGradient', formula, amount: value, quantity: quantities.gasPressure }],
	}
}
