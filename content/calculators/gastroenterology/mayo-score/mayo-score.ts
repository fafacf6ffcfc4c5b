import { defineCalculator } from '@/lib/calculation/calculator'
import type { ChoiceInput, Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './mayo-score.text'

const MAX_REMISSION_SUBSCORE = 1

const activityInput = {
	kind: 'choice',
	options: [
		{ value: 'normal', points: 0 },
		{ value: 'mild', points: 1 },
		{ value: 'moderate', points: 2 },
		{ value: 'severe', points: 3 },
	],
} as const satisfies ChoiceInput

const inputs = {
	stoolFrequency: {
		kind: 'choice',
		options: [
			{ value: 'normal', points: 0 },
			{ value: '1-2-more', points: 1 },
			{ value: '3-4-more', points: 2 },
			{ value: '5-or-more', points: 3 },
		],
	},
	rectalBleeding: {
		kind: 'choice',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'streaks-less-than-half', points: 1 },
			{ value: 'obvious-most-of-the-time', points: 2 },
			{ value: 'blood-alone', points: 3 },
		],
	},
	endoscopy: activityInput,
	physicianGlobalAssessment: activityInput,
} as const satisfies Inputs

const activeDiseaseBands = [
	{ key: 'mild', from: 3, severity: 'moderate' },
	{ key: 'moderate', from: 6, severity: 'high' },
	{ key: 'severe', from: 11, severity: 'critical' },
] as const

function computeMayoScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const score = sumPoints(inputs, values)
	const hasHighSubscore = score.breakdown.some(({ points }) => points > MAX_REMISSION_SUBSCORE)
	return { ...score, bandGroup: hasHighSubscore ? 'highSubscore' : 'lowSubscores' }
}

export const mayoScore = defineCalculator({
	id: 'mayo-score',
	inputs,
	compute: computeMayoScore,
	result: { kind: 'points', min: 0, max: 12 },
	bands: [
		{ group: 'lowSubscores', key: 'remission', severity: 'low' },
		...activeDiseaseBands.map((band) => ({ ...band, group: 'lowSubscores' as const })),
		{ group: 'highSubscore', key: 'remissionNotMet', severity: 'moderate' },
		...activeDiseaseBands.map((band) => ({ ...band, group: 'highSubscore' as const })),
	],
	sources: [
		{
			citation:
				'Schroeder KW, et al. Coated oral 5-aminosalicylic acid therapy for mildly to moderately active ulcerative colitis. A randomized study. N Engl J Med. 1987;317(26):1625-1629.',
			doi: '10.1056/NEJM198712243172603',
		},
	],
	relatedIds: ['harvey-bradshaw', 'nrs-2002'],
	text,
})
