import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './killip.text'

const classes = [
	{ value: 'class-i', symbol: 'I', severity: 'low' },
	{ value: 'class-ii', symbol: 'II', severity: 'high' },
	{ value: 'class-iii', symbol: 'III', severity: 'critical' },
	{ value: 'class-iv', symbol: 'IV', severity: 'critical' },
] as const satisfies ClassOption[]

const inputs = { findings: { kind: 'choice', options: classes } } as const satisfies Inputs

export const killip = defineCalculator({
	id: 'killip',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'findings'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Killip T 3rd, Kimball JT. Treatment of myocardial infarction in a coronary care unit. A two year experience with 250 patients. Am J Cardiol. 1967;20(4):457-464.',
			doi: '10.1016/0002-9149(67)90023-9',
		},
	],
	relatedIds: ['grace', 'nyha', 'shock-index', 'mean-arterial-pressure'],
	text,
})
