import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import { createStageBands, findStage, type StageGroup } from '@/lib/calculation/staging'
import { createStageBreakdown } from '../stage-breakdown'
import { text } from './figo-cervix.text'

const inputs = {
	localExtent: {
		kind: 'choice',
		options: [
			{ value: 'cervix' },
			{ value: 'upper-vagina' },
			{ value: 'parametrium' },
			{ value: 'lower-vagina' },
			{ value: 'pelvic-wall' },
			{ value: 'bladder-or-rectum' },
		],
	},
	invasionDepth: {
		kind: 'choice',
		options: [{ value: 'up-to-3-mm' }, { value: 'up-to-5-mm' }, { value: 'over-5-mm' }],
		isVisible: ({ localExtent }) => localExtent === 'cervix',
	},
	tumorSize: {
		kind: 'choice',
		options: [{ value: 'up-to-2-cm' }, { value: 'up-to-4-cm' }, { value: 'over-4-cm' }],
		isVisible: ({ localExtent, invasionDepth }) =>
			invasionDepth === 'over-5-mm' || localExtent === 'upper-vagina',
	},
	hydronephrosis: { kind: 'boolean' },
	nodes: { kind: 'choice', options: [{ value: 'none' }, { value: 'pelvic' }, { value: 'para-aortic' }] },
	nodeEvidence: {
		kind: 'choice',
		options: [{ value: 'imaging' }, { value: 'pathology' }],
		isVisible: ({ nodes }) => nodes === 'pelvic' || nodes === 'para-aortic',
	},
	distantMetastasis: { kind: 'boolean' },
} as const satisfies Inputs

const STAGES = [
	'IA1',
	'IA2',
	'IB1',
	'IB2',
	'IB3',
	'IIA1',
	'IIA2',
	'IIB',
	'IIIA',
	'IIIB',
	'IIIC1',
	'IIIC2',
	'IVA',
	'IVB',
] as const
const EVIDENCE_SUFFIXES = { imaging: 'r', pathology: 'p' }

// In descending order, so that the most advanced finding sets the stage.
const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IVB', distantMetastasis: [true] },
	{ stage: 'IVA', localExtent: ['bladder-or-rectum'] },
	{ stage: 'IIIC2', nodes: ['para-aortic'] },
	{ stage: 'IIIC1', nodes: ['pelvic'] },
	{ stage: 'IIIB', hydronephrosis: [true] },
	{ stage: 'IIIB', localExtent: ['pelvic-wall'] },
	{ stage: 'IIIA', localExtent: ['lower-vagina'] },
	{ stage: 'IIB', localExtent: ['parametrium'] },
	{ stage: 'IIA2', localExtent: ['upper-vagina'], tumorSize: ['over-4-cm'] },
	{ stage: 'IIA1', localExtent: ['upper-vagina'], tumorSize: ['up-to-2-cm', 'up-to-4-cm'] },
	{ stage: 'IB3', invasionDepth: ['over-5-mm'], tumorSize: ['over-4-cm'] },
	{ stage: 'IB2', invasionDepth: ['over-5-mm'], tumorSize: ['up-to-4-cm'] },
	{ stage: 'IB1', invasionDepth: ['over-5-mm'], tumorSize: ['up-to-2-cm'] },
	{ stage: 'IA2', invasionDepth: ['up-to-5-mm'], localExtent: ['cervix'] },
	{ stage: 'IA1', invasionDepth: ['up-to-3-mm'], localExtent: ['cervix'] },
]

function computeStage(values: Values<typeof inputs>): Outcome<typeof text> {
	const stage = requireValue(findStage(STAGE_GROUPS, values))
	return {
		value: stage,
		notation: stage.startsWith('IIIC')
			? stage + EVIDENCE_SUFFIXES[requireValue(values.nodeEvidence)]
			: undefined,
		breakdown: createStageBreakdown(inputs, values, STAGE_GROUPS),
	}
}

export const figoCervix = defineCalculator({
	id: 'figo-cervix',
	inputs,
	compute: computeStage,
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Bhatla N, et al. Revised FIGO staging for carcinoma of the cervix uteri. Int J Gynaecol Obstet. 2019;145(1):129-135.',
			doi: '10.1002/ijgo.12749',
		},
	],
	relatedIds: ['figo-ovary', 'ecog'],
	text,
})
