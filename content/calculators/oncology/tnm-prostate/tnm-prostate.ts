import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, InputValues, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { createStageBands, createTnmOptions, type StageGroup } from '@/lib/calculation/staging'
import { findRange, formatRange } from '@/lib/numbers/ranges'
import { defineQuantity } from '@/lib/units/quantity'
import { computeTnmStage } from '../tnm'
import { text } from './tnm-prostate.text'

const psa = defineQuantity({
	id: 'psa',
	name: text.inputs.psa.label,
	units: [
		{ id: 'ng/mL', factor: 1, decimals: 2 },
		{ id: 'ug/L', label: 'µg/L', factor: 1, decimals: 2 },
	],
	min: 0,
	max: 50000,
})

/** PSA and grade group do not change the stage of N1 or M1 disease, which may have had no prostate biopsy. */
function needsPsaAndGrade({ nodes, metastasis }: InputValues): boolean {
	return nodes !== 'n1' && metastasis !== 'm1'
}

const inputs = {
	tumor: {
		kind: 'choice',
		options: [
			{ value: 't1', symbol: 'cT1' },
			{ value: 't2a', symbol: 'cT2a' },
			{ value: 't2b', symbol: 'cT2b' },
			{ value: 't2c', symbol: 'cT2c' },
			{ value: 'pt2', symbol: 'pT2' },
			{ value: 't3', symbol: 'T3' },
			{ value: 't4', symbol: 'T4' },
		],
	},
	nodes: { kind: 'choice', options: createTnmOptions(['n0', 'n1']) },
	metastasis: { kind: 'choice', options: createTnmOptions(['m0', 'm1']) },
	psa: { kind: 'number', quantity: psa, isVisible: needsPsaAndGrade },
	gradeGroup: {
		kind: 'choice',
		options: [
			{ value: '1', symbol: 'GG1' },
			{ value: '2', symbol: 'GG2' },
			{ value: '3', symbol: 'GG3' },
			{ value: '4', symbol: 'GG4' },
			{ value: '5', symbol: 'GG5' },
		],
		isVisible: needsPsaAndGrade,
	},
} as const satisfies Inputs

const STAGES = ['I', 'IIA', 'IIB', 'IIC', 'IIIA', 'IIIB', 'IIIC', 'IVA', 'IVB'] as const
const PSA_RANGES = [{ key: 'low' }, { key: 'intermediate', from: 10 }, { key: 'high', from: 20 }]

type PrognosticGroup = StageGroup<typeof inputs, (typeof STAGES)[number]> & { psaRange?: string[] }

// The first matching row applies, so each row implies that no higher stage was reached.
const STAGE_GROUPS: PrognosticGroup[] = [
	{ stage: 'IVB', metastasis: ['m1'] },
	{ stage: 'IVA', nodes: ['n1'] },
	{ stage: 'IIIC', gradeGroup: ['5'] },
	{ stage: 'IIIB', tumor: ['t3', 't4'], gradeGroup: ['1', '2', '3', '4'] },
	{ stage: 'IIIA', psaRange: ['high'] },
	{ stage: 'IIC', gradeGroup: ['3', '4'] },
	{ stage: 'IIB', gradeGroup: ['2'] },
	{ stage: 'IIA', psaRange: ['intermediate'] },
	{ stage: 'IIA', tumor: ['t2b', 't2c'], gradeGroup: ['1'] },
	{ stage: 'I', tumor: ['t1', 't2a', 'pt2'], psaRange: ['low'] },
]

function computeStage(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.psa === undefined) return computeTnmStage(inputs, values, STAGE_GROUPS)

	const psaRange = findRange(PSA_RANGES, values.psa)
	const outcome = computeTnmStage(inputs, { ...values, psaRange: psaRange.key }, STAGE_GROUPS)
	if ('reason' in outcome) return outcome

	const range = { text: formatRange(PSA_RANGES, psaRange) }
	return {
		...outcome,
		breakdown: outcome.breakdown.map((row) => (row.input === 'psa' ? { ...row, range } : row)),
	}
}

export const tnmProstate = defineCalculator({
	id: 'tnm-prostate',
	inputs,
	compute: computeStage,
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Prostate. In: Amin MB, et al., eds. AJCC Cancer Staging Manual. 8th ed. Springer; 2017:715-726.',
		},
	],
	relatedIds: ['isup-grade-group', 'ipss', 'ecog', 'tnm-bladder'],
	text,
})
