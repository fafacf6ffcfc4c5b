import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isWithin } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi, convertToSi } from '@/lib/units/convert'
import { text } from './corrected-calcium.text'

/** In g/dL. */
const NORMAL_ALBUMIN = 4
/** Calcium in mg/dL per g/dL of albumin. */
const ALBUMIN_COEFFICIENT = 0.8
/** In mmol/L, from the Society for Endocrinology emergency guidance of 2016. */
const NON_EMERGENCY_RANGE = { min: 1.9, max: 3.5 }

const inputs = {
	calcium: { kind: 'number', quantity: quantities.calcium },
	albumin: { kind: 'number', quantity: quantities.albumin },
} as const satisfies Inputs

function correctCalcium({ calcium, albumin }: Values<typeof inputs>): Outcome<typeof text> {
	const albuminGDl = convertFromSi(albumin, quantities.albumin, 'g/dL')
	const correctionMgDl = ALBUMIN_COEFFICIENT * (NORMAL_ALBUMIN - albuminGDl)
	const correction = convertToSi(correctionMgDl, quantities.calcium, 'mg/dL')
	const value = calcium + correction
	return {
		value,
		alerts: isWithin(value, NON_EMERGENCY_RANGE) ? [] : ['criticalCalcium'],
		breakdown: [
			{ input: 'calcium' },
			{
				term: 'correction',
				formula: formatFormula`${ALBUMIN_COEFFICIENT} mg/dL × (${NORMAL_ALBUMIN} − ${albuminGDl} g/dL)`,
				amount: correction,
				quantity: quantities.calcium,
			},
		],
	}
}

export const correctedCalcium = defineCalculator({
	id: 'corrected-calcium',
	inputs,
	compute: correctCalcium,
	result: { kind: 'number', quantity: quantities.calcium, bandUnit: 'mg/dL' },
	bands: [
		{ key: 'low', severity: 'high' },
		{ key: 'normal', from: 8.5, severity: 'low' },
		{ key: 'high', above: 10.5, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Payne RB, et al. Interpretation of serum calcium in patients with abnormal serum proteins. Br Med J. 1973;4(5893):643-646.',
			doi: '10.1136/bmj.4.5893.643',
		},
	],
	relatedIds: ['qtc', 'kdigo-ckd', 'anion-gap'],
	text,
})
