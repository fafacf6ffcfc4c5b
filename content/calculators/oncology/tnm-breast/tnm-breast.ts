import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-breast.text'

const inputs = {
	tumor: { kind: 'choice', options: createTnmOptions(['t0', 'tis', 't1', 't2', 't3', 't4']) },
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1mi', 'n1', 'n2', 'n3']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1']) },
} as const satisfies Inputs

const STAGES = ['0', 'IA', 'IB', 'IIA', 'IIB', 'IIIA', 'IIIB', 'IIIC', 'IV'] as const

const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IV', metastasis: ['m1'] },
	{ stage: '0', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'IA', tumor: ['t1'], nodes: ['n0'] },
	{ stage: 'IB', tumor: ['t0', 't1'], nodes: ['n1mi'] },
	{ stage: 'IIA', tumor: ['t0', 't1'], nodes: ['n1'] },
	{ stage: 'IIA', tumor: ['t2'], nodes: ['n0'] },
	{ stage: 'IIB', tumor: ['t2'], nodes: ['n1mi', 'n1'] },
	{ stage: 'IIB', tumor: ['t3'], nodes: ['n0'] },
	{ stage: 'IIIA', tumor: ['t0', 't1', 't2'], nodes: ['n2'] },
	{ stage: 'IIIA', tumor: ['t3'], nodes: ['n1mi', 'n1', 'n2'] },
	{ stage: 'IIIB', tumor: ['t4'], nodes: ['n0', 'n1mi', 'n1', 'n2'] },
	{ stage: 'IIIC', tumor: ['t0', 't1', 't2', 't3', 't4'], nodes: ['n3'] },
]

export const tnmBreast = defineCalculator({
	id: 'tnm-breast',
	inputs,
	compute: (values) => computeTnmStage(inputs, values, STAGE_GROUPS),
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Breast. In: Amin MB, et al., eds. AJCC Cancer Staging Manual. 8th ed. Springer; 2017:589-628.',
		},
	],
	relatedIds: ['ecog', 'mascc', 'body-surface-area'],
	text,
})
