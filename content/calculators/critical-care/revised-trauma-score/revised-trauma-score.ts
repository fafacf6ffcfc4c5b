import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'
import { gcsTotalInput, MAX_GCS } from '../gcs-total'
import { text } from './revised-trauma-score.text'

const WEIGHTS = { gcs: 0.9368, systolicBloodPressure: 0.7326, respiratoryRate: 0.2908 }
const MAX_SCORE = 7.8408
const DECIMALS = 4
const TOP_CODE_MIN_GCS = 13

// The points are the coded values of the publication.
const inputs = {
	gcs: {
		...gcsTotalInput,
		points: {
			ranges: [
				{ points: 0 },
				{ from: 4, points: 1 },
				{ from: 6, points: 2 },
				{ from: 9, points: 3 },
				{ from: TOP_CODE_MIN_GCS, points: 4 },
			],
		},
	},
	systolicBloodPressure: {
		kind: 'number',
		quantity: quantities.bloodPressure,
		min: 0,
		points: {
			ranges: [
				{ points: 0 },
				{ from: 1, points: 1 },
				{ from: 50, points: 2 },
				{ from: 76, points: 3 },
				{ above: 89, points: 4 },
			],
		},
	},
	respiratoryRate: {
		kind: 'number',
		quantity: quantities.respiratoryRate,
		points: {
			ranges: [
				{ points: 0 },
				{ from: 1, points: 1 },
				{ from: 6, points: 2 },
				{ from: 10, points: 4 },
				{ above: 29, points: 3 },
			],
		},
	},
} as const satisfies Inputs

function computeRevisedTraumaScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const triageScore = sumPoints(inputs, values)
	const breakdown = triageScore.breakdown.map(({ input, range, points: code }) => ({
		input,
		range,
		formula: formatFormula`${WEIGHTS[input]} × ${code}`,
		amount: WEIGHTS[input] * code,
		decimals: DECIMALS,
	}))
	const hasUnscoredGcsDeficit = values.gcs >= TOP_CODE_MIN_GCS && values.gcs < MAX_GCS

	return {
		value: sumNumbers(breakdown.map(({ amount }) => amount)),
		breakdown,
		secondaryValues: [{ term: 'triageScore', amount: triageScore.value, decimals: 0 }],
		alerts: hasUnscoredGcsDeficit ? ['unscoredGcsDeficit'] : [],
	}
}

export const revisedTraumaScore = defineCalculator({
	id: 'revised-trauma-score',
	inputs,
	compute: computeRevisedTraumaScore,
	result: { kind: 'number', quantity: quantities.ratio, decimals: DECIMALS },
	bands: [
		{ key: 'severelyImpaired', severity: 'critical' },
		{ key: 'impaired', from: 4, severity: 'high' },
		{ key: 'maximum', from: MAX_SCORE, severity: 'low' },
	],
	sources: [
		{
			citation: 'Champion HR, et al. A revision of the Trauma Score. J Trauma. 1989;29(5):623-629.',
			doi: '10.1097/00005373-198905000-00017',
		},
	],
	relatedIds: ['injury-severity-score', 'gcs', 'shock-index'],
	text,
})
