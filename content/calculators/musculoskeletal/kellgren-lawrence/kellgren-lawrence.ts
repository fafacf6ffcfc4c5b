import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './kellgren-lawrence.text'

const classes = [
	{ value: 'none', symbol: '0', severity: 'low' },
	{ value: 'doubtful', symbol: '1', severity: 'low' },
	{ value: 'mild', symbol: '2', severity: 'moderate' },
	{ value: 'moderate', symbol: '3', severity: 'moderate' },
	{ value: 'severe', symbol: '4', severity: 'high' },
] as const satisfies ClassOption[]

const inputs = { radiograph: { kind: 'choice', options: classes } } as const satisfies Inputs

export const kellgrenLawrence = defineCalculator({
	id: 'kellgren-lawrence',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'radiograph'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Kellgren JH, Lawrence JS. Radiological assessment of osteo-arthrosis. Ann Rheum Dis. 1957;16(4):494-502.',
			doi: '10.1136/ard.16.4.494',
		},
	],
	relatedIds: ['das28', 'bmi', 'schatzker'],
	text,
})
