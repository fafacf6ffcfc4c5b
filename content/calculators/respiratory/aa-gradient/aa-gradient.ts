import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAbove, isBelow } from '@/lib/numbers/compare'
import { ADULT_AGE } from '../../common-inputs'
import {
	computeAaGradient,
	computeExpectedGradient,
	gasInputs,
	isOxygenationImpaired,
} from '../oxygenation-formulas'
import { text } from './aa-gradient.text'

const inputs = {
	pao2: gasInputs.pao2,
	paco2: gasInputs.paco2,
	fio2: gasInputs.fio2,
	age: { kind: 'number', quantity: quantities.age },
	atmosphericPressure: gasInputs.atmosphericPressure,
} as const satisfies Inputs

function compareGradient(values: Values<typeof inputs>): Outcome<typeof text> {
	if (isBelow(values.age, ADULT_AGE)) return { reason: 'child' }

	const gradient = computeAaGradient(values)
	if ('reason' in gradient) return gradient

	const alerts = isOxygenationImpaired(values) ? (['impairedOxygenation'] as const) : []
	if (isBelow(gradient.value, 0)) return { ...gradient, alerts, bandGroup: 'negative' }

	const expected = computeExpectedGradient(values.age, values.fio2)
	if (!expected) return { ...gradient, alerts, bandGroup: 'onOxygen' }
	return {
		...gradient,
		alerts,
		bandGroup: isAbove(gradient.value, expected.value) ? 'raised' : 'expected',
		secondaryValues: expected.breakdown,
	}
}

export const aaGradient = defineCalculator({
	id: 'aa-gradient',
	inputs,
	compute: compareGradient,
	result: { kind: 'number', quantity: quantities.gasPressure },
	// The cut-off is continuous in age, so each band is a group that `compareGradient` selects.
	bands: [
		{ key: 'negative', group: 'negative', severity: 'neutral' },
		{ key: 'expected', group: 'expected', severity: 'low' },
		{ key: 'raised', group: 'raised', severity: 'moderate' },
		{ key: 'onOxygen', group: 'onOxygen', severity: 'neutral' },
	],
	sources: [
		{
			citation:
				'Mellemgaard K. The alveolar-arterial oxygen difference: its size and components in normal man. Acta Physiol Scand. 1966;67(1):10-20.',
			doi: '10.1111/j.1748-1716.1966.tb03281.x',
		},
	],
	relatedIds: ['pf-ratio', 'blood-gas'],
	text,
})
