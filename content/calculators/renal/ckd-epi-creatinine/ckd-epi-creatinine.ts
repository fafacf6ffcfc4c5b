import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { ADULT_AGE, sexInput } from '../../common-inputs'
import { computeMarkerTerm } from '../ckd-epi'
import { egfrResult, gfrBands } from '../gfr-bands'
import { text } from './ckd-epi-creatinine.text'

const BASE_VALUE = 142
const AGE_BASE = 0.9938
const COEFFICIENTS = {
	female: { creatinineSpline: { knot: 0.7, exponentBelow: -0.241, exponentAbove: -1.2 }, sexFactor: 1.012 },
	male: { creatinineSpline: { knot: 0.9, exponentBelow: -0.302, exponentAbove: -1.2 }, sexFactor: 1 },
}

const inputs = {
	creatinine: { kind: 'number', quantity: quantities.creatinine },
	age: { kind: 'number', quantity: quantities.age },
	sex: sexInput,
} as const satisfies Inputs

function computeEgfr({ creatinine, age, sex }: Values<typeof inputs>): Outcome<typeof text> {
	if (isBelow(age, ADULT_AGE)) return { reason: 'child' }

	const { creatinineSpline, sexFactor } = COEFFICIENTS[sex]
	const creatinineMgDl = convertFromSi(creatinine, quantities.creatinine, 'mg/dL')
	const creatinineTerm = computeMarkerTerm(creatinineMgDl, 'mg/dL', creatinineSpline)
	const ageFactor = AGE_BASE ** age

	return {
		value: BASE_VALUE * creatinineTerm.factor * ageFactor * sexFactor,
		breakdown: [
			{ term: 'baseValue', amount: BASE_VALUE },
			{ input: 'creatinine', ...creatinineTerm },
			{ input: 'age', formula: formatFormula`${AGE_BASE}^${age}`, factor: ageFactor },
			{ input: 'sex', factor: sexFactor },
		],
	}
}

export const ckdEpiCreatinine = defineCalculator({
	id: 'ckd-epi-creatinine',
	inputs,
	compute: computeEgfr,
	result: egfrResult,
	bands: gfrBands,
	sources: [
		{
			citation:
				'Inker LA, et al. New creatinine- and cystatin C-based equations to estimate GFR without race. N Engl J Med. 2021;385(19):1737-1749.',
			doi: '10.1056/NEJMoa2102953',
		},
	],
	relatedIds: ['ckd-epi-creatinine-cystatin', 'cockcroft-gault', 'kdigo-ckd', 'bedside-schwartz'],
	text,
})
