import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-kidney.text'

const inputs = {
	tumor: {
		kind: 'choice',
		options: createTnmOptions(['t1a', 't1b', 't2a', 't2b', 't3a', 't3b', 't3c', 't4']),
	},
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1']) },
} as const satisfies Inputs

const STAGES = ['I', 'II', 'III', 'IV'] as const

const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IV', metastasis: ['m1'] },
	{ stage: 'I', tumor: ['t1a', 't1b'], nodes: ['n0'] },
	{ stage: 'II', tumor: ['t2a', 't2b'], nodes: ['n0'] },
	{ stage: 'III', tumor: ['t1a', 't1b', 't2a', 't2b'], nodes: ['n1'] },
	{ stage: 'III', tumor: ['t3a', 't3b', 't3c'] },
	{ stage: 'IV', tumor: ['t4'] },
]

export const tnmKidney = defineCalculator({
	id: 'tnm-kidney',
	inputs,
	compute: (values) => computeTnmStage(inputs, values, STAGE_GROUPS),
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Kidney. In: Amin MB, et al., eds. AJCC Cancer Staging Manual. 8th ed. Springer; 2017:739-748.',
		},
	],
	relatedIds: ['ecog', 'ckd-epi-creatinine', 'tnm-bladder'],
	text,
})
