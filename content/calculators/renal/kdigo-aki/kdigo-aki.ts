import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome, Row } from '@/lib/calculation/outcome'
import { isAbove, isAtLeast } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { findRange } from '@/lib/numbers/ranges'
import { convertToSi } from '@/lib/units/convert'
import { text } from './kdigo-aki.text'

/** In µmol/L. KDIGO prints both units, and 0.3 mg/dL (26.52 µmol/L) reaches this value. */
const ABSOLUTE_RISE = 26.5
const STAGE_3_CREATININE = convertToSi(4, quantities.creatinine, 'mg/dL')
/** Creatinine as a multiple of the baseline. Stage 0 means that the criterion is not met. */
const RATIO_STAGES = [{ stage: 0 }, { from: 1.5, stage: 1 }, { from: 2, stage: 2 }, { from: 3, stage: 3 }]
const URINE_STAGES = {
	'not-measured': 0,
	'no-oliguria': 0,
	'oliguria-6-hours': 1,
	'oliguria-12-hours': 2,
	'severe-oliguria-24-hours': 3,
	'anuria-12-hours': 3,
}

const inputs = {
	baselineCreatinine: { kind: 'number', quantity: quantities.creatinine, isOptional: true },
	creatinine: { kind: 'number', quantity: quantities.creatinine, isOptional: true },
	interval: {
		kind: 'choice',
		options: [{ value: 'within-48-hours' }, { value: 'within-7-days' }, { value: 'over-7-days' }],
		isVisible: ({ creatinine }) => creatinine !== undefined,
	},
	urineOutput: {
		kind: 'choice',
		options: [
			{ value: 'not-measured' },
			{ value: 'no-oliguria' },
			{ value: 'oliguria-6-hours' },
			{ value: 'oliguria-12-hours' },
			{ value: 'severe-oliguria-24-hours' },
			{ value: 'anuria-12-hours' },
		],
	},
	renalReplacementTherapy: { kind: 'boolean' },
	pediatricEgfrUnder35: { kind: 'boolean' },
} as const satisfies Inputs

interface CreatinineAssessment {
	readonly stage: number
	readonly hasRisenToStage3Level?: boolean
	readonly hasRisenOutsideWindow?: boolean
	readonly rows: Row<typeof text>[]
}

function assessCreatinine({
	baselineCreatinine,
	creatinine,
	interval,
}: Values<typeof inputs>): CreatinineAssessment {
	if (baselineCreatinine === undefined || creatinine === undefined) return { stage: 0, rows: [] }

	const rise = creatinine - baselineCreatinine
	const ratio = creatinine / baselineCreatinine
	const riseStage = isAtLeast(rise, ABSOLUTE_RISE) ? 1 : 0
	const ratioStage = findRange(RATIO_STAGES, ratio).stage
	const acuteRiseStage = interval === 'within-48-hours' ? riseStage : 0
	const acuteRatioStage = interval === 'over-7-days' ? 0 : ratioStage
	const stage = Math.max(acuteRiseStage, acuteRatioStage)

	return {
		stage,
		hasRisenToStage3Level: isAbove(rise, 0) && isAtLeast(creatinine, STAGE_3_CREATININE),
		hasRisenOutsideWindow: Math.max(riseStage, ratioStage) > stage,
		rows: [
			{ term: 'change', amount: rise, quantity: quantities.creatinine },
			{ term: 'riseCriterion', isMet: acuteRiseStage > 0 },
			{
				term: 'ratio',
				formula: formatFormula`${creatinine} µmol/L ÷ ${baselineCreatinine} µmol/L`,
				amount: ratio,
			},
			{ term: 'ratioCriterion', note: 'ratioStages', isMet: acuteRatioStage > 0 },
		],
	}
}

function computeStage(values: Values<typeof inputs>): Outcome<typeof text> {
	const { urineOutput, renalReplacementTherapy } = values
	const hasCreatinine = values.creatinine !== undefined
	const hasBaseline = values.baselineCreatinine !== undefined
	if (hasCreatinine !== hasBaseline) return { reason: 'unpairedCreatinine' }
	if (!hasCreatinine && urineOutput === 'not-measured' && !renalReplacementTherapy) {
		return { reason: 'noMeasurement' }
	}

	const assessment = assessCreatinine(values)
	const urineStage = URINE_STAGES[urineOutput]
	const measuredStage = Math.max(assessment.stage, urineStage)
	const meetsDefinition = measuredStage > 0
	const meetsLevelCriterion = meetsDefinition && assessment.hasRisenToStage3Level === true
	const meetsPediatricCriterion = meetsDefinition && values.pediatricEgfrUnder35
	const isStage3 = renalReplacementTherapy || meetsLevelCriterion || meetsPediatricCriterion

	return {
		value: isStage3 ? '3' : String(measuredStage),
		breakdown: [
			...assessment.rows,
			{ input: 'urineOutput', note: 'urineStages', isMet: urineStage > 0 },
			{ term: 'levelCriterion', note: 'stage3WithDefinition', isMet: meetsLevelCriterion },
			{ input: 'pediatricEgfrUnder35', note: 'stage3WithDefinition', isMet: meetsPediatricCriterion },
			{ input: 'renalReplacementTherapy', note: 'alwaysStage3', isMet: renalReplacementTherapy },
		],
		alerts: assessment.hasRisenOutsideWindow ? ['riseOutsideWindow'] : [],
	}
}

export const kdigoAki = defineCalculator({
	id: 'kdigo-aki',
	inputs,
	compute: computeStage,
	result: { kind: 'class' },
	bands: [
		{ key: '0', severity: 'low' },
		{ key: '1', symbol: '1', severity: 'moderate' },
		{ key: '2', symbol: '2', severity: 'high' },
		{ key: '3', symbol: '3', severity: 'critical' },
	],
	sources: [
		{
			citation:
				'Kidney Disease: Improving Global Outcomes (KDIGO) Acute Kidney Injury Work Group. KDIGO Clinical Practice Guideline for Acute Kidney Injury. Kidney Int Suppl. 2012;2(1):1-138.',
		},
	],
	relatedIds: ['fena', 'kdigo-ckd', 'bedside-schwartz', 'sofa'],
	text,
})
