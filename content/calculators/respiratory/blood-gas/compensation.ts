import * as quantities from '@/content/quantities'
import { isAbove, isBelow, isWithin } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { NORMAL_BICARBONATE } from '../../renal/anion-gap-formulas'
import { convertToKpa } from '../oxygenation-formulas'
import {
	findLevel,
	findPrimaryDisorder,
	NORMAL_PACO2,
	type Finding,
	type Interval,
	type Sample,
	type SimpleDisorder,
} from './acid-base'

/** Expected PaCO₂ in mmHg: Albert 1967 (the Winters formula) and Berend 2014. */
const METABOLIC_ACIDOSIS = { slope: 1.5, intercept: 8 }
const METABOLIC_ALKALOSIS_SLOPE = 0.7
const PACO2_TOLERANCE = 2

/** Berend 2014, bicarbonate in mmol/L per mmHg of PaCO₂. The chronic slope is 0.4 to 0.5 in both directions. */
const ACUTE_SLOPES = { respiratoryAcidosis: 0.1, respiratoryAlkalosis: 0.2 }
const CHRONIC_SLOPE = 0.45
const CHRONIC_SLOPE_TOLERANCE = 0.05
/** Half the width of the reference range, since the baseline bicarbonate is unknown. */
const BICARBONATE_TOLERANCE = 2

export interface Compensation extends Finding {
	readonly additionalDisorder?: SimpleDisorder
	/** From the acute to the chronic response. Only for a respiratory disorder. */
	readonly expectedBicarbonate?: Interval
}

type Verdict = Omit<Compensation, 'rows'>

const ADDITIONAL_FINDINGS = {
	metabolicAcidosis: 'additionalMetabolicAcidosis',
	metabolicAlkalosis: 'additionalMetabolicAlkalosis',
	respiratoryAcidosis: 'additionalRespiratoryAcidosis',
	respiratoryAlkalosis: 'additionalRespiratoryAlkalosis',
} as const

function reportAdditionalDisorder(additionalDisorder: SimpleDisorder): Verdict {
	return { finding: ADDITIONAL_FINDINGS[additionalDisorder], severity: 'high', additionalDisorder }
}

function comparePaco2(paco2: number, expected: number, expression: string): Compensation {
	const formula = expression + formatFormula` ± ${PACO2_TOLERANCE} mmHg`
	const rows: Finding['rows'] = [
		{
			term: 'expectedPaco2',
			formula,
			amount: convertToKpa(expected),
			quantity: quantities.gasPressure,
			decimals: 1,
		},
	]
	if (isAbove(paco2, expected + PACO2_TOLERANCE)) {
		return { ...reportAdditionalDisorder('respiratoryAcidosis'), rows }
	}
	if (isBelow(paco2, expected - PACO2_TOLERANCE)) {
		return { ...reportAdditionalDisorder('respiratoryAlkalosis'), rows }
	}
	return { finding: 'expectedCompensation', severity: 'neutral', rows }
}

function assessMetabolicAcidosis({ paco2, bicarbonate }: Sample): Compensation {
	const { slope, intercept } = METABOLIC_ACIDOSIS
	return comparePaco2(
		paco2,
		slope * bicarbonate + intercept,
		formatFormula`${slope} × ${bicarbonate} + ${intercept}`,
	)
}

function assessMetabolicAlkalosis({ paco2, bicarbonate }: Sample): Compensation {
	return comparePaco2(
		paco2,
		METABOLIC_ALKALOSIS_SLOPE * (bicarbonate - NORMAL_BICARBONATE) + NORMAL_PACO2,
		formatFormula`${METABOLIC_ALKALOSIS_SLOPE} × (${bicarbonate} − ${NORMAL_BICARBONATE}) + ${NORMAL_PACO2}`,
	)
}

function predictBicarbonate(
	paco2: number,
	slope: number,
	tolerance: number,
): Interval & { amount: number; formula: string } {
	const amount = NORMAL_BICARBONATE + slope * (paco2 - NORMAL_PACO2)
	const formula = formatFormula`${NORMAL_BICARBONATE} + ${slope} × (${paco2} mmHg − ${NORMAL_PACO2}) ± ${tolerance}`
	return { amount, formula, min: amount - tolerance, max: amount + tolerance }
}

function assessRespiratoryDisorder({ paco2, bicarbonate }: Sample, acuteSlope: number): Compensation {
	const chronicTolerance = Math.max(BICARBONATE_TOLERANCE, CHRONIC_SLOPE_TOLERANCE * (paco2 - NORMAL_PACO2))
	const acute = predictBicarbonate(paco2, acuteSlope, BICARBONATE_TOLERANCE)
	const chronic = predictBicarbonate(paco2, CHRONIC_SLOPE, chronicTolerance)
	const expectedBicarbonate = { min: Math.min(acute.min, chronic.min), max: Math.max(acute.max, chronic.max) }

	function findVerdict(): Verdict {
		const level = findLevel(bicarbonate, expectedBicarbonate)
		if (level === 'low') return reportAdditionalDisorder('metabolicAcidosis')
		if (level === 'high') return reportAdditionalDisorder('metabolicAlkalosis')

		const fitsChronic = isWithin(bicarbonate, chronic)
		if (isWithin(bicarbonate, acute)) {
			return { finding: fitsChronic ? 'acuteOrChronic' : 'acute', severity: 'neutral' }
		}
		return { finding: fitsChronic ? 'chronic' : 'betweenAcuteAndChronic', severity: 'neutral' }
	}

	const quantity = quantities.bicarbonate
	return {
		...findVerdict(),
		expectedBicarbonate,
		rows: [
			{ term: 'acuteBicarbonate', formula: acute.formula, amount: acute.amount, quantity },
			{ term: 'chronicBicarbonate', formula: chronic.formula, amount: chronic.amount, quantity },
		],
	}
}

export function assessCompensation(sample: Sample): Compensation {
	const primary = findPrimaryDisorder(sample)
	if (!primary) return { finding: 'nothingToCompensate', severity: 'neutral', rows: [] }
	if (primary === 'metabolicAcidosis') return assessMetabolicAcidosis(sample)
	if (primary === 'metabolicAlkalosis') return assessMetabolicAlkalosis(sample)
	return assessRespiratoryDisorder(sample, ACUTE_SLOPES[primary])
}

/** Returns the disorders that pH, PaCO₂ and bicarbonate show, the primary one first. */
export function listSimpleDisorders(sample: Sample): SimpleDisorder[] {
	return [findPrimaryDisorder(sample), assessCompensation(sample).additionalDisorder].filter(
		(disorder) => disorder !== undefined,
	)
}
