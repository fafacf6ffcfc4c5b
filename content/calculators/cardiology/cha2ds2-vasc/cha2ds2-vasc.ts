import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { cha2ds2Inputs } from '../cha2ds2-inputs'
import { text } from './cha2ds2-vasc.text'

const FEMALE_POINTS = 1

const inputs = {
	...cha2ds2Inputs,
	sex: {
		kind: 'choice',
		options: [
			{ value: 'female', points: FEMALE_POINTS },
			{ value: 'male', points: 0 },
		],
	},
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const score = sumPoints(inputs, values)
	const isSexOnlyItem = values.sex === 'female' && score.value === FEMALE_POINTS
	return { ...score, alerts: isSexOnlyItem ? ['sexOnly'] : [] }
}

export const cha2ds2Vasc = defineCalculator({
	id: 'cha2ds2-vasc',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 9 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'intermediate', from: 1, severity: 'moderate' },
		{ key: 'high', from: 2, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Lip GY, et al. Refining clinical risk stratification for predicting stroke and thromboembolism in atrial fibrillation using a novel risk factor-based approach: the Euro Heart Survey on Atrial Fibrillation. Chest. 2010;137(2):263-272.',
			doi: '10.1378/chest.09-1584',
		},
	],
	relatedIds: ['cha2ds2-va', 'has-bled', 'cockcroft-gault'],
	text,
})
