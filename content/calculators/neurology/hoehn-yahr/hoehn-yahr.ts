import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './hoehn-yahr.text'

const classes = [
	{ value: '1', symbol: '1', severity: 'neutral' },
	{ value: '2', symbol: '2', severity: 'neutral' },
	{ value: '3', symbol: '3', severity: 'neutral' },
	{ value: '4', symbol: '4', severity: 'neutral' },
	{ value: '5', symbol: '5', severity: 'neutral' },
] as const satisfies ClassOption[]

const inputs = { motorSigns: { kind: 'choice', options: classes } } as const satisfies Inputs

export const hoehnYahr = defineCalculator({
	id: 'hoehn-yahr',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'motorSigns'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Hoehn MM, Yahr MD. Parkinsonism: onset, progression and mortality. Neurology. 1967;17(5):427-442.',
			doi: '10.1212/WNL.17.5.427',
		},
	],
	relatedIds: ['barthel', 'phq-9'],
	text,
})
