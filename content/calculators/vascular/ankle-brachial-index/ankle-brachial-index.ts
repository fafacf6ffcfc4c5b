import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './ankle-brachial-index.text'

const inputs = {
	// An ankle pressure of 0 records an absent Doppler signal.
	ankleSystolicPressure: { kind: 'number', quantity: quantities.bloodPressure, min: 0 },
	brachialSystolicPressure: { kind: 'number', quantity: quantities.bloodPressure },
} as const satisfies Inputs

function computeIndex({
	ankleSystolicPressure,
	brachialSystolicPressure,
}: Values<typeof inputs>): Outcome<typeof text> {
	const value = ankleSystolicPressure / brachialSystolicPressure
	const formula = formatFormula`${ankleSystolicPressure} mmHg ÷ ${brachialSystolicPressure} mmHg`
	return { value, breakdown: [{ term: 'pressureRatio', formula, amount: value }] }
}

export const ankleBrachialIndex = defineCalculator({
	id: 'ankle-brachial-index',
	inputs,
	compute: computeIndex,
	result: { kind: 'number', quantity: quantities.ratio, isRoundedBeforeBanding: true },
	bands: [
		{ key: 'low', severity: 'high' },
		{ key: 'borderline', from: 0.91, severity: 'moderate' },
		{ key: 'normal', from: 1, severity: 'low' },
		{ key: 'noncompressible', above: 1.4, severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'Aboyans V, et al. Measurement and interpretation of the ankle-brachial index: a scientific statement from the American Heart Association. Circulation. 2012;126(24):2890-2909.',
			doi: '10.1161/CIR.0b013e318276fbcb',
		},
	],
	relatedIds: ['fontaine', 'ceap', 'score2'],
	text,
})
