import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi, convertToSi } from '@/lib/units/convert'
import { text } from './estimated-average-glucose.text'

// The published mmol/L equation is this one with rounded coefficients.
const SLOPE_MG_DL = 28.7
const OFFSET_MG_DL = 46.7

const inputs = { hba1c: { kind: 'number', quantity: quantities.hba1c } } as const satisfies Inputs

function computeAverageGlucose({ hba1c }: Values<typeof inputs>): Outcome<typeof text> {
	const hba1cPercent = convertFromSi(hba1c, quantities.hba1c, '%')
	const glucoseMgDl = SLOPE_MG_DL * hba1cPercent - OFFSET_MG_DL

	return {
		value: convertToSi(glucoseMgDl, quantities.glucose, 'mg/dL'),
		breakdown: [
			{ term: 'hba1cPercent', amount: hba1cPercent },
			{
				term: 'regression',
				formula: formatFormula`${SLOPE_MG_DL} × ${hba1cPercent} − ${OFFSET_MG_DL} = ${glucoseMgDl} mg/dL`,
			},
		],
	}
}

export const estimatedAverageGlucose = defineCalculator({
	id: 'estimated-average-glucose',
	inputs,
	compute: computeAverageGlucose,
	result: { kind: 'number', quantity: quantities.glucose },
	bands: [{ key: 'average', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Nathan DM, et al. Translating the A1C assay into estimated average glucose values. Diabetes Care. 2008;31(8):1473-1478.',
			doi: '10.2337/dc08-0545',
		},
	],
	relatedIds: ['homa-ir', 'findrisc'],
	text,
})
