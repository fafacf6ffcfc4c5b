import { losAngelesDrawings } from '@/content/drawings/los-angeles/los-angeles'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './los-angeles.text'

const classes = [
	{ value: 'a', symbol: 'A', severity: 'neutral', drawing: losAngelesDrawings.a },
	{ value: 'b', symbol: 'B', severity: 'neutral', drawing: losAngelesDrawings.b },
	{ value: 'c', symbol: 'C', severity: 'neutral', drawing: losAngelesDrawings.c },
	{ value: 'd', symbol: 'D', severity: 'neutral', drawing: losAngelesDrawings.d },
] as const satisfies ClassOption[]

const inputs = { mucosalBreaks: { kind: 'choice', options: classes } } as const satisfies Inputs

export const losAngeles = defineCalculator({
	id: 'los-angeles',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'mucosalBreaks'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Lundell LR, et al. Endoscopic assessment of oesophagitis: clinical and functional correlates and further validation of the Los Angeles classification. Gut. 1999;45(2):172-180.',
			doi: '10.1136/gut.45.2.172',
		},
		{
			citation:
				'Gyawali CP, et al. Updates to the modern diagnosis of GERD: Lyon consensus 2.0. Gut. 2024;73(2):361-371.',
			doi: '10.1136/gutjnl-2023-330616',
		},
	],
	relatedIds: ['forrest', 'rockall'],
	text,
})
