import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './harvey-bradshaw.text'

const complicationInput = { kind: 'boolean', section: 'complications', points: 1 } as const

const inputs = {
	generalWellBeing: {
		kind: 'choice',
		section: 'previousDay',
		options: [
			{ value: 'very-well', points: 0 },
			{ value: 'slightly-below-par', points: 1 },
			{ value: 'poor', points: 2 },
			{ value: 'very-poor', points: 3 },
			{ value: 'terrible', points: 4 },
		],
	},
	abdominalPain: {
		kind: 'choice',
		section: 'previousDay',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'mild', points: 1 },
			{ value: 'moderate', points: 2 },
			{ value: 'severe', points: 3 },
		],
	},
	liquidStoolsPerDay: { kind: 'number', section: 'previousDay', quantity: quantities.count, max: 50 },
	abdominalMass: {
		kind: 'choice',
		section: 'examination',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'dubious', points: 1 },
			{ value: 'definite', points: 2 },
			{ value: 'definite-and-tender', points: 3 },
		],
	},
	arthralgia: complicationInput,
	uveitis: complicationInput,
	erythemaNodosum: complicationInput,
	aphthousUlcers: complicationInput,
	pyodermaGangrenosum: complicationInput,
	analFissure: complicationInput,
	newFistula: complicationInput,
	abscess: complicationInput,
} as const satisfies Inputs

function computeIndex(values: Values<typeof inputs>): Outcome<typeof text> {
	const { liquidStoolsPerDay, abscess, newFistula, uveitis } = values
	return {
		...sumPoints(inputs, values, { liquidStoolsPerDay }),
		alerts: abscess || newFistula || uveitis ? ['urgentComplication'] : [],
	}
}

export const harveyBradshaw = defineCalculator({
	id: 'harvey-bradshaw',
	inputs,
	compute: computeIndex,
	result: { kind: 'points', min: 0 },
	bands: [
		{ key: 'remission', severity: 'low' },
		{ key: 'mild', from: 5, severity: 'moderate' },
		{ key: 'moderate', from: 8, severity: 'high' },
		{ key: 'severe', above: 16, severity: 'critical' },
	],
	sources: [
		{
			citation:
				"Harvey RF, Bradshaw JM. A simple index of Crohn's-disease activity. Lancet. 1980;1(8167):514.",
			doi: '10.1016/S0140-6736(80)92767-1',
		},
	],
	relatedIds: ['mayo-score', 'nrs-2002'],
	text,
})
