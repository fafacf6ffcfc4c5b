import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-pancreas.text'

const inputs = {
	tumor: { kind: 'choice', options: createTnmOptions(['tis', 't1', 't2', 't3', 't4']) },
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1', 'n2']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1']) },
} as const satisfies Inputs

const STAGES = ['0', 'IA', 'IB', 'IIA', 'IIB', 'III', 'IV'] as const

const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IV', metastasis: ['m1'] },
	{ stage: '0', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'IA', tumor: ['t1'], nodes: ['n0'] },
	{ stage: 'IB', tumor: ['t2'], nodes: ['n0'] },
	{ stage: 'IIA', tumor: ['t3'], nodes: ['n0'] },
	{ stage: 'IIB', tumor: ['t1', 't2', 't3'], nodes: ['n1'] },
	{ stage: 'III', tumor: ['t1', 't2', 't3'], nodes: ['n2'] },
	{ stage: 'III', tumor: ['t4'] },
]

export const tnmPancreas = defineCalculator({
	id: 'tnm-pancreas',
	inputs,
	compute: (values) => computeTnmStage(inputs, values, STAGE_GROUPS),
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Exocrine Pancreas. In: Amin MB, et al., eds. AJCC Cancer Staging Manual. 8th ed. Springer; 2017:337-347.',
		},
	],
	relatedIds: ['ecog', 'nrs-2002', 'tnm-stomach'],
	text,
})
