import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { ADULT_AGE, sexInput } from '../../common-inputs'
import { text } from './cockcroft-gault.text'

const AGE_INTERCEPT = 140
const CREATININE_COEFFICIENT = 72
const SEX_FACTORS = { female: 0.85, male: 1 }

const inputs = {
	creatinine: { kind: 'number', quantity: quantities.creatinine },
	age: { kind: 'number', quantity: quantities.age },
	weight: { kind: 'number', quantity: quantities.weight, min: 15 },
	sex: sexInput,
} as const satisfies Inputs

function computeClearance({ creatinine, age, weight, sex }: Values<typeof inputs>): Outcome<typeof text> {
	if (isBelow(age, ADULT_AGE)) return { reason: 'child' }

	const creatinineMgDl = convertFromSi(creatinine, quantities.creatinine, 'mg/dL')
	const ageTerm = AGE_INTERCEPT - age
	const weightFactor = weight / (CREATININE_COEFFICIENT * creatinineMgDl)

	return {
		value: ageTerm * weightFactor * SEX_FACTORS[sex],
		breakdown: [
			{ input: 'age', formula: formatFormula`${AGE_INTERCEPT} − ${age}`, amount: ageTerm },
			{
				term: 'weightOverCreatinine',
				formula: formatFormula`${weight} kg ÷ (${CREATININE_COEFFICIENT} × ${creatinineMgDl} mg/dL)`,
				factor: weightFactor,
			},
			{ input: 'sex', factor: SEX_FACTORS[sex] },
		],
	}
}

export const cockcroftGault = defineCalculator({
	id: 'cockcroft-gault',
	inputs,
	compute: computeClearance,
	result: { kind: 'number', quantity: quantities.creatinineClearance },
	bands: [{ key: 'estimate', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Cockcroft DW, Gault MH. Prediction of creatinine clearance from serum creatinine. Nephron. 1976;16(1):31-41.',
			doi: '10.1159/000180580',
		},
	],
	relatedIds: ['ckd-epi-creatinine', 'ideal-body-weight', 'bedside-schwartz'],
	text,
})
