import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './kocher.text'

const inputs = {
	fever: { kind: 'boolean', points: 1 },
	nonWeightBearing: { kind: 'boolean', points: 1 },
	elevatedEsr: { kind: 'boolean', points: 1 },
	leukocytosis: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const kocher = defineCalculator({
	id: 'kocher',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 4 },
	bands: [
		{ key: 'very-low', severity: 'low' },
		{ key: 'low', from: 1, severity: 'moderate' },
		{ key: 'intermediate', from: 2, severity: 'high' },
		{ key: 'high', from: 3, severity: 'critical' },
		{ key: 'very-high', from: 4, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Kocher MS, et al. Differentiating between septic arthritis and transient synovitis of the hip in children: an evidence-based clinical prediction algorithm. J Bone Joint Surg Am. 1999;81(12):1662-1670.',
			doi: '10.2106/00004623-199912000-00002',
		},
	],
	relatedIds: ['salter-harris', 'absolute-neutrophil-count'],
	text,
})
