import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './forrest.text'

const classes = [
	{ value: 'ia', symbol: 'Ia', severity: 'critical' },
	{ value: 'ib', symbol: 'Ib', severity: 'critical' },
	{ value: 'iia', symbol: 'IIa', severity: 'high' },
	{ value: 'iib', symbol: 'IIb', severity: 'moderate' },
	{ value: 'iic', symbol: 'IIc', severity: 'low' },
	{ value: 'iii', symbol: 'III', severity: 'low' },
] as const satisfies ClassOption[]

const inputs = { ulcerAppearance: { kind: 'choice', options: classes } } as const satisfies Inputs

export const forrest = defineCalculator({
	id: 'forrest',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'ulcerAppearance'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation: 'Forrest JA, et al. Endoscopy in gastrointestinal bleeding. Lancet. 1974;2(7877):394-397.',
			doi: '10.1016/S0140-6736(74)91770-X',
		},
	],
	relatedIds: ['rockall', 'glasgow-blatchford', 'los-angeles'],
	text,
})
