import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-melanoma.text'

const inputs = {
	tumor: {
		kind: 'choice',
		options: createTnmOptions(['t0', 'tis', 't1a', 't1b', 't2a', 't2b', 't3a', 't3b', 't4a', 't4b']),
	},
	nodes: {
		kind: 'choice',
		options: createTnmOptions(['n0', 'n1a', 'n1b', 'n1c', 'n2a', 'n2b', 'n2c', 'n3a', 'n3b', 'n3c']),
	},
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1']) },
} as const satisfies Inputs

const STAGES = ['0', 'IA', 'IB', 'IIA', 'IIB', 'IIC', 'IIIA', 'IIIB', 'IIIC', 'IIID', 'IV'] as const
const N1 = ['n1a', 'n1b', 'n1c'] as const
const N2 = ['n2a', 'n2b', 'n2c'] as const
const N3 = ['n3a', 'n3b', 'n3c'] as const

const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IV', metastasis: ['m1'] },
	{ stage: '0', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'IA', tumor: ['t1a', 't1b'], nodes: ['n0'] },
	{ stage: 'IB', tumor: ['t2a'], nodes: ['n0'] },
	{ stage: 'IIA', tumor: ['t2b', 't3a'], nodes: ['n0'] },
	{ stage: 'IIB', tumor: ['t3b', 't4a'], nodes: ['n0'] },
	{ stage: 'IIC', tumor: ['t4b'], nodes: ['n0'] },
	{ stage: 'IIIA', tumor: ['t1a', 't1b', 't2a'], nodes: ['n1a', 'n2a'] },
	{ stage: 'IIIB', tumor: ['t0'], nodes: ['n1b', 'n1c'] },
	{ stage: 'IIIB', tumor: ['t1a', 't1b', 't2a'], nodes: ['n1b', 'n1c', 'n2b'] },
	{ stage: 'IIIB', tumor: ['t2b', 't3a'], nodes: [...N1, 'n2a', 'n2b'] },
	{ stage: 'IIIC', tumor: ['t0'], nodes: ['n2b', 'n2c', 'n3b', 'n3c'] },
	{ stage: 'IIIC', tumor: ['t1a', 't1b', 't2a', 't2b', 't3a'], nodes: ['n2c', ...N3] },
	{ stage: 'IIIC', tumor: ['t3b', 't4a'], nodes: [...N1, ...N2, ...N3] },
	{ stage: 'IIIC', tumor: ['t4b'], nodes: [...N1, ...N2] },
	{ stage: 'IIID', tumor: ['t4b'], nodes: N3 },
]

export const tnmMelanoma = defineCalculator({
	id: 'tnm-melanoma',
	inputs,
	compute: (values) => computeTnmStage(inputs, values, STAGE_GROUPS),
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Gershenwald JE, et al. Melanoma staging: Evidence-based changes in the American Joint Committee on Cancer eighth edition cancer staging manual. CA Cancer J Clin. 2017;67(6):472-492.',
			doi: '10.3322/caac.21409',
		},
	],
	relatedIds: ['ecog'],
	text,
})
