import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './fontaine.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'low' },
	{ value: 'iia', symbol: 'IIa', severity: 'moderate' },
	{ value: 'iib', symbol: 'IIb', severity: 'high' },
	{ value: 'iii', symbol: 'III', severity: 'critical' },
	{ value: 'iv', symbol: 'IV', severity: 'critical' },
] as const satisfies ClassOption[]

const inputs = { symptoms: { kind: 'choice', options: classes } } as const satisfies Inputs

export const fontaine = defineCalculator({
	id: 'fontaine',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'symptoms'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Fontaine R, et al. Die chirurgische Behandlung der peripheren Durchblutungsstörungen. Helv Chir Acta. 1954;21(5-6):499-533.',
		},
	],
	relatedIds: ['ankle-brachial-index', 'ceap', 'pack-years'],
	text,
})
