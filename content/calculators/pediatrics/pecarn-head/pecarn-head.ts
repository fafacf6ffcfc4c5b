import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, InputValues, Values } from '@/lib/calculation/input'
import type { InputRow, Outcome } from '@/lib/calculation/outcome'
import { text } from './pecarn-head.text'

const isUnderTwo = ({ ageGroup }: InputValues): boolean => ageGroup === 'under-2'
const isTwoOrOver = ({ ageGroup }: InputValues): boolean => ageGroup === '2-17'

const inputs = {
	ageGroup: { kind: 'choice', options: [{ value: 'under-2' }, { value: '2-17' }] },
	gcsUnder14: { kind: 'boolean', section: 'exclusions' },
	unscoredWarningSign: { kind: 'boolean', section: 'exclusions' },
	otherExclusion: { kind: 'boolean', section: 'exclusions' },
	alteredMentalStatus: { kind: 'boolean', section: 'highRisk' },
	palpableSkullFracture: { kind: 'boolean', section: 'highRisk', isVisible: isUnderTwo },
	basalSkullFractureSign: { kind: 'boolean', section: 'highRisk', isVisible: isTwoOrOver },
	nonFrontalHematoma: { kind: 'boolean', section: 'intermediateRisk', isVisible: isUnderTwo },
	unconscious5SecondsOrOver: { kind: 'boolean', section: 'intermediateRisk', isVisible: isUnderTwo },
	abnormalBehavior: { kind: 'boolean', section: 'intermediateRisk', isVisible: isUnderTwo },
	fallOver90Cm: { kind: 'boolean', section: 'intermediateRisk', isVisible: isUnderTwo },
	lossOfConsciousness: { kind: 'boolean', section: 'intermediateRisk', isVisible: isTwoOrOver },
	vomiting: { kind: 'boolean', section: 'intermediateRisk', isVisible: isTwoOrOver },
	severeHeadache: { kind: 'boolean', section: 'intermediateRisk', isVisible: isTwoOrOver },
	fallOver150Cm: { kind: 'boolean', section: 'intermediateRisk', isVisible: isTwoOrOver },
	otherSevereMechanism: { kind: 'boolean', section: 'intermediateRisk' },
} as const satisfies Inputs

type InputKey = keyof typeof inputs

const HIGH_RISK_PREDICTORS: InputKey[] = [
	'alteredMentalStatus',
	'palpableSkullFracture',
	'basalSkullFractureSign',
]
const INTERMEDIATE_RISK_PREDICTORS: InputKey[] = [
	'nonFrontalHematoma',
	'unconscious5SecondsOrOver',
	'abnormalBehavior',
	'fallOver90Cm',
	'lossOfConsciousness',
	'vomiting',
	'severeHeadache',
	'fallOver150Cm',
	'otherSevereMechanism',
]

/** Omits the predictors of the other age group, which are hidden and have no value. */
function listPredictorRows(values: InputValues, predictors: InputKey[]): InputRow<InputKey>[] {
	return predictors
		.filter((input) => values[input] !== undefined)
		.map((input) => ({ input, isMet: values[input] === true }))
}

function selectBand(isHighRisk: boolean, isIntermediateRisk: boolean): keyof typeof text.bands {
	if (isHighRisk) return 'high-risk'
	return isIntermediateRisk ? 'intermediate-risk' : 'very-low-risk'
}

function classifyRisk(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.gcsUnder14) return { reason: 'gcsUnder14' }
	// Not an exclusion of the study: without it, a child with only such a sign would be very low risk.
	if (values.unscoredWarningSign) return { reason: 'unscoredWarningSign' }
	if (values.otherExclusion) return { reason: 'otherExclusion' }

	const highRiskRows = listPredictorRows(values, HIGH_RISK_PREDICTORS)
	const intermediateRiskRows = listPredictorRows(values, INTERMEDIATE_RISK_PREDICTORS)
	const hasHighRiskPredictor = highRiskRows.some(({ isMet }) => isMet)
	const hasIntermediateRiskPredictor = intermediateRiskRows.some(({ isMet }) => isMet)

	return {
		value: selectBand(hasHighRiskPredictor, hasIntermediateRiskPredictor),
		breakdown: [
			{ input: 'ageGroup' },
			...highRiskRows,
			{ term: 'anyHighRiskPredictor', isMet: hasHighRiskPredictor },
			...intermediateRiskRows,
			{ term: 'anyIntermediateRiskPredictor', isMet: hasIntermediateRiskPredictor, note: 'tierOrder' },
		],
	}
}

export const pecarnHead = defineCalculator({
	id: 'pecarn-head',
	inputs,
	compute: classifyRisk,
	result: { kind: 'class' },
	bands: [
		{ key: 'very-low-risk', severity: 'low' },
		{ key: 'intermediate-risk', severity: 'moderate' },
		{ key: 'high-risk', severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Kuppermann N, et al. Identification of children at very low risk of clinically-important brain injuries after head trauma: a prospective cohort study. Lancet. 2009;374(9696):1160-1170.',
			doi: '10.1016/S0140-6736(09)61558-0',
		},
	],
	relatedIds: ['pediatric-gcs', 'gcs', 'canadian-ct-head', 'nexus-c-spine'],
	text,
})
