import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, PointTable, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './news2.text'

const RED_SCORE_POINTS = 3
const URGENT_TOTAL = 5
const EMERGENCY_TOTAL = 7

const SPO2_SCALE_1: PointTable = {
	ranges: [{ points: 3 }, { from: 92, points: 2 }, { from: 94, points: 1 }, { from: 96, points: 0 }],
}
const SPO2_SCALE_2_ON_AIR: PointTable = {
	ranges: [{ points: 3 }, { from: 84, points: 2 }, { from: 86, points: 1 }, { from: 88, points: 0 }],
}
const SPO2_SCALE_2_ON_OXYGEN: PointTable = {
	ranges: [
		...SPO2_SCALE_2_ON_AIR.ranges,
		{ from: 93, points: 1 },
		{ from: 95, points: 2 },
		{ from: 97, points: 3 },
	],
}

const inputs = {
	respiratoryRate: {
		kind: 'number',
		section: 'breathing',
		quantity: quantities.respiratoryRate,
		points: {
			ranges: [
				{ points: 3 },
				{ from: 9, points: 1 },
				{ from: 12, points: 0 },
				{ from: 21, points: 2 },
				{ from: 25, points: 3 },
			],
		},
	},
	spo2Scale: { kind: 'choice', section: 'breathing', options: [{ value: 'scale-1' }, { value: 'scale-2' }] },
	spo2: { kind: 'number', section: 'breathing', quantity: quantities.oxygenSaturation },
	supplementalOxygen: { kind: 'boolean', section: 'breathing', points: 2 },
	systolicBloodPressure: {
		kind: 'number',
		section: 'circulation',
		quantity: quantities.bloodPressure,
		points: {
			ranges: [
				{ points: 3 },
				{ from: 91, points: 2 },
				{ from: 101, points: 1 },
				{ from: 111, points: 0 },
				{ from: 220, points: 3 },
			],
		},
	},
	heartRate: {
		kind: 'number',
		section: 'circulation',
		quantity: quantities.heartRate,
		points: {
			ranges: [
				{ points: 3 },
				{ from: 41, points: 1 },
				{ from: 51, points: 0 },
				{ from: 91, points: 1 },
				{ from: 111, points: 2 },
				{ from: 131, points: 3 },
			],
		},
	},
	consciousness: {
		kind: 'choice',
		section: 'general',
		options: [
			{ value: 'alert', points: 0 },
			{ value: 'cvpu', points: 3 },
		],
	},
	temperature: {
		kind: 'number',
		section: 'general',
		quantity: quantities.temperature,
		points: {
			ranges: [
				{ points: 3 },
				{ from: 35.1, points: 1 },
				{ from: 36.1, points: 0 },
				{ from: 38.1, points: 1 },
				{ from: 39.1, points: 2 },
			],
		},
	},
	under16OrPregnant: { kind: 'boolean', section: 'general' },
} as const satisfies Inputs

function getSpo2Table({ spo2Scale, supplementalOxygen }: Values<typeof inputs>): PointTable {
	if (spo2Scale === 'scale-1') return SPO2_SCALE_1
	return supplementalOxygen ? SPO2_SCALE_2_ON_OXYGEN : SPO2_SCALE_2_ON_AIR
}

function computeNews2(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.under16OrPregnant) return { reason: 'childOrPregnancy' }

	const score = sumPoints(inputs, values, { spo2: getSpo2Table(values) })
	const hasRedScore = score.breakdown.some(({ points }) => points === RED_SCORE_POINTS)
	return hasRedScore
		? { ...score, bandGroup: 'redScore', alerts: ['redScore'] }
		: { ...score, bandGroup: 'noRedScore' }
}

export const news2 = defineCalculator({
	id: 'news2',
	inputs,
	compute: computeNews2,
	result: { kind: 'points', min: 0, max: 20 },
	bands: [
		{ key: 'low', group: 'noRedScore', severity: 'low' },
		{ key: 'medium', group: 'noRedScore', from: URGENT_TOTAL, severity: 'high' },
		{ key: 'high', group: 'noRedScore', from: EMERGENCY_TOTAL, severity: 'critical' },
		{ key: 'lowMedium', group: 'redScore', severity: 'moderate' },
		{ key: 'medium', group: 'redScore', from: URGENT_TOTAL, severity: 'high' },
		{ key: 'high', group: 'redScore', from: EMERGENCY_TOTAL, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Royal College of Physicians. National Early Warning Score (NEWS) 2: Standardising the assessment of acute-illness severity in the NHS. Updated report of a working party. London: RCP; 2017.',
		},
	],
	relatedIds: ['qsofa', 'sofa', 'shock-index', 'four-at'],
	text,
})
