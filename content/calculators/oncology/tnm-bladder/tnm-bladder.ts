import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs } from '@/lib/calculation/input'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-bladder.text'

const inputs = {
	tumor: { kind: 'choice', options: createTnmOptions(['ta', 'tis', 't1', 't2', 't3', 't4a', 't4b']) },
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1', 'n2', 'n3']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1a', 'm1b']) },
} as const satisfies Inputs

const STAGES = ['0a', '0is', 'I', 'II', 'IIIA', 'IIIB', 'IVA', 'IVB'] as const

const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IVA', metastasis: ['m1a'] },
	{ stage: 'IVB', metastasis: ['m1b'] },
	{ stage: '0a', tumor: ['ta'], nodes: ['n0'] },
	{ stage: '0is', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'I', tumor: ['t1'], nodes: ['n0'] },
	{ stage: 'II', tumor: ['t2'], nodes: ['n0'] },
	{ stage: 'IIIA', tumor: ['t3', 't4a'], nodes: ['n0'] },
	{ stage: 'IIIA', tumor: ['t1', 't2', 't3', 't4a'], nodes: ['n1'] },
	{ stage: 'IIIB', tumor: ['t1', 't2', 't3', 't4a'], nodes: ['n2', 'n3'] },
	// Some reproductions of the table list T4b only with N0.
	{ stage: 'IVA', tumor: ['t4b'] },
]

export const tnmBladder = defineCalculator({
	id: 'tnm-bladder',
	inputs,
	compute: (values) => computeTnmStage(inputs, values, STAGE_GROUPS),
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Urinary Bladder. In: Amin MB, et al., eds. AJCC Cancer Staging Manual. 8th ed. Springer; 2017:757-765.',
		},
	],
	relatedIds: ['ecog', 'cockcroft-gault', 'tnm-kidney', 'tnm-prostate'],
	text,
})
