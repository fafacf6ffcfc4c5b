import { defineCalculator } from '@/lib/calculation/calculator'
import { classifyChoice, createClassBands, type ClassOption } from '@/lib/calculation/classes'
import type { Inputs } from '@/lib/calculation/input'
import { text } from './rass.text'

const levels = [
	{ value: 'plus-4', symbol: '+4', severity: 'critical' },
	{ value: 'plus-3', symbol: '+3', severity: 'high' },
	{ value: 'plus-2', symbol: '+2', severity: 'moderate' },
	{ value: 'plus-1', symbol: '+1', severity: 'moderate' },
	{ value: 'zero', symbol: '0', severity: 'low' },
	{ value: 'minus-1', symbol: '−1', severity: 'low' },
	{ value: 'minus-2', symbol: '−2', severity: 'moderate' },
	{ value: 'minus-3', symbol: '−3', severity: 'moderate' },
	{ value: 'minus-4', symbol: '−4', severity: 'high' },
	{ value: 'minus-5', symbol: '−5', severity: 'critical' },
] as const satisfies ClassOption[]

const inputs = { behavior: { kind: 'choice', options: levels } } as const satisfies Inputs

export const rass = defineCalculator({
	id: 'rass',
	inputs,
	compute: (values) => classifyChoice(inputs, values, 'behavior'),
	result: { kind: 'class' },
	// The form descends from +4, as published. The result scale ascends.
	bands: createClassBands(levels).reverse(),
	sources: [
		{
			citation:
				'Sessler CN, et al. The Richmond Agitation-Sedation Scale: validity and reliability in adult intensive care unit patients. Am J Respir Crit Care Med. 2002;166(10):1338-1344.',
			doi: '10.1164/rccm.2107138',
		},
	],
	relatedIds: ['gcs', 'four-score', 'four-at', 'ciwa-ar'],
	text,
})
