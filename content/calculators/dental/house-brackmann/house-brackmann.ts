import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './house-brackmann.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'low' },
	{ value: 'ii', symbol: 'II', severity: 'low' },
	{ value: 'iii', symbol: 'III', severity: 'moderate' },
	{ value: 'iv', symbol: 'IV', severity: 'high' },
	{ value: 'v', symbol: 'V', severity: 'high' },
	{ value: 'vi', symbol: 'VI', severity: 'high' },
] as const satisfies ClassOption[]

const inputs = { facialFunction: { kind: 'choice', options: classes } } as const satisfies Inputs

function classifyFunction(values: Values<typeof inputs>): Outcome<typeof text> {
	return {
		...classifyChoice(inputs, values, 'facialFunction'),
		alerts: values.facialFunction === 'i' ? [] : ['centralCause'],
	}
}

export const houseBrackmann = defineCalculator({
	id: 'house-brackmann',
	inputs,
	compute: classifyFunction,
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'House JW, Brackmann DE. Facial nerve grading system. Otolaryngol Head Neck Surg. 1985;93(2):146-147.',
			doi: '10.1177/019459988509300202',
		},
	],
	relatedIds: ['nihss', 'mrc-muscle-strength'],
	text,
})
