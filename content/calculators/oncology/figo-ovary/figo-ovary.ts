import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, InputValues } from '@/lib/calculation/input'
import { requireValue } from '@/lib/calculation/require-value'
import { createStageBands, findStage, type StageGroup } from '@/lib/calculation/staging'
import { createStageBreakdown } from '../stage-breakdown'
import { text } from './figo-ovary.text'

function isConfinedToAdnexa({ pelvicExtent }: InputValues): boolean {
	return pelvicExtent === 'one-side' || pelvicExtent === 'both-sides'
}

const inputs = {
	pelvicExtent: {
		kind: 'choice',
		options: [
			{ value: 'one-side' },
			{ value: 'both-sides' },
			{ value: 'uterus-or-adnexa' },
			{ value: 'other-pelvic-tissue' },
		],
	},
	surgicalSpill: { kind: 'boolean', isVisible: isConfinedToAdnexa },
	ruptureOrSurfaceTumor: { kind: 'boolean', isVisible: isConfinedToAdnexa },
	positivePeritonealCytology: { kind: 'boolean', isVisible: isConfinedToAdnexa },
	retroperitonealNodes: {
		kind: 'choice',
		options: [{ value: 'none' }, { value: 'up-to-10-mm' }, { value: 'over-10-mm' }],
	},
	extrapelvicPeritoneum: {
		kind: 'choice',
		options: [{ value: 'none' }, { value: 'microscopic' }, { value: 'up-to-2-cm' }, { value: 'over-2-cm' }],
	},
	distantSpread: {
		kind: 'choice',
		options: [{ value: 'none' }, { value: 'pleural-cytology' }, { value: 'metastasis' }],
	},
} as const satisfies Inputs

const STAGES = [
	'IA',
	'IB',
	'IC1',
	'IC2',
	'IC3',
	'IIA',
	'IIB',
	'IIIA1(i)',
	'IIIA1(ii)',
	'IIIA2',
	'IIIB',
	'IIIC',
	'IVA',
	'IVB',
] as const

// In descending order, so that the most advanced finding sets the stage.
const STAGE_GROUPS: StageGroup<typeof inputs, (typeof STAGES)[number]>[] = [
	{ stage: 'IVB', distantSpread: ['metastasis'] },
	{ stage: 'IVA', distantSpread: ['pleural-cytology'] },
	{ stage: 'IIIC', extrapelvicPeritoneum: ['over-2-cm'] },
	{ stage: 'IIIB', extrapelvicPeritoneum: ['up-to-2-cm'] },
	{ stage: 'IIIA2', extrapelvicPeritoneum: ['microscopic'] },
	{ stage: 'IIIA1(ii)', retroperitonealNodes: ['over-10-mm'] },
	{ stage: 'IIIA1(i)', retroperitonealNodes: ['up-to-10-mm'] },
	{ stage: 'IIB', pelvicExtent: ['other-pelvic-tissue'] },
	{ stage: 'IIA', pelvicExtent: ['uterus-or-adnexa'] },
	{ stage: 'IC3', positivePeritonealCytology: [true] },
	{ stage: 'IC2', ruptureOrSurfaceTumor: [true] },
	{ stage: 'IC1', surgicalSpill: [true] },
	{ stage: 'IB', pelvicExtent: ['both-sides'] },
	{ stage: 'IA', pelvicExtent: ['one-side'] },
]

export const figoOvary = defineCalculator({
	id: 'figo-ovary',
	inputs,
	compute: (values) => ({
		value: requireValue(findStage(STAGE_GROUPS, values)),
		breakdown: createStageBreakdown(inputs, values, STAGE_GROUPS),
	}),
	result: { kind: 'class' },
	bands: createStageBands(STAGES),
	isStaging: true,
	sources: [
		{
			citation:
				'Prat J; FIGO Committee on Gynecologic Oncology. Staging classification for cancer of the ovary, fallopian tube, and peritoneum. Int J Gynaecol Obstet. 2014;124(1):1-5.',
		},
	],
	relatedIds: ['risk-of-malignancy-index', 'figo-cervix', 'ecog'],
	text,
})
