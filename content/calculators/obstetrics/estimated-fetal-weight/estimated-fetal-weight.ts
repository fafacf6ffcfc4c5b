import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { isAtMost } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { defineQuantity } from '@/lib/units/quantity'
import { fetalLength } from '../fetal-length'
import { text } from './estimated-fetal-weight.text'

/** For log₁₀ of the weight in grams, from measurements in centimeters. */
const COEFFICIENTS = {
	intercept: 1.3596,
	hc: 0.0064,
	ac: 0.0424,
	fl: 0.174,
	bpdByAc: 0.00061,
	acByFl: -0.00386,
}

const fetalWeight = defineQuantity({
	id: 'fetalWeight',
	name: text.name,
	units: [
		{ id: 'g', factor: 1, decimals: 0 },
		{ id: 'lb', factor: 453.59237, decimals: 2 },
	],
	min: 0,
	max: 15000,
})

// The lower limits reject a value in centimeters that is typed as millimeters.
const inputs = {
	biparietalDiameter: { kind: 'number', quantity: fetalLength, min: 15, max: 120 },
	headCircumference: { kind: 'number', quantity: fetalLength, min: 60, max: 420 },
	abdominalCircumference: { kind: 'number', quantity: fetalLength, min: 50 },
	femurLength: { kind: 'number', quantity: fetalLength, min: 10, max: 100 },
} as const satisfies Inputs

function computeWeight(values: Values<typeof inputs>): Outcome<typeof text> {
	// Any closed outline is longer than twice its width.
	if (isAtMost(values.headCircumference, 2 * values.biparietalDiameter)) return { reason: 'inconsistentHead' }

	const bpd = convertFromSi(values.biparietalDiameter, fetalLength, 'cm')
	const hc = convertFromSi(values.headCircumference, fetalLength, 'cm')
	const ac = convertFromSi(values.abdominalCircumference, fetalLength, 'cm')
	const fl = convertFromSi(values.femurLength, fetalLength, 'cm')

	const summands = [
		{ term: 'intercept', points: COEFFICIENTS.intercept },
		{
			input: 'headCircumference',
			formula: formatFormula`${COEFFICIENTS.hc} × ${hc} cm`,
			points: COEFFICIENTS.hc * hc,
		},
		{
			input: 'abdominalCircumference',
			formula: formatFormula`${COEFFICIENTS.ac} × ${ac} cm`,
			points: COEFFICIENTS.ac * ac,
		},
		{
			input: 'femurLength',
			formula: formatFormula`${COEFFICIENTS.fl} × ${fl} cm`,
			points: COEFFICIENTS.fl * fl,
		},
		{
			term: 'bpdByAc',
			formula: formatFormula`${COEFFICIENTS.bpdByAc} × ${bpd} cm × ${ac} cm`,
			points: COEFFICIENTS.bpdByAc * bpd * ac,
		},
		{
			term: 'acByFl',
			formula: formatFormula`${COEFFICIENTS.acByFl} × ${ac} cm × ${fl} cm`,
			points: COEFFICIENTS.acByFl * ac * fl,
		},
	] as const
	const logWeight = sumNumbers(summands.map(({ points }) => points))
	const weight = 10 ** logWeight

	return {
		value: weight,
		breakdown: [
			...summands,
			{
				term: 'antilogarithm',
				formula: formatFormula`10^${logWeight}`,
				amount: weight,
				quantity: fetalWeight,
			},
		],
	}
}

export const estimatedFetalWeight = defineCalculator({
	id: 'estimated-fetal-weight',
	inputs,
	compute: computeWeight,
	result: { kind: 'number', quantity: fetalWeight },
	bands: [{ key: 'estimate', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Hadlock FP, et al. Estimation of fetal weight with the use of head, body, and femur measurements: a prospective study. Am J Obstet Gynecol. 1985;151(3):333-337.',
			doi: '10.1016/0002-9378(85)90298-4',
		},
	],
	relatedIds: ['gestational-age-crl', 'bishop', 'apgar'],
	text,
})
