import { salterHarrisDrawings } from '@/content/drawings/salter-harris/salter-harris'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './salter-harris.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'neutral', drawing: salterHarrisDrawings.i },
	{ value: 'ii', symbol: 'II', severity: 'neutral', drawing: salterHarrisDrawings.ii },
	{ value: 'iii', symbol: 'III', severity: 'neutral', drawing: salterHarrisDrawings.iii },
	{ value: 'iv', symbol: 'IV', severity: 'neutral', drawing: salterHarrisDrawings.iv },
	{ value: 'v', symbol: 'V', severity: 'neutral', drawing: salterHarrisDrawings.v },
] as const satisfies ClassOption[]

const inputs = { fracturePath: { kind: 'choice', options: classes } } as const satisfies Inputs

export const salterHarris = defineCalculator({
	id: 'salter-harris',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'fracturePath'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Salter RB, Harris WR. Injuries involving the epiphyseal plate. J Bone Joint Surg Am. 1963;45(3):587-622.',
			doi: '10.2106/00004623-196345030-00019',
		},
	],
	relatedIds: ['gustilo-anderson', 'weber', 'ottawa-ankle'],
	text,
})
