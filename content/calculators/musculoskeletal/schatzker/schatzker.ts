import { schatzkerDrawings } from '@/content/drawings/schatzker/schatzker'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './schatzker.text'

const classes = [
	{ value: 'i', symbol: 'I', severity: 'neutral', drawing: schatzkerDrawings.i },
	{ value: 'ii', symbol: 'II', severity: 'neutral', drawing: schatzkerDrawings.ii },
	{ value: 'iii', symbol: 'III', severity: 'neutral', drawing: schatzkerDrawings.iii },
	{ value: 'iv', symbol: 'IV', severity: 'neutral', drawing: schatzkerDrawings.iv },
	{ value: 'v', symbol: 'V', severity: 'neutral', drawing: schatzkerDrawings.v },
	{ value: 'vi', symbol: 'VI', severity: 'neutral', drawing: schatzkerDrawings.vi },
] as const satisfies ClassOption[]

const inputs = { pattern: { kind: 'choice', options: classes } } as const satisfies Inputs

export const schatzker = defineCalculator({
	id: 'schatzker',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'pattern'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Schatzker J, et al. The tibial plateau fracture. The Toronto experience 1968-1975. Clin Orthop Relat Res. 1979;(138):94-104.',
		},
	],
	relatedIds: ['gustilo-anderson', 'ankle-brachial-index', 'kellgren-lawrence'],
	text,
})
