import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './modified-rankin.text'

const classes = [
	{ value: '0', symbol: '0', severity: 'low' },
	{ value: '1', symbol: '1', severity: 'low' },
	{ value: '2', symbol: '2', severity: 'low' },
	{ value: '3', symbol: '3', severity: 'moderate' },
	{ value: '4', symbol: '4', severity: 'high' },
	{ value: '5', symbol: '5', severity: 'high' },
	{ value: '6', symbol: '6', severity: 'neutral' },
] as const satisfies ClassOption[]

const inputs = { disability: { kind: 'choice', options: classes } } as const satisfies Inputs

export const modifiedRankin = defineCalculator({
	id: 'modified-rankin',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'disability'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'van Swieten JC, et al. Interobserver agreement for the assessment of handicap in stroke patients. Stroke. 1988;19(5):604-607.',
			doi: '10.1161/01.STR.19.5.604',
		},
	],
	relatedIds: ['nihss', 'barthel', 'ich-score'],
	text,
})
