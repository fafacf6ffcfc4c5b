import { defineCalculator } from '@/lib/calculation/calculator'
import { listAnswers } from '@/lib/calculation/classes'
import type { ChoiceInput, Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './ipss.text'

const frequencyInput = {
	kind: 'choice',
	section: 'symptoms',
	isCompact: true,
	options: [
		{ value: 'not-at-all', symbol: '0', points: 0 },
		{ value: 'less-than-1-in-5', symbol: '1', points: 1 },
		{ value: 'less-than-half', symbol: '2', points: 2 },
		{ value: 'about-half', symbol: '3', points: 3 },
		{ value: 'more-than-half', symbol: '4', points: 4 },
		{ value: 'almost-always', symbol: '5', points: 5 },
	],
} as const satisfies ChoiceInput

const inputs = {
	incompleteEmptying: frequencyInput,
	urinaryFrequency: frequencyInput,
	intermittency: frequencyInput,
	urgency: frequencyInput,
	weakStream: frequencyInput,
	straining: frequencyInput,
	nocturia: {
		kind: 'choice',
		section: 'symptoms',
		isCompact: true,
		options: [
			{ value: 'none', symbol: '0', points: 0 },
			{ value: 'once', symbol: '1', points: 1 },
			{ value: 'twice', symbol: '2', points: 2 },
			{ value: 'three-times', symbol: '3', points: 3 },
			{ value: 'four-times', symbol: '4', points: 4 },
			{ value: 'five-or-more-times', symbol: '5', points: 5 },
		],
	},
	qualityOfLife: {
		kind: 'choice',
		section: 'unscored',
		isCompact: true,
		isOptional: true,
		options: [
			{ value: 'very-content', symbol: '0' },
			{ value: 'content', symbol: '1' },
			{ value: 'fairly-content', symbol: '2' },
			{ value: 'undecided', symbol: '3' },
			{ value: 'fairly-troubled', symbol: '4' },
			{ value: 'troubled', symbol: '5' },
			{ value: 'very-troubled', symbol: '6' },
		],
	},
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	return {
		...sumPoints(inputs, values),
		secondaryValues: listAnswers({ qualityOfLife: inputs.qualityOfLife }, values),
	}
}

export const ipss = defineCalculator({
	id: 'ipss',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 35 },
	bands: [
		{ key: 'mild', severity: 'low' },
		{ key: 'moderate', from: 8, severity: 'moderate' },
		{ key: 'severe', from: 20, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Barry MJ, et al. The American Urological Association symptom index for benign prostatic hyperplasia. J Urol. 1992;148(5):1549-1557.',
			doi: '10.1016/S0022-5347(17)36966-5',
		},
	],
	relatedIds: ['ckd-epi-creatinine', 'isup-grade-group'],
	text,
})
