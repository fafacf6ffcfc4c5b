import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './ecog.text'

const grades = [
	{ value: '0', symbol: '0', severity: 'low' },
	{ value: '1', symbol: '1', severity: 'low' },
	{ value: '2', symbol: '2', severity: 'moderate' },
	{ value: '3', symbol: '3', severity: 'high' },
	{ value: '4', symbol: '4', severity: 'high' },
	{ value: '5', symbol: '5', severity: 'neutral' },
] as const satisfies ClassOption[]

const inputs = { activity: { kind: 'choice', options: grades } } as const satisfies Inputs

export const ecog = defineCalculator({
	id: 'ecog',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'activity'),
	result: { kind: 'class' },
	bands: createClassBands(grades),
	sources: [
		{
			citation:
				'Oken MM, et al. Toxicity and response criteria of the Eastern Cooperative Oncology Group. Am J Clin Oncol. 1982;5(6):649-655.',
			doi: '10.1097/00000421-198212000-00014',
		},
	],
	relatedIds: ['barthel', 'mascc', 'nrs-2002', 'body-surface-area'],
	text,
})
