import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAbove, isAtLeast, isAtMost } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi, convertToSi } from '@/lib/units/convert'
import { text } from './ldl-friedewald.text'

const MAX_TRIGLYCERIDES_MG_DL = 400
/** A mass ratio, so it applies in mg/dL. The divisor 2.2 for mmol/L is rounded. */
const TRIGLYCERIDE_TO_VLDL_RATIO = 5

const inputs = {
	totalCholesterol: { kind: 'number', quantity: quantities.cholesterol },
	hdlCholesterol: { kind: 'number', quantity: quantities.cholesterol },
	triglycerides: { kind: 'number', quantity: quantities.triglycerides },
} as const satisfies Inputs

function computeLdl({
	totalCholesterol,
	hdlCholesterol,
	triglycerides,
}: Values<typeof inputs>): Outcome<typeof text> {
	if (isAtLeast(hdlCholesterol, totalCholesterol)) return { reason: 'hdlNotBelowTotal' }

	const triglyceridesMgDl = convertFromSi(triglycerides, quantities.triglycerides, 'mg/dL')
	if (isAbove(triglyceridesMgDl, MAX_TRIGLYCERIDES_MG_DL)) return { reason: 'highTriglycerides' }

	const totalMgDl = convertFromSi(totalCholesterol, quantities.cholesterol, 'mg/dL')
	const hdlMgDl = convertFromSi(hdlCholesterol, quantities.cholesterol, 'mg/dL')
	const vldlMgDl = triglyceridesMgDl / TRIGLYCERIDE_TO_VLDL_RATIO
	const ldlMgDl = totalMgDl - hdlMgDl - vldlMgDl
	if (isAtMost(ldlMgDl, 0)) return { reason: 'notPositive' }

	return {
		value: convertToSi(ldlMgDl, quantities.cholesterol, 'mg/dL'),
		breakdown: [
			{
				term: 'vldl',
				formula: formatFormula`${triglyceridesMgDl} ÷ ${TRIGLYCERIDE_TO_VLDL_RATIO} = ${vldlMgDl} mg/dL`,
			},
			{ term: 'ldl', formula: formatFormula`${totalMgDl} − ${hdlMgDl} − ${vldlMgDl} = ${ldlMgDl} mg/dL` },
		],
		secondaryValues: [
			{ term: 'nonHdl', amount: totalCholesterol - hdlCholesterol, quantity: quantities.cholesterol },
		],
	}
}

export const ldlFriedewald = defineCalculator({
	id: 'ldl-friedewald',
	inputs,
	compute: computeLdl,
	result: { kind: 'number', quantity: quantities.cholesterol },
	bands: [{ key: 'estimate', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Friedewald WT, et al. Estimation of the concentration of low-density lipoprotein cholesterol in plasma, without use of the preparative ultracentrifuge. Clin Chem. 1972;18(6):499-502.',
			doi: '10.1093/clinchem/18.6.499',
		},
	],
	relatedIds: ['score2', 'prevent'],
	text,
})
