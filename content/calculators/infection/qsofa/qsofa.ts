import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './qsofa.text'

const inputs = {
	respiratoryRate22OrOver: { kind: 'boolean', points: 1 },
	alteredMentalStatus: { kind: 'boolean', points: 1 },
	systolicBloodPressure100OrUnder: { kind: 'boolean', points: 1 },
} as const satisfies Inputs

function computeQsofa(values: Values<typeof inputs>): Outcome<typeof text> {
	const score = sumPoints(inputs, values)
	return { ...score, alerts: score.value === 1 ? ['singleCriterion'] : [] }
}

export const qsofa = defineCalculator({
	id: 'qsofa',
	inputs,
	compute: computeQsofa,
	result: { kind: 'points', min: 0, max: 3 },
	bands: [
		{ key: 'belowThreshold', severity: 'low' },
		{ key: 'high', from: 2, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Seymour CW, et al. Assessment of clinical criteria for sepsis: for the Third International Consensus Definitions for Sepsis and Septic Shock (Sepsis-3). JAMA. 2016;315(8):762-774.',
			doi: '10.1001/jama.2016.0288',
		},
	],
	relatedIds: ['sofa', 'news2', 'sirs', 'gcs'],
	text,
})
