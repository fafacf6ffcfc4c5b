import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { isBelow } from '@/lib/numbers/compare'
import { ADULT_AGE } from '../../common-inputs'
import { text } from './grace.text'

// `heartRate` and `systolicBloodPressure` can be 0 in cardiac arrest.
const inputs = {
	age: {
		kind: 'number',
		section: 'presentation',
		quantity: quantities.age,
		points: {
			ranges: [
				{ points: 0 },
				{ from: 30, points: 8 },
				{ from: 40, points: 25 },
				{ from: 50, points: 41 },
				{ from: 60, points: 58 },
				{ from: 70, points: 75 },
				{ from: 80, points: 91 },
				{ from: 90, points: 100 },
			],
		},
	},
	heartRate: {
		kind: 'number',
		section: 'presentation',
		quantity: quantities.heartRate,
		min: 0,
		points: {
			ranges: [
				{ points: 0 },
				{ from: 50, points: 3 },
				{ from: 70, points: 9 },
				{ from: 90, points: 15 },
				{ from: 110, points: 24 },
				{ from: 150, points: 38 },
				{ from: 200, points: 46 },
			],
		},
	},
	systolicBloodPressure: {
		kind: 'number',
		section: 'presentation',
		quantity: quantities.bloodPressure,
		min: 0,
		points: {
			ranges: [
				{ points: 58 },
				{ from: 80, points: 53 },
				{ from: 100, points: 43 },
				{ from: 120, points: 34 },
				{ from: 140, points: 24 },
				{ from: 160, points: 10 },
				{ from: 200, points: 0 },
			],
		},
	},
	killipClass: {
		kind: 'choice',
		section: 'presentation',
		options: [
			{ value: 'class-i', symbol: 'I', points: 0 },
			{ value: 'class-ii', symbol: 'II', points: 20 },
			{ value: 'class-iii', symbol: 'III', points: 39 },
			{ value: 'class-iv', symbol: 'IV', points: 59 },
		],
	},
	cardiacArrestAtAdmission: { kind: 'boolean', section: 'presentation', points: 39 },
	creatinine: {
		kind: 'number',
		section: 'tests',
		quantity: quantities.creatinine,
		points: {
			unit: 'mg/dL',
			ranges: [
				{ points: 1 },
				{ from: 0.4, points: 4 },
				{ from: 0.8, points: 7 },
				{ from: 1.2, points: 10 },
				{ from: 1.6, points: 13 },
				{ from: 2, points: 21 },
				{ from: 4, points: 28 },
			],
		},
	},
	elevatedCardiacMarkers: { kind: 'boolean', section: 'tests', points: 14 },
	stDeviation: { kind: 'boolean', section: 'tests', points: 28 },
	stElevationInfarction: {
		kind: 'boolean',
		section: 'tests',
		isVisible: ({ stDeviation }) => stDeviation === true,
	},
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	if (isBelow(values.age, ADULT_AGE)) return { reason: 'child' }

	const isUnstable =
		values.cardiacArrestAtAdmission || values.killipClass === 'class-iii' || values.killipClass === 'class-iv'
	return {
		...sumPoints(inputs, values),
		bandGroup: values.stElevationInfarction ? 'stElevation' : 'nonStElevation',
		alerts: isUnstable ? ['unstable'] : [],
	}
}

export const grace = defineCalculator({
	id: 'grace',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 1, max: 372 },
	bands: [
		{ key: 'low', group: 'nonStElevation', severity: 'low' },
		{ key: 'intermediate', group: 'nonStElevation', from: 109, severity: 'moderate' },
		{ key: 'high', group: 'nonStElevation', above: 140, severity: 'critical' },
		{ key: 'stemi', group: 'stElevation', severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Granger CB, et al. Predictors of hospital mortality in the Global Registry of Acute Coronary Events. Arch Intern Med. 2003;163(19):2345-2353.',
			doi: '10.1001/archinte.163.19.2345',
		},
	],
	relatedIds: ['timi-nstemi', 'heart-score', 'killip'],
	text,
})
