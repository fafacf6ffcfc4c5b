import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { sumPoints } from '@/lib/calculation/points'
import { sexInput } from '../../common-inputs'
import { text } from './audit-c.text'

const inputs = {
	sex: sexInput,
	drinkingFrequency: {
		kind: 'choice',
		options: [
			{ value: 'never', points: 0 },
			{ value: 'monthly-or-less', points: 1 },
			{ value: '2-4-times-a-month', points: 2 },
			{ value: '2-3-times-a-week', points: 3 },
			{ value: '4-or-more-times-a-week', points: 4 },
		],
	},
	drinksOnTypicalDay: {
		kind: 'choice',
		options: [
			{ value: '1-2', points: 0 },
			{ value: '3-4', points: 1 },
			{ value: '5-6', points: 2 },
			{ value: '7-9', points: 3 },
			{ value: '10-or-more', points: 4 },
		],
	},
	sixOrMoreDrinksFrequency: {
		kind: 'choice',
		options: [
			{ value: 'never', points: 0 },
			{ value: 'less-than-monthly', points: 1 },
			{ value: 'monthly', points: 2 },
			{ value: 'weekly', points: 3 },
			{ value: 'daily-or-almost-daily', points: 4 },
		],
	},
} as const satisfies Inputs

export const auditC = defineCalculator({
	id: 'audit-c',
	inputs,
	compute: (values) => ({ ...sumPoints(inputs, values), bandGroup: values.sex }),
	result: { kind: 'points', min: 0, max: 12 },
	bands: [
		{ key: 'negative', group: 'female', severity: 'low' },
		{ key: 'positive', group: 'female', from: 3, severity: 'moderate' },
		{ key: 'negative', group: 'male', severity: 'low' },
		{ key: 'positive', group: 'male', from: 4, severity: 'moderate' },
	],
	sources: [
		{
			citation:
				'Bush K, et al. The AUDIT alcohol consumption questions (AUDIT-C): an effective brief screening test for problem drinking. Arch Intern Med. 1998;158(16):1789-1795.',
			doi: '10.1001/archinte.158.16.1789',
		},
		{
			citation:
				'Bradley KA, et al. AUDIT-C as a brief screen for alcohol misuse in primary care. Alcohol Clin Exp Res. 2007;31(7):1208-1217.',
		},
	],
	relatedIds: ['ciwa-ar', 'phq-9', 'fib-4', 'pack-years'],
	text,
})
