import { angleClassDrawings } from '@/content/drawings/angle-class/angle-class'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './angle-class.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'neutral', drawing: angleClassDrawings.i },
	{
		value: 'ii-division-1',
		symbol: 'II/1',
		severity: 'neutral',
		drawing: angleClassDrawings['ii-division-1'],
	},
	{
		value: 'ii-division-2',
		symbol: 'II/2',
		severity: 'neutral',
		drawing: angleClassDrawings['ii-division-2'],
	},
	{ value: 'iii', symbol: 'III', severity: 'neutral', drawing: angleClassDrawings.iii },
] as const satisfies ClassOption[]

const inputs = { occlusion: { kind: 'choice', options: classes } } as const satisfies Inputs

export const angleClass = defineCalculator({
	id: 'angle-class',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'occlusion'),
	result: { kind: 'class', isUnordered: true },
	bands: createClassBands(classes),
	sources: [
		{ citation: 'Angle EH. Classification of malocclusion. Dental Cosmos. 1899;41:248-264, 350-357.' },
	],
	relatedIds: ['kennedy-class', 'dmft', 'mallampati'],
	text,
})
