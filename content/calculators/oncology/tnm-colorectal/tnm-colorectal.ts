import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-colorectal.text'

const inputs = {
	tumor: { kind: 'choice', options: createTnmOptions(['tis', 't1', 't2', 't3', 't4a', 't4b']) },
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1a', 'n1b', 'n1c', 'n2a', 'n2b']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1a', 'm1b', 'm1c']) },
} as const satisfies Inputs

const STAGES = ['0', 'I', 'IIA', 'IIB', 'IIC', 'IIIA', 'IIIB', 'IIIC', 'IVA', 'IVB', 'IVC'] as const
const N1 = ['n1a', 'n1b', 'n1c'] as const

const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IVA', metastasis: ['m1a'] },
	{ stage: 'IVB', metastasis: ['m1b'] },
	{ stage: 'IVC', metastasis: ['m1c'] },
	{ stage: '0', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'I', tumor: ['t1', 't2'], nodes: ['n0'] },
	{ stage: 'IIA', tumor: ['t3'], nodes: ['n0'] },
	{ stage: 'IIB', tumor: ['t4a'], nodes: ['n0'] },
	{ stage: 'IIC', tumor: ['t4b'], nodes: ['n0'] },
	{ stage: 'IIIA', tumor: ['t1', 't2'], nodes: N1 },
	{ stage: 'IIIA', tumor: ['t1'], nodes: ['n2a'] },
	{ stage: 'IIIB', tumor: ['t3', 't4a'], nodes: N1 },
	{ stage: 'IIIB', tumor: ['t2', 't3'], nodes: ['n2a'] },
	{ stage: 'IIIB', tumor: ['t1', 't2'], nodes: ['n2b'] },
	{ stage: 'IIIC', tumor: ['t4a'], nodes: ['n2a'] },
	{ stage: 'IIIC', tumor: ['t3', 't4a'], nodes: ['n2b'] },
	{ stage: 'IIIC', tumor: ['t4b'], nodes: [...N1, 'n2a', 'n2b'] },
]

export const tnmColorectal = defineCalculator({
	id: 'tnm-colorectal',
	inputs,
	compute: (values) => computeTnmStage(inputs, values, STAGE_GROUPS),
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Colon and Rectum. In: Amin MB, et al., eds. AJCC Cancer Staging Manual. 8th ed. Springer; 2017:251-274.',
		},
	],
	relatedIds: ['ecog', 'tnm-stomach', 'tnm-pancreas'],
	text,
})
