import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './gustilo-anderson.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'moderate' },
	{ value: 'ii', symbol: 'II', severity: 'moderate' },
	{ value: 'iiia', symbol: 'IIIA', severity: 'high' },
	{ value: 'iiib', symbol: 'IIIB', severity: 'high' },
	{ value: 'iiic', symbol: 'IIIC', severity: 'critical' },
] as const satisfies ClassOption[]

const inputs = { injury: { kind: 'choice', options: classes } } as const satisfies Inputs

export const gustiloAnderson = defineCalculator({
	id: 'gustilo-anderson',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'injury'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Gustilo RB, Anderson JT. Prevention of infection in the treatment of one thousand and twenty-five open fractures of long bones: retrospective and prospective analyses. J Bone Joint Surg Am. 1976;58(4):453-458.',
			doi: '10.2106/00004623-197658040-00004',
		},
		{
			citation:
				'Gustilo RB, et al. Problems in the management of type III (severe) open fractures: a new classification of type III open fractures. J Trauma. 1984;24(8):742-746.',
		},
	],
	relatedIds: ['injury-severity-score', 'schatzker', 'weber'],
	text,
})
