import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAbove } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { text } from './fena.text'

const PERCENT = 100

const inputs = {
	sodium: { kind: 'number', quantity: quantities.sodium },
	creatinine: { kind: 'number', quantity: quantities.creatinine },
	urineSodium: { kind: 'number', quantity: quantities.urineSodium },
	urineCreatinine: { kind: 'number', quantity: quantities.urineCreatinine },
} as const satisfies Inputs

function computeExcretion(values: Values<typeof inputs>): Outcome<typeof text> {
	const { sodium, creatinine, urineSodium } = values
	const urineCreatinine = convertFromSi(values.urineCreatinine, quantities.urineCreatinine, 'umol/L')
	const sodiumPercentage = (PERCENT * urineSodium) / sodium
	const creatinineRatio = creatinine / urineCreatinine
	const excretion = sodiumPercentage * creatinineRatio
	if (isAbove(excretion, PERCENT)) return { reason: 'aboveFilteredLoad' }

	return {
		value: excretion,
		breakdown: [
			{
				term: 'sodiumPercentage',
				formula: formatFormula`${PERCENT} × ${urineSodium} ÷ ${sodium}`,
				amount: sodiumPercentage,
			},
			{
				term: 'creatinineRatio',
				formula: formatFormula`${creatinine} µmol/L ÷ ${urineCreatinine} µmol/L`,
				factor: creatinineRatio,
			},
		],
	}
}

export const fena = defineCalculator({
	id: 'fena',
	inputs,
	compute: computeExcretion,
	result: { kind: 'number', quantity: quantities.percentage, decimals: 2 },
	bands: [
		{ key: 'prerenal', severity: 'neutral' },
		{ key: 'indeterminate', from: 1, severity: 'neutral' },
		{ key: 'tubular', above: 3, severity: 'neutral' },
	],
	sources: [
		{
			citation:
				'Espinel CH. The FENa test. Use in the differential diagnosis of acute renal failure. JAMA. 1976;236(6):579-581.',
		},
	],
	relatedIds: ['kdigo-aki', 'serum-osmolality', 'ckd-epi-creatinine'],
	text,
})
