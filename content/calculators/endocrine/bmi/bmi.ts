import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isWithin } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { text } from './bmi.text'

const inputs = {
	weight: { kind: 'number', quantity: quantities.weight, min: 15 },
	height: { kind: 'number', quantity: quantities.height, min: 90 },
	under18OrPregnant: { kind: 'boolean' },
} as const satisfies Inputs

function computeBmi({ weight, height, under18OrPregnant }: Values<typeof inputs>): Outcome<typeof text> {
	if (under18OrPregnant) return { reason: 'childOrPregnancy' }

	const heightMeters = convertFromSi(height, quantities.height, 'm')
	const value = weight / heightMeters ** 2
	if (!isWithin(value, quantities.bodyMassIndex)) return { reason: 'implausible' }

	return {
		value,
		breakdown: [
			{ term: 'weightPerHeightSquared', formula: formatFormula`${weight} kg ÷ (${heightMeters} m)^2` },
		],
	}
}

export const bmi = defineCalculator({
	id: 'bmi',
	inputs,
	compute: computeBmi,
	result: { kind: 'number', quantity: quantities.bodyMassIndex },
	bands: [
		{ key: 'severeUnderweight', severity: 'high' },
		{ key: 'underweight', from: 16, severity: 'moderate' },
		{ key: 'normal', from: 18.5, severity: 'low' },
		{ key: 'overweight', from: 25, severity: 'moderate' },
		{ key: 'obesityClass1', from: 30, severity: 'high' },
		{ key: 'obesityClass2', from: 35, severity: 'high' },
		{ key: 'obesityClass3', from: 40, severity: 'high' },
	],
	sources: [
		{
			citation:
				'World Health Organization. Obesity: preventing and managing the global epidemic. Report of a WHO consultation. World Health Organ Tech Rep Ser. 2000;894:i-xii, 1-253.',
		},
	],
	relatedIds: ['ideal-body-weight', 'body-surface-area', 'findrisc', 'nrs-2002'],
	text,
})
