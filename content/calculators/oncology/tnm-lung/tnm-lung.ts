import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { OCCULT_STAGE } from '../stage-breakdown'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-lung.text'

const inputs = {
	tumor: {
		kind: 'choice',
		options: [
			{ value: 'tx', symbol: 'TX' },
			...createTnmOptions(['tis', 't1mi', 't1a', 't1b', 't1c', 't2a', 't2b', 't3', 't4']),
		],
	},
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1', 'n2a', 'n2b', 'n3']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1a', 'm1b', 'm1c1', 'm1c2']) },
} as const satisfies Inputs

const STAGES = ['0', 'IA1', 'IA2', 'IA3', 'IB', 'IIA', 'IIB', 'IIIA', 'IIIB', 'IIIC', 'IVA', 'IVB'] as const
const T1 = ['t1mi', 't1a', 't1b', 't1c'] as const
const T2 = ['t2a', 't2b'] as const

const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number] | typeof OCCULT_STAGE>[] = [
	{ stage: 'IVA', metastasis: ['m1a', 'm1b'] },
	{ stage: 'IVB', metastasis: ['m1c1', 'm1c2'] },
	{ stage: OCCULT_STAGE, tumor: ['tx'], nodes: ['n0'] },
	{ stage: '0', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'IA1', tumor: ['t1mi', 't1a'], nodes: ['n0'] },
	{ stage: 'IA2', tumor: ['t1b'], nodes: ['n0'] },
	{ stage: 'IA3', tumor: ['t1c'], nodes: ['n0'] },
	{ stage: 'IB', tumor: ['t2a'], nodes: ['n0'] },
	{ stage: 'IIA', tumor: ['t2b'], nodes: ['n0'] },
	{ stage: 'IIA', tumor: T1, nodes: ['n1'] },
	{ stage: 'IIB', tumor: ['t3'], nodes: ['n0'] },
	{ stage: 'IIB', tumor: T2, nodes: ['n1'] },
	{ stage: 'IIB', tumor: T1, nodes: ['n2a'] },
	{ stage: 'IIIA', tumor: ['t4'], nodes: ['n0'] },
	{ stage: 'IIIA', tumor: ['t3', 't4'], nodes: ['n1'] },
	{ stage: 'IIIA', tumor: [...T2, 't3'], nodes: ['n2a'] },
	{ stage: 'IIIA', tumor: T1, nodes: ['n2b'] },
	{ stage: 'IIIB', tumor: ['t4'], nodes: ['n2a'] },
	{ stage: 'IIIB', tumor: [...T2, 't3', 't4'], nodes: ['n2b'] },
	{ stage: 'IIIB', tumor: [...T1, ...T2], nodes: ['n3'] },
	{ stage: 'IIIC', tumor: ['t3', 't4'], nodes: ['n3'] },
]

export const tnmLung = defineCalculator({
	id: 'tnm-lung',
	inputs,
	compute: (values) => computeTnmStage(inputs, values, STAGE_GROUPS),
	result: { kind: 'class' },
	bands: [{ key: OCCULT_STAGE, severity: 'neutral', tier: 'TX' }, ...createStageBands(STAGES)],
	isStaging: true,
	sources: [
		{
			citation:
				'Rami-Porta R, et al. The International Association for the Study of Lung Cancer Lung Cancer Staging Project: Proposals for Revision of the TNM Stage Groups in the Forthcoming (Ninth) Edition of the TNM Classification for Lung Cancer. J Thorac Oncol. 2024;19(7):1007-1027.',
			doi: '10.1016/j.jtho.2024.02.011',
		},
	],
	relatedIds: ['ecog', 'pack-years', 'gold-copd'],
	text,
})
