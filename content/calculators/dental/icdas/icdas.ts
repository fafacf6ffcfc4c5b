import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './icdas.text'

const classes = [
	{ value: 'code-0', symbol: '0', severity: 'low' },
	{ value: 'code-1', symbol: '1', severity: 'low' },
	{ value: 'code-2', symbol: '2', severity: 'low' },
	{ value: 'code-3', symbol: '3', severity: 'moderate' },
	{ value: 'code-4', symbol: '4', severity: 'moderate' },
	{ value: 'code-5', symbol: '5', severity: 'high' },
	{ value: 'code-6', symbol: '6', severity: 'high' },
] as const satisfies ClassOption[]

const inputs = { appearance: { kind: 'choice', options: classes } } as const satisfies Inputs

export const icdas = defineCalculator({
	id: 'icdas',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'appearance'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Ismail AI, et al. The International Caries Detection and Assessment System (ICDAS): an integrated system for measuring dental caries. Community Dent Oral Epidemiol. 2007;35(3):170-178.',
			doi: '10.1111/j.1600-0528.2007.00347.x',
		},
	],
	relatedIds: ['dmft', 'periodontitis'],
	text,
})
