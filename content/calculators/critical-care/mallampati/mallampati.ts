import { mallampatiDrawings } from '@/content/drawings/mallampati/mallampati'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './mallampati.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'neutral', drawing: mallampatiDrawings.i },
	{ value: 'ii', symbol: 'II', severity: 'neutral', drawing: mallampatiDrawings.ii },
	{ value: 'iii', symbol: 'III', severity: 'neutral', drawing: mallampatiDrawings.iii },
	{ value: 'iv', symbol: 'IV', severity: 'neutral', drawing: mallampatiDrawings.iv },
] as const satisfies ClassOption[]

const inputs = { visibleStructures: { kind: 'choice', options: classes } } as const satisfies Inputs

export const mallampati = defineCalculator({
	id: 'mallampati',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'visibleStructures'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Samsoon GL, Young JR. Difficult tracheal intubation: a retrospective study. Anaesthesia. 1987;42(5):487-490.',
			doi: '10.1111/j.1365-2044.1987.tb04039.x',
		},
		{
			citation:
				'Mallampati SR, et al. A clinical sign to predict difficult tracheal intubation: a prospective study. Can Anaesth Soc J. 1985;32(4):429-434.',
		},
	],
	relatedIds: ['cormack-lehane', 'asa-physical-status'],
	text,
})
