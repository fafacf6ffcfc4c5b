import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './apfel.text'

const inputs = {
	sex: {
		kind: 'choice',
		options: [
			{ value: 'female', points: 1 },
			{ value: 'male', points: 0 },
		],
	},
	historyOfPonvOrMotionSickness: { kind: 'boolean', points: 1 },
	nonsmoker: { kind: 'boolean', points: 1 },
	postoperativeOpioids: { kind: 'boolean', points: 1 },
	child: { kind: 'boolean' },
} as const satisfies Inputs

function computeApfel(values: Values<typeof inputs>): Outcome<typeof text> {
	return values.child ? { reason: 'child' } : sumPoints(inputs, values)
}

export const apfel = defineCalculator({
	id: 'apfel',
	inputs,
	compute: computeApfel,
	result: { kind: 'points', min: 0, max: 4 },
	bands: [
		{ key: 'noFactor', severity: 'low' },
		{ key: 'oneFactor', from: 1, severity: 'low' },
		{ key: 'twoFactors', from: 2, severity: 'moderate' },
		{ key: 'threeFactors', from: 3, severity: 'high' },
		{ key: 'fourFactors', from: 4, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Apfel CC, et al. A simplified risk score for predicting postoperative nausea and vomiting: conclusions from cross-validations between two centers. Anesthesiology. 1999;91(3):693-700.',
			doi: '10.1097/00000542-199909000-00022',
		},
	],
	relatedIds: ['asa-physical-status', 'mallampati', 'rcri'],
	text,
})
