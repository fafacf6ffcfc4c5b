import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { isAtMost, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { sexInput } from '../../common-inputs'
import { text } from './ideal-body-weight.text'

const BASE_WEIGHT_KG = { female: 45.5, male: 50 }
const BASE_HEIGHT_INCHES = 60
const KG_PER_INCH = 2.3
const EXCESS_WEIGHT_FACTOR = 0.4

const inputs = {
	sex: sexInput,
	height: { kind: 'number', quantity: quantities.height },
	weight: { kind: 'number', quantity: quantities.weight, isOptional: true },
	under18: { kind: 'boolean' },
} as const satisfies Inputs

function createAdjustedWeightRow(idealWeight: number, actualWeight: number): Row<typeof text> {
	if (isAtMost(actualWeight, idealWeight)) return { input: 'weight', note: 'noAdjustment' }
	return {
		term: 'adjustedWeight',
		formula: formatFormula`${idealWeight} kg + ${EXCESS_WEIGHT_FACTOR} × (${actualWeight} kg − ${idealWeight} kg)`,
		amount: idealWeight + EXCESS_WEIGHT_FACTOR * (actualWeight - idealWeight),
		quantity: quantities.weight,
	}
}

function computeIdealWeight({ sex, height, weight, under18 }: Values<typeof inputs>): Outcome<typeof text> {
	if (under18) return { reason: 'child' }

	const heightInches = convertFromSi(height, quantities.height, 'in')
	if (isBelow(heightInches, BASE_HEIGHT_INCHES)) return { reason: 'belowBaseHeight' }

	const heightIncrement = KG_PER_INCH * (heightInches - BASE_HEIGHT_INCHES)
	const idealWeight = BASE_WEIGHT_KG[sex] + heightIncrement

	return {
		value: idealWeight,
		breakdown: [
			{ input: 'sex', note: 'baseWeight', amount: BASE_WEIGHT_KG[sex], quantity: quantities.weight },
			{
				input: 'height',
				formula: formatFormula`${KG_PER_INCH} kg/in × (${heightInches} in − ${BASE_HEIGHT_INCHES} in)`,
				amount: heightIncrement,
				quantity: quantities.weight,
			},
		],
		secondaryValues: weight === undefined ? [] : [createAdjustedWeightRow(idealWeight, weight)],
	}
}

export const idealBodyWeight = defineCalculator({
	id: 'ideal-body-weight',
	inputs,
	compute: computeIdealWeight,
	result: { kind: 'number', quantity: quantities.weight },
	bands: [{ key: 'idealWeight', severity: 'neutral' }],
	sources: [
		{
			citation: 'Devine BJ. Gentamicin therapy. Drug Intell Clin Pharm. 1974;8(11):650-655.',
			doi: '10.1177/106002807400801104',
		},
		{
			citation:
				'Bauer LA, et al. Influence of weight on aminoglycoside pharmacokinetics in normal weight and morbidly obese patients. Eur J Clin Pharmacol. 1983;24(5):643-647.',
		},
	],
	relatedIds: ['bmi', 'body-surface-area', 'cockcroft-gault'],
	text,
})
