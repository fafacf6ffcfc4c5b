import { weberDrawings } from '@/content/drawings/weber/weber'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './weber.text'

const classes = [
	{ value: 'a', symbol: 'A', severity: 'neutral', drawing: weberDrawings.a },
	{ value: 'b', symbol: 'B', severity: 'neutral', drawing: weberDrawings.b },
	{ value: 'c', symbol: 'C', severity: 'neutral', drawing: weberDrawings.c },
] as const satisfies ClassOption[]

const inputs = { fractureLevel: { kind: 'choice', options: classes } } as const satisfies Inputs

export const weber = defineCalculator({
	id: 'weber',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'fractureLevel'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [{ citation: 'Weber BG. Die Verletzungen des oberen Sprunggelenkes. Bern: Hans Huber; 1966.' }],
	relatedIds: ['ottawa-ankle', 'gustilo-anderson', 'salter-harris'],
	text,
})
