import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { sumPoints } from '@/lib/calculation/points'
import { text } from './sofa.text'

const ORGAN_FAILURE_POINTS = 3

// The option values are in mmHg, 10³/µL and mg/dL.
const inputs = {
	respiration: {
		kind: 'choice',
		options: [
			{ value: '400-or-over', points: 0 },
			{ value: 'under-400', points: 1 },
			{ value: 'under-300', points: 2 },
			{ value: 'under-200-with-support', points: 3 },
			{ value: 'under-100-with-support', points: 4 },
		],
	},
	coagulation: {
		kind: 'choice',
		options: [
			{ value: '150-or-over', points: 0 },
			{ value: 'under-150', points: 1 },
			{ value: 'under-100', points: 2 },
			{ value: 'under-50', points: 3 },
			{ value: 'under-20', points: 4 },
		],
	},
	liver: {
		kind: 'choice',
		options: [
			{ value: 'under-1.2', points: 0 },
			{ value: '1.2-1.9', points: 1 },
			{ value: '2.0-5.9', points: 2 },
			{ value: '6.0-11.9', points: 3 },
			{ value: '12.0-or-over', points: 4 },
		],
	},
	cardiovascular: {
		kind: 'choice',
		options: [
			{ value: 'no-hypotension', points: 0 },
			{ value: 'map-under-70', points: 1 },
			{ value: 'low-dose-dopamine-or-dobutamine', points: 2 },
			{ value: 'medium-dose-vasopressor', points: 3 },
			{ value: 'high-dose-vasopressor', points: 4 },
		],
	},
	centralNervousSystem: {
		kind: 'choice',
		options: [
			{ value: 'gcs-15', points: 0 },
			{ value: 'gcs-13-14', points: 1 },
			{ value: 'gcs-10-12', points: 2 },
			{ value: 'gcs-6-9', points: 3 },
			{ value: 'gcs-under-6', points: 4 },
		],
	},
	renal: {
		kind: 'choice',
		options: [
			{ value: 'under-1.2', points: 0 },
			{ value: '1.2-1.9', points: 1 },
			{ value: '2.0-3.4', points: 2 },
			{ value: '3.5-4.9-or-urine-under-500', points: 3 },
			{ value: '5.0-or-over-or-urine-under-200', points: 4 },
		],
	},
} as const satisfies Inputs

function computeSofa(values: Values<typeof inputs>): Outcome<typeof text> {
	const score = sumPoints(inputs, values)
	const hasOrganFailure = score.breakdown.some(({ points }) => points >= ORGAN_FAILURE_POINTS)
	return { ...score, alerts: hasOrganFailure ? ['organFailure'] : [] }
}

export const sofa = defineCalculator({
	id: 'sofa',
	inputs,
	compute: computeSofa,
	result: { kind: 'points', min: 0, max: 24 },
	bands: [{ key: 'total', severity: 'neutral' }],
	sources: [
		{
			citation:
				'Vincent JL, et al. The SOFA (Sepsis-related Organ Failure Assessment) score to describe organ dysfunction/failure. Intensive Care Med. 1996;22(7):707-710.',
			doi: '10.1007/BF01709751',
		},
	],
	relatedIds: ['qsofa', 'apache-ii', 'pf-ratio', 'gcs', 'mean-arterial-pressure'],
	text,
})
