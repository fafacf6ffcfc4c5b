import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './ceap.text'

const classes = [
	{ value: 'c0', symbol: 'C0', severity: 'neutral' },
	{ value: 'c1', symbol: 'C1', severity: 'neutral' },
	{ value: 'c2', symbol: 'C2', severity: 'neutral', tier: 'C2' },
	{ value: 'c2r', symbol: 'C2r', severity: 'neutral', tier: 'C2' },
	{ value: 'c3', symbol: 'C3', severity: 'neutral' },
	{ value: 'c4a', symbol: 'C4a', severity: 'neutral', tier: 'C4' },
	{ value: 'c4b', symbol: 'C4b', severity: 'neutral', tier: 'C4' },
	{ value: 'c4c', symbol: 'C4c', severity: 'neutral', tier: 'C4' },
	{ value: 'c5', symbol: 'C5', severity: 'neutral' },
	{ value: 'c6', symbol: 'C6', severity: 'neutral', tier: 'C6' },
	{ value: 'c6r', symbol: 'C6r', severity: 'neutral', tier: 'C6' },
] as const satisfies ClassOption[]

const inputs = { finding: { kind: 'choice', options: classes } } as const satisfies Inputs

export const ceap = defineCalculator({
	id: 'ceap',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'finding'),
	result: { kind: 'class' },
	bands: createClassBands(classes),
	sources: [
		{
			citation:
				'Lurie F, et al. The 2020 update of the CEAP classification system and reporting standards. J Vasc Surg Venous Lymphat Disord. 2020;8(3):342-352.',
			doi: '10.1016/j.jvsv.2019.12.075',
		},
	],
	relatedIds: ['ankle-brachial-index', 'wells-dvt', 'fontaine'],
	text,
})
