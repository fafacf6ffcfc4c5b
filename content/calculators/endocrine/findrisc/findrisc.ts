import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './findrisc.text'

const inputs = {
	ageGroup: {
		kind: 'choice',
		section: 'body',
		options: [
			{ value: 'under-45', points: 0 },
			{ value: '45-54', points: 2 },
			{ value: '55-64', points: 3 },
			{ value: '65-or-over', points: 4 },
		],
	},
	bmiRange: {
		kind: 'choice',
		section: 'body',
		options: [
			{ value: 'under-25', points: 0 },
			{ value: '25-30', points: 1 },
			{ value: 'over-30', points: 3 },
		],
	},
	waistCircumferenceRange: {
		kind: 'choice',
		section: 'body',
		options: [
			{ value: 'low', points: 0 },
			{ value: 'intermediate', points: 3 },
			{ value: 'high', points: 4 },
		],
	},
	physicallyActive: { kind: 'boolean', section: 'lifestyle', points: 0, pointsIfNo: 2 },
	dailyVegetablesOrFruit: { kind: 'boolean', section: 'lifestyle', points: 0, pointsIfNo: 1 },
	bloodPressureMedication: { kind: 'boolean', section: 'history', points: 2 },
	historyOfHighGlucose: { kind: 'boolean', section: 'history', points: 5 },
	familyHistoryOfDiabetes: {
		kind: 'choice',
		section: 'history',
		options: [
			{ value: 'none', points: 0 },
			{ value: 'second-degree', points: 3 },
			{ value: 'first-degree', points: 5 },
		],
	},
	knownDiabetes: { kind: 'boolean', section: 'history' },
} as const satisfies Inputs

function computeFindrisc(values: Values<typeof inputs>): Outcome<typeof text> {
	return values.knownDiabetes ? { reason: 'knownDiabetes' } : sumPoints(inputs, values)
}

export const findrisc = defineCalculator({
	id: 'findrisc',
	inputs,
	compute: computeFindrisc,
	result: { kind: 'points', min: 0, max: 26 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'slightlyElevated', from: 7, severity: 'low' },
		{ key: 'moderate', from: 12, severity: 'moderate' },
		{ key: 'high', from: 15, severity: 'high' },
		{ key: 'veryHigh', above: 20, severity: 'high' },
	],
	sources: [
		{
			citation:
				'Lindström J, Tuomilehto J. The diabetes risk score: a practical tool to predict type 2 diabetes risk. Diabetes Care. 2003;26(3):725-731.',
			doi: '10.2337/diacare.26.3.725',
		},
		{
			citation:
				'Saaristo T, et al. Cross-sectional evaluation of the Finnish Diabetes Risk Score: a tool to identify undetected type 2 diabetes, abnormal glucose tolerance and metabolic syndrome. Diab Vasc Dis Res. 2005;2(2):67-72.',
		},
	],
	relatedIds: ['bmi', 'homa-ir', 'estimated-average-glucose', 'score2'],
	text,
})
