import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './isth-dic.text'

const inputs = {
	noPredisposingDisorder: { kind: 'boolean' },
	plateletCountRange: {
		kind: 'choice',
		options: [
			{ value: '100-or-over', points: 0 },
			{ value: '50-99', points: 1 },
			{ value: 'under-50', points: 2 },
		],
	},
	fibrinMarker: {
		kind: 'choice',
		options: [
			{ value: 'no-increase', points: 0 },
			{ value: 'moderate-increase', points: 2 },
			{ value: 'strong-increase', points: 3 },
		],
	},
	prothrombinTimeProlongation: {
		kind: 'choice',
		options: [
			{ value: 'under-3', points: 0 },
			{ value: '3-to-under-6', points: 1 },
			{ value: '6-or-over', points: 2 },
		],
	},
	lowFibrinogen: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.noPredisposingDisorder) return { reason: 'noPredisposingDisorder' }
	return sumPoints(inputs, values)
}

export const isthDic = defineCalculator({
	id: 'isth-dic',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 8 },
	bands: [
		{ key: 'belowThreshold', severity: 'moderate' },
		{ key: 'overt', from: 5, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Iba T, et al. Updated definition and scoring of disseminated intravascular coagulation in 2025: communication from the ISTH SSC Subcommittee on Disseminated Intravascular Coagulation. J Thromb Haemost. 2025;23(7):2356-2362.',
			doi: '10.1016/j.jtha.2025.03.038',
		},
		{
			citation:
				'Taylor FB Jr, et al. Towards definition, clinical and laboratory criteria, and a scoring system for disseminated intravascular coagulation. Thromb Haemost. 2001;86(5):1327-1330.',
		},
	],
	relatedIds: ['plasmic', 'four-ts', 'sofa'],
	text,
})
