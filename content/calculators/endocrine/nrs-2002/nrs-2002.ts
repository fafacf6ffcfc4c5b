import { defineCalculator } from '@/lib/calculation/calculator'
import type { ChoiceInput, Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './nrs-2002.text'

const gradeInput = {
	kind: 'choice',
	options: [
		{ value: 'absent', points: 0 },
		{ value: 'mild', points: 1 },
		{ value: 'moderate', points: 2 },
		{ value: 'severe', points: 3 },
	],
} as const satisfies ChoiceInput

const inputs = {
	nutritionalImpairment: gradeInput,
	diseaseSeverity: gradeInput,
	age70OrOver: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

export const nrs2002 = defineCalculator({
	id: 'nrs-2002',
	inputs,
	compute: (values) => sumPoints(inputs, values),
	result: { kind: 'points', min: 0, max: 7 },
	bands: [
		{ key: 'belowThreshold', severity: 'low' },
		{ key: 'atRisk', from: 3, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Kondrup J, et al. Nutritional risk screening (NRS 2002): a new method based on an analysis of controlled clinical trials. Clin Nutr. 2003;22(3):321-336.',
			doi: '10.1016/S0261-5614(02)00214-5',
		},
	],
	relatedIds: ['bmi', 'ideal-body-weight', 'norton', 'apache-ii'],
	text,
})
