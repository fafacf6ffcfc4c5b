import { defineCalculator, type Band } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { createStageBands, findStage, type StageGroup } from '@/lib/calculation/staging'
import { createStageBreakdown } from '../stage-breakdown'
import { text } from './lugano.text'

const inputs = {
	lymphomaType: { kind: 'choice', options: [{ value: 'hodgkin' }, { value: 'non-hodgkin' }] },
	nodalExtent: {
		kind: 'choice',
		options: [{ value: 'none' }, { value: 'one-region' }, { value: 'one-side' }, { value: 'both-sides' }],
	},
	extranodalExtent: {
		kind: 'choice',
		options: [
			{ value: 'none' },
			{ value: 'contiguous' },
			{ value: 'separate-site' },
			{ value: 'disseminated' },
		],
	},
	bulkyDisease: { kind: 'boolean' },
	bSymptoms: { kind: 'boolean', isVisible: ({ lymphomaType }) => lymphomaType === 'hodgkin' },
} as const satisfies Inputs

type Stage = 'I' | 'IE' | 'II' | 'IIE' | 'III' | 'IV'

const STAGE_GROUPS: StageGroup<typeof inputs, Stage>[] = [
	{ stage: 'I', nodalExtent: ['one-region'], extranodalExtent: ['none'] },
	{ stage: 'IE', nodalExtent: ['none'], extranodalExtent: ['separate-site'] },
	{ stage: 'II', nodalExtent: ['one-side'], extranodalExtent: ['none'] },
	{ stage: 'IIE', nodalExtent: ['one-region', 'one-side'], extranodalExtent: ['contiguous'] },
	{ stage: 'III', nodalExtent: ['both-sides'], extranodalExtent: ['none'] },
	{ stage: 'IV', nodalExtent: ['both-sides'], extranodalExtent: ['contiguous'] },
	{ stage: 'IV', nodalExtent: ['one-region', 'one-side', 'both-sides'], extranodalExtent: ['separate-site'] },
	{ stage: 'IV', extranodalExtent: ['disseminated'] },
]

const BULKY_BANDS = [
	{ key: 'II-bulky', symbol: 'II', tier: 'II', severity: 'neutral' },
	{ key: 'IIE-bulky', symbol: 'IIE', tier: 'II', severity: 'neutral' },
] as const satisfies Band[]

function computeStage(values: Values<typeof inputs>): Outcome<typeof text> {
	const { lymphomaType, nodalExtent, extranodalExtent, bulkyDisease, bSymptoms } = values
	const stage = findStage(STAGE_GROUPS, values)
	if (stage === undefined)
		return { reason: extranodalExtent === 'none' ? 'noInvolvement' : 'extensionWithoutNodes' }

	const bulkyBand = bulkyDisease ? BULKY_BANDS.find(({ symbol }) => symbol === stage) : undefined
	const symptomSuffix = bSymptoms ? 'B' : 'A'
	const hasNodesOnOneSide = nodalExtent === 'one-region' || nodalExtent === 'one-side'
	return {
		value: bulkyBand?.key ?? stage,
		notation: lymphomaType === 'hodgkin' ? stage + symptomSuffix : undefined,
		breakdown: createStageBreakdown(inputs, values, STAGE_GROUPS),
		alerts: hasNodesOnOneSide && extranodalExtent === 'separate-site' ? ['possibleExtranodalPrimary'] : [],
	}
}

export const lugano = defineCalculator({
	id: 'lugano',
	inputs,
	compute: computeStage,
	result: { kind: 'class' },
	bands: [...createStageBands(['I', 'IE', 'II', 'IIE']), ...BULKY_BANDS, ...createStageBands(['III', 'IV'])],
	isStaging: true,
	sources: [
		{
			citation:
				'Cheson BD, et al. Recommendations for initial evaluation, staging, and response assessment of Hodgkin and non-Hodgkin lymphoma: the Lugano classification. J Clin Oncol. 2014;32(27):3059-3068.',
		},
	],
	relatedIds: ['ecog', 'r-iss', 'absolute-neutrophil-count', 'mascc'],
	text,
})
