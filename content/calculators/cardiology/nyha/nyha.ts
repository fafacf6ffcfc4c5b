import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './nyha.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'low' },
	{ value: 'ii', symbol: 'II', severity: 'moderate' },
	{ value: 'iii', symbol: 'III', severity: 'high' },
	{ value: 'iv', symbol: 'IV', severity: 'critical' },
] as const satisfies ClassOption[]

const inputs = { limitation: { kind: 'choice', options: classes } } as const satisfies Inputs

export const nyha = defineCalculator({
	id: 'nyha',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'limitation'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Criteria Committee of the New York Heart Association. Nomenclature and Criteria for Diagnosis of Diseases of the Heart and Great Vessels. 9th ed. Boston: Little, Brown; 1994:253-256.',
		},
	],
	relatedIds: ['ccs-angina', 'killip', 'mmrc'],
	text,
})
