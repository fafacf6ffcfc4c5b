import { defineCalculator } from '@/lib/calculation/calculator'
import type { ChoiceInput, Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'
import { text } from './injury-severity-score.text'

const SCORED_REGION_COUNT = 3
const MAXIMAL_AIS_GRADE = 6
const MAX_SCORE = 75

const REGIONS = ['headOrNeck', 'face', 'chest', 'abdomen', 'extremities', 'external'] as const

const aisInput = {
	kind: 'choice',
	isCompact: true,
	options: [
		{ value: '0', symbol: '0' },
		{ value: '1', symbol: '1' },
		{ value: '2', symbol: '2' },
		{ value: '3', symbol: '3' },
		{ value: '4', symbol: '4' },
		{ value: '5', symbol: '5' },
		{ value: '6', symbol: '6' },
	],
} as const satisfies ChoiceInput

const inputs = {
	headOrNeck: aisInput,
	face: aisInput,
	chest: aisInput,
	abdomen: aisInput,
	extremities: aisInput,
	external: aisInput,
} as const satisfies Inputs

function computeInjurySeverityScore(values: Values<typeof inputs>): Outcome<typeof text> {
	const injuries = REGIONS.map((region) => ({ region, grade: Number(values[region]) }))

	if (injuries.some(({ grade }) => grade === MAXIMAL_AIS_GRADE)) {
		return {
			value: MAX_SCORE,
			breakdown: [
				...REGIONS.map((region) => ({ input: region, symbol: `AIS ${values[region]}` })),
				{ term: 'maximalInjury', points: MAX_SCORE },
			],
		}
	}

	const worstInjuries = [...injuries]
		.sort((first, second) => second.grade - first.grade)
		.slice(0, SCORED_REGION_COUNT)
	const breakdown = injuries.map((injury): Row<typeof text> =>
		worstInjuries.includes(injury)
			? { input: injury.region, formula: formatFormula`${injury.grade}^2`, points: injury.grade ** 2 }
			: { input: injury.region, note: 'notCounted', points: 0 },
	)

	return { value: sumNumbers(worstInjuries.map(({ grade }) => grade ** 2)), breakdown }
}

export const injurySeverityScore = defineCalculator({
	id: 'injury-severity-score',
	inputs,
	compute: computeInjurySeverityScore,
	result: { kind: 'points', min: 0, max: MAX_SCORE },
	bands: [
		{ key: 'belowMajorTrauma', severity: 'neutral' },
		{ key: 'majorTrauma', above: 15, severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Baker SP, et al. The injury severity score: a method for describing patients with multiple injuries and evaluating emergency care. J Trauma. 1974;14(3):187-196.',
			doi: '10.1097/00005373-197403000-00001',
		},
	],
	relatedIds: ['revised-trauma-score', 'gcs', 'shock-index', 'burn-surface-area'],
	text,
})
