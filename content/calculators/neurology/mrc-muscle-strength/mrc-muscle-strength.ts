import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './mrc-muscle-strength.text'

const classes = [
	{ value: '0', symbol: '0', severity: 'high' },
	{ value: '1', symbol: '1', severity: 'high' },
	{ value: '2', symbol: '2', severity: 'high' },
	{ value: '3', symbol: '3', severity: 'moderate' },
	{ value: '4', symbol: '4', severity: 'moderate' },
	{ value: '5', symbol: '5', severity: 'low' },
] as const satisfies ClassOption[]

const inputs = { movement: { kind: 'choice', options: classes } } as const satisfies Inputs

export const mrcMuscleStrength = defineCalculator({
	id: 'mrc-muscle-strength',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'movement'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				"Medical Research Council. Aids to the Examination of the Peripheral Nervous System. Memorandum No. 45. London: Her Majesty's Stationery Office; 1976.",
		},
	],
	relatedIds: ['nihss', 'barthel', 'house-brackmann'],
	text,
})
