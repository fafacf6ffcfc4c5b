import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAbove } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { defineQuantity } from '@/lib/units/quantity'
import { text } from './body-surface-area.text'

const MOSTELLER_DIVISOR = 3600
const DU_BOIS = { coefficient: 0.007184, weightExponent: 0.425, heightExponent: 0.725 }

const surfaceArea = defineQuantity({
	id: 'bodySurfaceArea',
	name: text.name,
	units: [{ id: 'm2', label: 'm²', factor: 1, decimals: 2 }],
	min: 0,
	max: 8,
})

const inputs = {
	formula: { kind: 'choice', options: [{ value: 'mosteller' }, { value: 'du-bois' }] },
	weight: { kind: 'number', quantity: quantities.weight },
	height: { kind: 'number', quantity: quantities.height },
} as const satisfies Inputs

function computeMosteller({ weight, height }: Values<typeof inputs>): Outcome<typeof text> {
	return {
		value: Math.sqrt((height * weight) / MOSTELLER_DIVISOR),
		breakdown: [
			{ input: 'formula', formula: formatFormula`√(${height} cm × ${weight} kg ÷ ${MOSTELLER_DIVISOR})` },
		],
	}
}

function computeDuBois({ weight, height }: Values<typeof inputs>): Outcome<typeof text> {
	const { coefficient, weightExponent, heightExponent } = DU_BOIS
	return {
		value: coefficient * weight ** weightExponent * height ** heightExponent,
		breakdown: [
			{
				input: 'formula',
				formula: formatFormula`${coefficient} × (${weight} kg)^${weightExponent} × (${height} cm)^${heightExponent}`,
			},
		],
	}
}

function computeSurfaceArea(values: Values<typeof inputs>): Outcome<typeof text> {
	const bodyMassIndex = values.weight / convertFromSi(values.height, quantities.height, 'm') ** 2
	// The minimum of the quantity is not checked, because a preterm infant can be below it.
	if (isAbove(bodyMassIndex, quantities.bodyMassIndex.max)) return { reason: 'implausible' }

	return values.formula === 'mosteller' ? computeMosteller(values) : computeDuBois(values)
}

export const bodySurfaceArea = defineCalculator({
	id: 'body-surface-area',
	inputs,
	compute: computeSurfaceArea,
	result: { kind: 'number', quantity: surfaceArea },
	bands: [{ key: 'estimate', severity: 'neutral' }],
	sources: [
		{
			citation: 'Mosteller RD. Simplified calculation of body-surface area. N Engl J Med. 1987;317(17):1098.',
			doi: '10.1056/NEJM198710223171717',
		},
		{
			citation:
				'Du Bois D, Du Bois EF. A formula to estimate the approximate surface area if height and weight be known. Arch Intern Med. 1916;17(6):863-871.',
		},
	],
	relatedIds: ['bmi', 'ideal-body-weight', 'cockcroft-gault'],
	text,
})
