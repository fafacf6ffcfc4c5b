import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { egfrResult, gfrBands } from '../../renal/gfr-bands'
import { text } from './bedside-schwartz.text'

const COEFFICIENT = 0.413

const inputs = {
	height: { kind: 'number', quantity: quantities.height },
	creatinine: { kind: 'number', quantity: quantities.creatinine },
	infant: { kind: 'boolean' },
	adult: { kind: 'boolean' },
} as const satisfies Inputs

function computeEgfr({ height, creatinine, infant, adult }: Values<typeof inputs>): Outcome<typeof text> {
	if (infant) return { reason: 'infant' }
	if (adult) return { reason: 'adult' }

	const creatinineMgDl = convertFromSi(creatinine, quantities.creatinine, 'mg/dL')
	const heightToCreatinine = height / creatinineMgDl
	return {
		value: COEFFICIENT * heightToCreatinine,
		breakdown: [
			{
				term: 'heightToCreatinine',
				formula: formatFormula`${height} cm ÷ ${creatinineMgDl} mg/dL`,
				amount: heightToCreatinine,
			},
			{ term: 'coefficient', factor: COEFFICIENT },
		],
	}
}

export const bedsideSchwartz = defineCalculator({
	id: 'bedside-schwartz',
	inputs,
	compute: computeEgfr,
	result: egfrResult,
	bands: gfrBands,
	sources: [
		{
			citation:
				'Schwartz GJ, et al. New equations to estimate GFR in children with CKD. J Am Soc Nephrol. 2009;20(3):629-637.',
			doi: '10.1681/ASN.2008030287',
		},
	],
	relatedIds: ['ckd-epi-creatinine', 'kdigo-ckd', 'kdigo-aki', 'body-surface-area'],
	text,
})
