import { pauwelsDrawings } from '@/content/drawings/pauwels/pauwels'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './pauwels.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'neutral', drawing: pauwelsDrawings.i },
	{ value: 'ii', symbol: 'II', severity: 'neutral', drawing: pauwelsDrawings.ii },
	{ value: 'iii', symbol: 'III', severity: 'neutral', drawing: pauwelsDrawings.iii },
] as const satisfies ClassOption[]

const inputs = { fractureAngle: { kind: 'choice', options: classes } } as const satisfies Inputs

export const pauwels = defineCalculator({
	id: 'pauwels',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'fractureAngle'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Pauwels F. Der Schenkelhalsbruch: ein mechanisches Problem. Stuttgart: Ferdinand Enke; 1935.',
		},
	],
	relatedIds: ['garden', 'asa-physical-status', 'caprini'],
	text,
})
