import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { findRange } from '@/lib/numbers/ranges'
import { text } from './timi-nstemi.text'

/** The composite end point at 14 days in the TIMI 11B test cohort, by total. Totals 0–1 and 6–7 are pooled. */
const EVENT_RATES = [
	{ percent: 4.7 },
	{ from: 2, percent: 8.3 },
	{ from: 3, percent: 13.2 },
	{ from: 4, percent: 19.9 },
	{ from: 5, percent: 26.2 },
	{ from: 6, percent: 40.9 },
]

const inputs = {
	age65OrOver: { kind: 'boolean', points: 1 },
	threeOrMoreRiskFactors: { kind: 'boolean', points: 1 },
	knownCoronaryStenosis: { kind: 'boolean', points: 1 },
	stDeviation: { kind: 'boolean', points: 1 },
	severeAngina: { kind: 'boolean', points: 1 },
	aspirinInPast7Days: { kind: 'boolean', points: 1 },
	elevatedCardiacMarkers: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

function computeScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const score = sumPoints(inputs, values)
	const { percent } = findRange(EVENT_RATES, score.value)
	return {
		...score,
		secondaryValues: [{ term: 'eventRate', amount: percent, quantity: quantities.percentage }],
	}
}

export const timiNstemi = defineCalculator({
	id: 'timi-nstemi',
	inputs,
	compute: computeScore,
	result: { kind: 'points', min: 0, max: 7 },
	bands: [
		{ key: 'low', severity: 'low' },
		{ key: 'intermediate', from: 3, severity: 'high' },
		{ key: 'high', from: 5, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Antman EM, et al. The TIMI risk score for unstable angina/non-ST elevation MI: a method for prognostication and therapeutic decision making. JAMA. 2000;284(7):835-842.',
			doi: '10.1001/jama.284.7.835',
		},
	],
	relatedIds: ['grace', 'heart-score', 'killip'],
	text,
})
