import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './ccs-angina.text'

const grades = [
	{ value: 'i', symbol: 'I', severity: 'low' },
	{ value: 'ii', symbol: 'II', severity: 'moderate' },
	{ value: 'iii', symbol: 'III', severity: 'high' },
	{ value: 'iv', symbol: 'IV', severity: 'critical' },
] as const satisfies ClassOption[]

const inputs = { trigger: { kind: 'choice', options: grades } } as const satisfies Inputs

export const ccsAngina = defineCalculator({
	id: 'ccs-angina',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'trigger'),
	result: { kind: 'class' },
	bands: createClassBands(grades),
	sources: [
		{
			citation: 'Campeau L. Grading of angina pectoris. Circulation. 1976;54(3):522-523.',
			doi: '10.1161/circ.54.3.947585',
		},
	],
	relatedIds: ['nyha', 'heart-score', 'timi-nstemi'],
	text,
})
