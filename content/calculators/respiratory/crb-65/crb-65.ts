import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './crb-65.text'

const inputs = {
	confusion: { kind: 'boolean', points: 1 },
	respiratoryRate30OrOver: { kind: 'boolean', points: 1 },
	lowBloodPressure: { kind: 'boolean', points: 1 },
	age65OrOver: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const crb65 = defineCalculator({
	id: 'crb-65',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 4 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'intermediate', from: 1, severity: 'moderate' },
		{ key: 'high', from: 3, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Lim WS, et al. Defining community acquired pneumonia severity on presentation to hospital: an international derivation and validation study. Thorax. 2003;58(5):377-382.',
			doi: '10.1136/thorax.58.5.377',
		},
	],
	relatedIds: ['curb-65', 'psi', 'qsofa'],
	text,
})
