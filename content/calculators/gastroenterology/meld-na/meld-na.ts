import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'
import { clampMeldOperands, meldBands, meldInputs, meldResult, roundMeldScore, SODIUM_LIMITS } from '../meld'
import { text } from './meld-na.text'

/** The OPTN coefficients, with the policy's final multiplication by 10 applied. */
const COEFFICIENTS = { bilirubin: 3.78, inr: 11.2, creatinine: 9.57, constant: 6.43 }
const SODIUM_COEFFICIENT = 1.32
const INTERACTION_COEFFICIENT = 0.033
const MAX_CREATININE_MG_DL = 4
const MAX_MELD_WITHOUT_SODIUM = 11

const inputs = { ...meldInputs, ageUnder12: { kind: 'boolean' } } as const satisfies Inputs

function computeMeldNa(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.ageUnder12) return { reason: 'child' }

	const { bilirubin, inr, creatinine, sodium } = clampMeldOperands(values, MAX_CREATININE_MG_DL)
	const summands = [
		{
			input: 'bilirubin',
			formula: formatFormula`${COEFFICIENTS.bilirubin} × ln(${bilirubin.value} mg/dL)`,
			amount: COEFFICIENTS.bilirubin * Math.log(bilirubin.value),
			note: bilirubin.note,
		},
		{
			input: 'inr',
			formula: formatFormula`${COEFFICIENTS.inr} × ln(${inr.value})`,
			amount: COEFFICIENTS.inr * Math.log(inr.value),
			note: inr.note,
		},
		{
			input: 'creatinine',
			formula: formatFormula`${COEFFICIENTS.creatinine} × ln(${creatinine.value} mg/dL)`,
			amount: COEFFICIENTS.creatinine * Math.log(creatinine.value),
			note: creatinine.note,
		},
		{ term: 'constant', amount: COEFFICIENTS.constant },
	] satisfies Row<typeof text>[]
	const meld = roundMeldScore(sumNumbers(summands.map(({ amount }) => amount)))
	const meldRows: Row<typeof text>[] = [
		...summands,
		{ term: 'initialMeld', amount: meld, decimals: 0, note: 'roundedAndCapped' },
	]
	if (meld <= MAX_MELD_WITHOUT_SODIUM) {
		return { value: meld, breakdown: [...meldRows, { input: 'sodium', amount: 0, note: 'sodiumOmitted' }] }
	}

	const sodiumDeficit = SODIUM_LIMITS.max - sodium.value
	const sodiumAdjustment = (SODIUM_COEFFICIENT - INTERACTION_COEFFICIENT * meld) * sodiumDeficit
	return {
		value: roundMeldScore(meld + sodiumAdjustment),
		breakdown: [
			...meldRows,
			{
				input: 'sodium',
				formula: formatFormula`(${SODIUM_COEFFICIENT} − ${INTERACTION_COEFFICIENT} × ${meld}) × (${SODIUM_LIMITS.max} − ${sodium.value})`,
				amount: sodiumAdjustment,
				note: sodium.note,
			},
		],
	}
}

export const meldNa = defineCalculator({
	id: 'meld-na',
	inputs,
	compute: computeMeldNa,
	result: meldResult,
	bands: meldBands,
	sources: [
		{
			citation:
				'Kim WR, et al. Hyponatremia and mortality among patients on the liver-transplant waiting list. N Engl J Med. 2008;359(10):1018-1026.',
			doi: '10.1056/NEJMoa0801209',
		},
		{
			citation:
				'Organ Procurement and Transplantation Network. Policy 9: Allocation of Livers and Liver-Intestines. OPTN; 2016.',
		},
		{
			citation:
				'Wiesner R, et al. Model for end-stage liver disease (MELD) and allocation of donor livers. Gastroenterology. 2003;124(1):91-96.',
			doi: '10.1053/gast.2003.50016',
		},
	],
	relatedIds: ['meld-3', 'child-pugh', 'maddrey'],
	text,
})
