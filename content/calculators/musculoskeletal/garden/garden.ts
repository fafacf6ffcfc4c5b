import { gardenDrawings } from '@/content/drawings/garden/garden'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './garden.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'neutral', drawing: gardenDrawings.i },
	{ value: 'ii', symbol: 'II', severity: 'neutral', drawing: gardenDrawings.ii },
	{ value: 'iii', symbol: 'III', severity: 'neutral', drawing: gardenDrawings.iii },
	{ value: 'iv', symbol: 'IV', severity: 'neutral', drawing: gardenDrawings.iv },
] as const satisfies ClassOption[]

const inputs = { displacement: { kind: 'choice', options: classes } } as const satisfies Inputs

export const garden = defineCalculator({
	id: 'garden',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'displacement'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Garden RS. Low-angle fixation in fractures of the femoral neck. J Bone Joint Surg Br. 1961;43-B(4):647-663.',
			doi: '10.1302/0301-620X.43B4.647',
		},
	],
	relatedIds: ['pauwels', 'asa-physical-status', 'four-at'],
	text,
})
