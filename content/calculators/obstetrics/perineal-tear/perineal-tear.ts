import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './perineal-tear.text'

const degrees = [
	{ value: 'first', symbol: '1', severity: 'low' },
	{ value: 'second', symbol: '2', severity: 'moderate' },
	{ value: 'third-a', symbol: '3a', severity: 'high' },
	{ value: 'third-b', symbol: '3b', severity: 'high' },
	{ value: 'third-c', symbol: '3c', severity: 'high' },
	{ value: 'fourth', symbol: '4', severity: 'high' },
] as const satisfies ClassOption[]

const inputs = { deepestInjury: { kind: 'choice', options: degrees } } as const satisfies Inputs

export const perinealTear = defineCalculator({
	id: 'perineal-tear',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'deepestInjury'),
	result: { kind: 'class' },
	bands: createClassBands(degrees),
	sources: [
		{ citation: 'Sultan AH. Obstetric perineal injury and anal incontinence. Clin Risk. 1999;5(6):193-196.' },
		{
			citation:
				'Royal College of Obstetricians and Gynaecologists. The Management of Third- and Fourth-Degree Perineal Tears. Green-top Guideline No. 29. London: RCOG; 2015.',
		},
	],
	relatedIds: ['bishop', 'estimated-fetal-weight', 'apgar'],
	text,
})
