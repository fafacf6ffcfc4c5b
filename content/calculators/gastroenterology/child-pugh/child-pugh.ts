import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './child-pugh.text'

const inputs = {
	encephalopathy: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 1 },
			{ value: 'grade-1-2', points: 2 },
			{ value: 'grade-3-4', points: 3 },
		],
	},
	ascites: {
		kind: 'choice',
		options: [
			{ value: 'absent', points: 1 },
			{ value: 'slight', points: 2 },
			{ value: 'moderate', points: 3 },
		],
	},
	bilirubinRange: {
		kind: 'choice',
		options: [
			{ value: 'under-2', points: 1 },
			{ value: '2-3', points: 2 },
			{ value: 'over-3', points: 3 },
		],
	},
	albuminRange: {
		kind: 'choice',
		options: [
			{ value: 'over-3.5', points: 1 },
			{ value: '2.8-3.5', points: 2 },
			{ value: 'under-2.8', points: 3 },
		],
	},
	inrRange: {
		kind: 'choice',
		options: [
			{ value: 'under-1.7', points: 1 },
			{ value: '1.7-2.3', points: 2 },
			{ value: 'over-2.3', points: 3 },
		],
	},
} as const satisfies Inputs

export const childPugh = defineCalculator({
	id: 'child-pugh',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 5, max: 15 },
	bands: [
		{ key: 'a', severity: 'low' },
		{ key: 'b', from: 7, severity: 'moderate' },
		{ key: 'c', from: 10, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Pugh RN, et al. Transection of the oesophagus for bleeding oesophageal varices. Br J Surg. 1973;60(8):646-649.',
			doi: '10.1002/bjs.1800600817',
		},
	],
	relatedIds: ['meld-3', 'meld-na', 'west-haven', 'fib-4'],
	text,
})
