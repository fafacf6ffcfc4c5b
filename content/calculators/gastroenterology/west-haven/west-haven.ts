import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './west-haven.text'

const classes = [
	{ value: 'unimpaired', symbol: '0', severity: 'low' },
	{ value: 'minimal', symbol: 'MHE', severity: 'moderate' },
	{ value: 'i', symbol: 'I', severity: 'moderate' },
	{ value: 'ii', symbol: 'II', severity: 'high' },
	{ value: 'iii', symbol: 'III', severity: 'critical' },
	{ value: 'iv', symbol: 'IV', severity: 'critical' },
] as const satisfies ClassOption[]

const inputs = { mentalState: { kind: 'choice', options: classes } } as const satisfies Inputs

export const westHaven = defineCalculator({
	id: 'west-haven',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'mentalState'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Vilstrup H, et al. Hepatic encephalopathy in chronic liver disease: 2014 Practice Guideline by the American Association for the Study of Liver Diseases and the European Association for the Study of the Liver. Hepatology. 2014;60(2):715-735.',
			doi: '10.1002/hep.27210',
		},
	],
	relatedIds: ['child-pugh', 'gcs', 'four-at', 'meld-3'],
	text,
})
