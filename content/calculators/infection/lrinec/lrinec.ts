import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './lrinec.text'

const inputs = {
	elevatedCrp: { kind: 'boolean', points: 4 },
	whiteBloodCellCountRange: {
		kind: 'choice',
		options: [
			{ value: 'under-15', points: 0 },
			{ value: '15-25', points: 1 },
			{ value: 'over-25', points: 2 },
		],
	},
	hemoglobinRange: {
		kind: 'choice',
		options: [
			{ value: 'over-13.5', points: 0 },
			{ value: '11-13.5', points: 1 },
			{ value: 'under-11', points: 2 },
		],
	},
	sodiumUnder135: { kind: 'boolean', points: 2 },
	elevatedCreatinine: { kind: 'boolean', points: 2 },
	elevatedGlucose: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const lrinec = defineCalculator({
	id: 'lrinec',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 13 },
	bands: [
		{ key: 'lower', severity: 'moderate' },
		{ key: 'intermediate', from: 6, severity: 'high' },
		{ key: 'high', from: 8, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Wong CH, et al. The LRINEC (Laboratory Risk Indicator for Necrotizing Fasciitis) score: a tool for distinguishing necrotizing fasciitis from other soft tissue infections. Crit Care Med. 2004;32(7):1535-1541.',
			doi: '10.1097/01.CCM.0000129486.35458.7D',
		},
	],
	relatedIds: ['qsofa', 'sofa', 'sirs'],
	text,
})
