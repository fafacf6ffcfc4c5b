import { pressureInjuryDrawings as drawings } from '@/content/drawings/pressure-injury/pressure-injury'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './pressure-injury.text'

const classes = [
	{ value: 'stage-1', symbol: '1', severity: 'neutral', drawing: drawings['stage-1'] },
	{ value: 'stage-2', symbol: '2', severity: 'neutral', drawing: drawings['stage-2'] },
	{ value: 'stage-3', symbol: '3', severity: 'neutral', drawing: drawings['stage-3'] },
	{ value: 'stage-4', symbol: '4', severity: 'neutral', drawing: drawings['stage-4'] },
	{ value: 'unstageable', severity: 'neutral', drawing: drawings.unstageable },
	{ value: 'deep-tissue', severity: 'neutral', drawing: drawings['deep-tissue'] },
] as const satisfies ClassOption[]

const inputs = { appearance: { kind: 'choice', options: classes } } as const satisfies Inputs

export const pressureInjury = defineCalculator({
	id: 'pressure-injury',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'appearance'),
	result: { kind: 'class', isUnordered: true },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Edsberg LE, et al. Revised National Pressure Ulcer Advisory Panel Pressure Injury Staging System. J Wound Ostomy Continence Nurs. 2016;43(6):585-597.',
			doi: '10.1097/WON.0000000000000281',
		},
	],
	relatedIds: ['norton', 'barthel', 'nrs-2002'],
	text,
})
