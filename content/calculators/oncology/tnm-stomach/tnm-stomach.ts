import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-stomach.text'

const inputs = {
	stagingBasis: { kind: 'choice', options: [{ value: 'clinical' }, { value: 'pathological' }] },
	tumor: { kind: 'choice', options: createTnmOptions(['tis', 't1', 't2', 't3', 't4a', 't4b']) },
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1', 'n2', 'n3a', 'n3b']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1']) },
	afterNeoadjuvantTherapy: { kind: 'boolean' },
} as const satisfies Inputs

const CLINICAL_STAGES = ['0', 'I', 'IIA', 'IIB', 'III', 'IVA', 'IVB'] as const
const PATHOLOGICAL_STAGES = ['0', 'IA', 'IB', 'IIA', 'IIB', 'IIIA', 'IIIB', 'IIIC', 'IV'] as const
const POSITIVE_NODES = ['n1', 'n2', 'n3a', 'n3b'] as const

const CLINICAL_GROUPS: StageGroup<typeof inputs, (typeof CLINICAL_STAGES)[number]>[] = [
	{ stage: 'IVB', metastasis: ['m1'] },
	{ stage: '0', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'I', tumor: ['t1', 't2'], nodes: ['n0'] },
	{ stage: 'IIA', tumor: ['t1', 't2'], nodes: POSITIVE_NODES },
	{ stage: 'IIB', tumor: ['t3', 't4a'], nodes: ['n0'] },
	{ stage: 'III', tumor: ['t3', 't4a'], nodes: POSITIVE_NODES },
	{ stage: 'IVA', tumor: ['t4b'] },
]

const PATHOLOGICAL_GROUPS: StageGroup<typeof inputs, (typeof PATHOLOGICAL_STAGES)[number]>[] = [
	{ stage: 'IV', metastasis: ['m1'] },
	{ stage: '0', tumor: ['tis'], nodes: ['n0'] },
	{ stage: 'IA', tumor: ['t1'], nodes: ['n0'] },
	{ stage: 'IB', tumor: ['t1'], nodes: ['n1'] },
	{ stage: 'IB', tumor: ['t2'], nodes: ['n0'] },
	{ stage: 'IIA', tumor: ['t1'], nodes: ['n2'] },
	{ stage: 'IIA', tumor: ['t2'], nodes: ['n1'] },
	{ stage: 'IIA', tumor: ['t3'], nodes: ['n0'] },
	{ stage: 'IIB', tumor: ['t1'], nodes: ['n3a'] },
	{ stage: 'IIB', tumor: ['t2'], nodes: ['n2'] },
	{ stage: 'IIB', tumor: ['t3'], nodes: ['n1'] },
	{ stage: 'IIB', tumor: ['t4a'], nodes: ['n0'] },
	{ stage: 'IIIA', tumor: ['t2'], nodes: ['n3a'] },
	{ stage: 'IIIA', tumor: ['t3'], nodes: ['n2'] },
	{ stage: 'IIIA', tumor: ['t4a'], nodes: ['n1', 'n2'] },
	{ stage: 'IIIA', tumor: ['t4b'], nodes: ['n0'] },
	{ stage: 'IIIB', tumor: ['t1', 't2'], nodes: ['n3b'] },
	{ stage: 'IIIB', tumor: ['t3', 't4a'], nodes: ['n3a'] },
	{ stage: 'IIIB', tumor: ['t4b'], nodes: ['n1', 'n2'] },
	{ stage: 'IIIC', tumor: ['t3', 't4a'], nodes: ['n3b'] },
	{ stage: 'IIIC', tumor: ['t4b'], nodes: ['n3a', 'n3b'] },
]

const TABLES = {
	clinical: { prefix: 'c', stageGroups: CLINICAL_GROUPS },
	pathological: { prefix: 'p', stageGroups: PATHOLOGICAL_GROUPS },
}

function computeStage(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.afterNeoadjuvantTherapy) return { reason: 'afterNeoadjuvantTherapy' }

	const { prefix, stageGroups } = TABLES[values.stagingBasis]
	const outcome = computeTnmStage(inputs, values, stageGroups)
	if ('reason' in outcome) return outcome
	return { ...outcome, bandGroup: values.stagingBasis, notation: prefix + outcome.notation }
}

export const tnmStomach = defineCalculator({
	id: 'tnm-stomach',
	inputs,
	compute: computeStage,
	result: { kind: 'class' },
	bands: [
		...createStageBands(CLINICAL_STAGES).map((band) => ({ ...band, group: 'clinical' as const })),
		...createStageBands(PATHOLOGICAL_STAGES).map((band) => ({ ...band, group: 'pathological' as const })),
	],
	isStaging: true,
	sources: [
		{
			citation:
				'Stomach. In: Amin MB, et al., eds. AJCC Cancer Staging Manual. 8th ed. Springer; 2017:203-220.',
		},
	],
	relatedIds: ['ecog', 'nrs-2002', 'tnm-colorectal', 'tnm-pancreas'],
	text,
})
