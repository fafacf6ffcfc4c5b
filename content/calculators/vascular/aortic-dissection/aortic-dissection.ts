import { aorticDissectionDrawings } from '@/content/drawings/aortic-dissection/aortic-dissection'
import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { text } from './aortic-dissection.text'

const STANFORD_TYPES = { 'debakey-i': 'A', 'debakey-ii': 'A', 'debakey-iiia': 'B', 'debakey-iiib': 'B' }

const classes = [
	{ value: 'debakey-i', symbol: 'I', severity: 'neutral', drawing: aorticDissectionDrawings['debakey-i'] },
	{ value: 'debakey-ii', symbol: 'II', severity: 'neutral', drawing: aorticDissectionDrawings['debakey-ii'] },
	{
		value: 'debakey-iiia',
		symbol: 'IIIa',
		severity: 'neutral',
		drawing: aorticDissectionDrawings['debakey-iiia'],
	},
	{
		value: 'debakey-iiib',
		symbol: 'IIIb',
		severity: 'neutral',
		drawing: aorticDissectionDrawings['debakey-iiib'],
	},
] as const satisfies ClassOption[]

const inputs = { extent: { kind: 'choice', options: classes } } as const satisfies Inputs

function classifyDissection(values: Values<typeof inputs>): Outcome<typeof text> {
	return {
		...classifyChoice(inputs, values, 'extent'),
		secondaryValues: [{ term: 'stanfordType', symbol: STANFORD_TYPES[values.extent] }],
		alerts: ['emergency'],
	}
}

export const aorticDissection = defineCalculator({
	id: 'aortic-dissection',
	inputs,
	compute: classifyDissection,
	result: { kind: 'class', isUnordered: true },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'DeBakey ME, et al. Surgical management of dissecting aneurysms of the aorta. J Thorac Cardiovasc Surg. 1965;49:130-149.',
		},
		{
			citation:
				'Daily PO, et al. Management of acute aortic dissections. Ann Thorac Surg. 1970;10(3):237-247.',
		},
	],
	relatedIds: ['mean-arterial-pressure', 'shock-index'],
	text,
})
