import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './mascc.text'

const inputs = {
	burdenOfIllness: {
		kind: 'choice',
		options: [
			{ value: 'none-or-mild', points: 5 },
			{ value: 'moderate', points: 3 },
			{ value: 'severe', points: 0 },
		],
	},
	noHypotension: { kind: 'boolean', points: 5 },
	noCopd: { kind: 'boolean', points: 4 },
	solidTumorOrNoPreviousFungalInfection: { kind: 'boolean', points: 4 },
	noDehydration: { kind: 'boolean', points: 3 },
	outpatient: { kind: 'boolean', points: 3 },
	ageUnder60: { kind: 'boolean', points: 2 },
} as const satisfies Inputs

export const mascc = defineCalculator({
	id: 'mascc',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 26 },
	bands: [
		{ key: 'high', severity: 'critical' },
		{ key: 'low', from: 21, severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'Klastersky J, et al. The Multinational Association for Supportive Care in Cancer risk index: a multinational scoring system for identifying low-risk febrile neutropenic cancer patients. J Clin Oncol. 2000;18(16):3038-3051.',
			doi: '10.1200/JCO.2000.18.16.3038',
		},
	],
	relatedIds: ['absolute-neutrophil-count', 'qsofa', 'ecog'],
	text,
})
