import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './mmrc.text'

const classes = [
	{ value: '0', symbol: '0', severity: 'low' },
	{ value: '1', symbol: '1', severity: 'low' },
	{ value: '2', symbol: '2', severity: 'moderate' },
	{ value: '3', symbol: '3', severity: 'high' },
	{ value: '4', symbol: '4', severity: 'high' },
] as const satisfies ClassOption[]

const inputs = { breathlessness: { kind: 'choice', options: classes } } as const satisfies Inputs

export const mmrc = defineCalculator({
	id: 'mmrc',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'breathlessness'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Mahler DA, Wells CK. Evaluation of clinical methods for rating dyspnea. Chest. 1988;93(3):580-586.',
			doi: '10.1378/chest.93.3.580',
		},
	],
	relatedIds: ['gold-copd', 'nyha', 'pack-years'],
	text,
})
