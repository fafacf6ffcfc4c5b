import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { defineQuantity } from '@/lib/units/quantity'
import { text } from './apgar.text'

const timeSinceBirth = defineQuantity({
	id: 'timeSinceBirth',
	name: text.inputs.timeSinceBirth.label,
	units: [{ id: 'min', factor: 1, decimals: 0 }],
	min: 1,
	max: 60,
	isInteger: true,
})

const inputs = {
	heartRateRange: {
		kind: 'choice',
		options: [
			{ value: 'absent', points: 0 },
			{ value: 'under-100', points: 1 },
			{ value: '100-or-over', points: 2 },
		],
	},
	respiratoryEffort: {
		kind: 'choice',
		options: [
			{ value: 'absent', points: 0 },
			{ value: 'weak-or-irregular', points: 1 },
			{ value: 'good', points: 2 },
		],
	},
	reflexIrritability: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'grimace', points: 1 },
			{ value: 'cry-cough-or-sneeze', points: 2 },
		],
	},
	muscleTone: {
		kind: 'choice',
		options: [
			{ value: 'limp', points: 0 },
			{ value: 'some-flexion', points: 1 },
			{ value: 'active', points: 2 },
		],
	},
	skinColor: {
		kind: 'choice',
		options: [
			{ value: 'blue-or-pale', points: 0 },
			{ value: 'blue-extremities', points: 1 },
			{ value: 'pink', points: 2 },
		],
	},
	timeSinceBirth: { kind: 'number', quantity: timeSinceBirth, isOptional: true },
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const hasBradycardiaOrApnea =
		values.heartRateRange !== '100-or-over' || values.respiratoryEffort === 'absent'
	return {
		...sumPoints(inputs, values),
		bandGroup: hasBradycardiaOrApnea ? 'bradycardiaOrApnea' : undefined,
		secondaryValues:
			values.timeSinceBirth === undefined
				? []
				: [{ term: 'timeSinceBirth', amount: values.timeSinceBirth, quantity: timeSinceBirth }],
	}
}

export const apgar = defineCalculator({
	id: 'apgar',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 10 },
	bands: [
		{ key: 'low', severity: 'critical' },
		{ key: 'moderately-abnormal', from: 4, severity: 'high' },
		{ key: 'reassuring', from: 7, severity: 'low' },
		{ key: 'low', group: 'bradycardiaOrApnea', severity: 'critical' },
		{ key: 'moderately-abnormal', group: 'bradycardiaOrApnea', from: 4, severity: 'high' },
		{ key: 'abnormal-vital-sign', group: 'bradycardiaOrApnea', from: 7, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Apgar V. A proposal for a new method of evaluation of the newborn infant. Curr Res Anesth Analg. 1953;32(4):260-267.',
		},
	],
	relatedIds: ['pediatric-gcs', 'estimated-fetal-weight', 'bishop'],
	text,
})
