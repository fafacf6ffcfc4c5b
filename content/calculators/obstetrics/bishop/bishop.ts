import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './bishop.text'

const inputs = {
	dilation: {
		kind: 'choice',
		options: [
			{ value: 'closed', points: 0 },
			{ value: '1-2', points: 1 },
			{ value: '3-4', points: 2 },
			{ value: '5-or-over', points: 3 },
		],
	},
	effacement: {
		kind: 'choice',
		options: [
			{ value: '0-30', points: 0 },
			{ value: '40-50', points: 1 },
			{ value: '60-70', points: 2 },
			{ value: '80-or-over', points: 3 },
		],
	},
	station: {
		kind: 'choice',
		options: [
			{ value: 'minus-3', points: 0 },
			{ value: 'minus-2', points: 1 },
			{ value: 'minus-1-or-0', points: 2 },
			{ value: 'plus-1-or-plus-2', points: 3 },
		],
	},
	cervicalConsistency: {
		kind: 'choice',
		options: [
			{ value: 'firm', points: 0 },
			{ value: 'medium', points: 1 },
			{ value: 'soft', points: 2 },
		],
	},
	cervicalPosition: {
		kind: 'choice',
		options: [
			{ value: 'posterior', points: 0 },
			{ value: 'mid', points: 1 },
			{ value: 'anterior', points: 2 },
		],
	},
} as const satisfies Inputs

export const bishop = defineCalculator({
	id: 'bishop',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 13 },
	bands: [
		{ key: 'unfavorable', severity: 'moderate' },
		{ key: 'intermediate', from: 7, severity: 'neutral' },
		{ key: 'favorable', from: 9, severity: 'low' },
	],
	sources: [
		{ citation: 'Bishop EH. Pelvic scoring for elective induction. Obstet Gynecol. 1964;24:266-268.' },
	],
	relatedIds: ['estimated-fetal-weight', 'gestational-age-crl', 'apgar', 'perineal-tear'],
	text,
})
