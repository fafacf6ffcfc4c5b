import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { sexInput } from '../../common-inputs'
import {
	clampMeldOperands,
	clampOperand,
	meldBands,
	meldInputs,
	meldResult,
	roundMeldScore,
	SODIUM_LIMITS,
} from '../meld'
import { text } from './meld-3.text'

const COEFFICIENTS = {
	sex: { female: 1.33, male: 0 },
	bilirubin: 4.56,
	sodium: 0.82,
	sodiumBilirubin: -0.24,
	inr: 9.09,
	creatinine: 11.14,
	albumin: 1.85,
	albuminCreatinine: -1.83,
	constant: 6,
}
const MAX_CREATININE_MG_DL = 3
const ALBUMIN_LIMITS_G_DL = { min: 1.5, max: 3.5 }

const inputs = {
	sex: sexInput,
	...meldInputs,
	albumin: { kind: 'number', quantity: quantities.albumin },
	ageUnder18: { kind: 'boolean' },
} as const satisfies Inputs

function computeMeld3(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.ageUnder18) return { reason: 'child' }

	const { bilirubin, inr, creatinine, sodium } = clampMeldOperands(values, MAX_CREATININE_MG_DL)
	const albumin = clampOperand(convertFromSi(values.albumin, quantities.albumin, 'g/dL'), ALBUMIN_LIMITS_G_DL)
	const sodiumDeficit = SODIUM_LIMITS.max - sodium.value
	const albuminDeficit = ALBUMIN_LIMITS_G_DL.max - albumin.value

	const summands = [
		{ input: 'sex', amount: COEFFICIENTS.sex[values.sex] },
		{
			input: 'bilirubin',
			formula: formatFormula`${COEFFICIENTS.bilirubin} × ln(${bilirubin.value} mg/dL)`,
			amount: COEFFICIENTS.bilirubin * Math.log(bilirubin.value),
			note: bilirubin.note,
		},
		{
			input: 'sodium',
			formula: formatFormula`${COEFFICIENTS.sodium} × (${SODIUM_LIMITS.max} − ${sodium.value})`,
			amount: COEFFICIENTS.sodium * sodiumDeficit,
			note: sodium.note,
		},
		{
			term: 'sodiumBilirubin',
			formula: formatFormula`${COEFFICIENTS.sodiumBilirubin} × ${sodiumDeficit} × ln(${bilirubin.value})`,
			amount: COEFFICIENTS.sodiumBilirubin * sodiumDeficit * Math.log(bilirubin.value),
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
		{
			input: 'albumin',
			formula: formatFormula`${COEFFICIENTS.albumin} × (${ALBUMIN_LIMITS_G_DL.max} − ${albumin.value} g/dL)`,
			amount: COEFFICIENTS.albumin * albuminDeficit,
			note: albumin.note,
		},
		{
			term: 'albuminCreatinine',
			formula: formatFormula`${COEFFICIENTS.albuminCreatinine} × ${albuminDeficit} × ln(${creatinine.value})`,
			amount: COEFFICIENTS.albuminCreatinine * albuminDeficit * Math.log(creatinine.value),
		},
		{ term: 'constant', amount: COEFFICIENTS.constant },
	] satisfies Row<typeof text>[]
	const sum = sumNumbers(summands.map(({ amount }) => amount))

	return {
		value: roundMeldScore(sum),
		breakdown: [...summands, { term: 'unroundedSum', amount: sum, note: 'roundedAndCapped' }],
	}
}

export const meld3 = defineCalculator({
	id: 'meld-3',
	inputs,
	compute: computeMeld3,
	result: meldResult,
	bands: meldBands,
	sources: [
		{
			citation:
				'Kim WR, et al. MELD 3.0: the Model for End-Stage Liver Disease updated for the modern era. Gastroenterology. 2021;161(6):1887-1895.e4.',
			doi: '10.1053/j.gastro.2021.08.050',
		},
	],
	relatedIds: ['meld-na', 'child-pugh', 'west-haven'],
	text,
})
