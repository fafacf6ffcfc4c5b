import type { StepFinding, StepOutcome } from '@/lib/calculation/outcome'
import { isAbove, isAtLeast, isAtMost, isBelow, isWithin } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { NORMAL_BICARBONATE } from '../../renal/anion-gap-formulas'
import { convertToMmHg } from '../oxygenation-formulas'
import type { text } from './blood-gas.text'

const NORMAL_PH = 7.4
export const NORMAL_PACO2 = 40
export const REFERENCE_RANGES = {
	ph: { min: 7.35, max: 7.45 },
	// 6.0 kPa is 45.004 mmHg, so the printed upper limit is normal in either unit.
	paco2: { min: 35, max: convertToMmHg(6) },
	bicarbonate: { min: 22, max: 26 },
}

/** Henderson-Hasselbalch constants. The solubility is in mmol/L per mmHg. */
const PK = 6.1
const CO2_SOLUBILITY = 0.03
/** Differences between the measured and the calculated pH. These limits are the app's own. */
const PH_DIFFERENCE = { warning: 0.05, max: 0.1 }

/** `paco2` is in mmHg and `bicarbonate` in mmol/L. */
export interface Sample {
	readonly ph: number
	readonly paco2: number
	readonly bicarbonate: number
}

export interface Interval {
	readonly min: number
	readonly max: number
}

export type Level = 'low' | 'normal' | 'high'

export type SimpleDisorder =
	'metabolicAcidosis' | 'metabolicAlkalosis' | 'respiratoryAcidosis' | 'respiratoryAlkalosis'

export type Finding = StepFinding<typeof text>

export function findLevel(value: number, { min, max }: Interval): Level {
	if (isBelow(value, min)) return 'low'
	return isAbove(value, max) ? 'high' : 'normal'
}

/** Reports whether an abnormal pH lacks a shift of PaCO₂ or bicarbonate in its direction. */
function isPhUnexplained({ ph, paco2, bicarbonate }: Sample): boolean {
	const relativePaco2 = paco2 / NORMAL_PACO2
	const relativeBicarbonate = bicarbonate / NORMAL_BICARBONATE
	const phLevel = findLevel(ph, REFERENCE_RANGES.ph)
	if (phLevel === 'low') return isAtMost(relativePaco2, relativeBicarbonate)
	return phLevel === 'high' && isAtLeast(relativePaco2, relativeBicarbonate)
}

export function checkConsistency(sample: Sample): StepOutcome<typeof text> {
	const { ph, paco2, bicarbonate } = sample
	const calculatedPh = PK + Math.log10(bicarbonate / (CO2_SOLUBILITY * paco2))
	const difference = Math.abs(ph - calculatedPh)
	if (isAbove(difference, PH_DIFFERENCE.max) || isPhUnexplained(sample)) return { reason: 'inconsistent' }

	const formula = formatFormula`${PK} + log₁₀(${bicarbonate} ÷ (${CO2_SOLUBILITY} × ${paco2} mmHg))`
	const rows: Finding['rows'] = [{ term: 'calculatedPh', formula, amount: calculatedPh }]
	return isAbove(difference, PH_DIFFERENCE.warning)
		? { finding: 'nearlyConsistent', severity: 'moderate', rows }
		: { finding: 'consistent', severity: 'neutral', rows }
}

/**
 * Returns the disorder of the abnormal value that moves pH to its side of `NORMAL_PH`. If both or
 * neither do, the larger relative change decides, and a tie is metabolic.
 */
export function findPrimaryDisorder({ ph, paco2, bicarbonate }: Sample): SimpleDisorder | undefined {
	const isPaco2Normal = isWithin(paco2, REFERENCE_RANGES.paco2)
	const isBicarbonateNormal = isWithin(bicarbonate, REFERENCE_RANGES.bicarbonate)
	if (isWithin(ph, REFERENCE_RANGES.ph) && isPaco2Normal && isBicarbonateNormal) return undefined

	// The change in pH that each value causes alone.
	const metabolicShift = Math.log10(bicarbonate / NORMAL_BICARBONATE)
	const respiratoryShift = Math.log10(NORMAL_PACO2 / paco2)
	const metabolicDisorder = metabolicShift < 0 ? 'metabolicAcidosis' : 'metabolicAlkalosis'
	const respiratoryDisorder = respiratoryShift < 0 ? 'respiratoryAcidosis' : 'respiratoryAlkalosis'

	const phDirection = Math.sign(ph - NORMAL_PH)
	const isMetabolic = !isBicarbonateNormal && Math.sign(metabolicShift) === phDirection
	const isRespiratory = !isPaco2Normal && Math.sign(respiratoryShift) === phDirection
	if (isMetabolic !== isRespiratory) return isMetabolic ? metabolicDisorder : respiratoryDisorder
	return isAbove(Math.abs(respiratoryShift), Math.abs(metabolicShift))
		? respiratoryDisorder
		: metabolicDisorder
}

export function assessPattern(sample: Sample): Finding {
	const primary = findPrimaryDisorder(sample)
	const rows = (['ph', 'paco2', 'bicarbonate'] as const).map((input) => ({
		input,
		note: findLevel(sample[input], REFERENCE_RANGES[input]),
	}))
	return primary
		? { finding: primary, severity: 'moderate', rows }
		: { finding: 'noPattern', severity: 'low', rows }
}
