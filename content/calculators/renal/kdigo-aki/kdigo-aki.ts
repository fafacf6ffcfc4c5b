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
		options: [
			{ value: 'within-48-hours' },
			{ value: 'within-7-days' },
			{ value: 'over-7-days-after-acute-onset' },
			{ value: 'over-7-days' },
		],
		isVisible: ({ baselineCreatinine, creatinine }) =>
			baselineCreatinine !== undefined && creatinine !== undefined,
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
	/** The stage that the size of the rise gives, however long it took. */
	readonly stage: number
	/** Whether the rise was fast enough to define AKI. */
	readonly isAcute?: boolean
	readonly hasRisenToStage3Level?: boolean
	readonly rows: Row<typeof text>[]
}

type Alert = keyof typeof text.alerts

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
	const meetsRiseCriterion = riseStage > 0 && interval === 'within-48-hours'
	const meetsRatioCriterion =
		ratioStage > 0 && (interval === 'within-48-hours' || interval === 'within-7-days')

	return {
		stage: Math.max(riseStage, ratioStage),
		isAcute: meetsRiseCriterion || meetsRatioCriterion || interval === 'over-7-days-after-acute-onset',
		hasRisenToStage3Level: isAbove(rise, 0) && isAtLeast(creatinine, STAGE_3_CREATININE),
		rows: [
			{ term: 'change', amount: rise, quantity: quantities.creatinine },
			{ term: 'riseCriterion', isMet: meetsRiseCriterion },
			{
				term: 'ratio',
				formula: formatFormula`${creatinine} µmol/L ÷ ${baselineCreatinine} µmol/L`,
				amount: ratio,
			},
			{ term: 'ratioCriterion', note: 'ratioStages', isMet: meetsRatioCriterion },
			{ input: 'interval', note: 'timeWindows' },
		],
	}
}

/** Returns the warnings for a patient who does not meet the definition of AKI. */
function listUnstagedAlerts(
	{ creatinine = 0, pediatricEgfrUnder35 }: Values<typeof inputs>,
	{ stage }: CreatinineAssessment,
): Alert[] {
	const alerts: Alert[] = []
	if (stage === 3 || isAtLeast(creatinine, STAGE_3_CREATININE) || pediatricEgfrUnder35) {
		alerts.push('severeImpairment')
	}
	if (stage > 0) alerts.push('riseOutsideWindow')
	return alerts
}

function computeStage(values: Values<typeof inputs>): Outcome<typeof text> {
	const { urineOutput, renalReplacementTherapy } = values
	const urineStage = URINE_STAGES[urineOutput]
	const hasCreatinine = values.creatinine !== undefined
	const hasBaseline = values.baselineCreatinine !== undefined
	const isStage3AtAnyCreatinine = renalReplacementTherapy || urineStage === 3
	if (!isStage3AtAnyCreatinine) {
		if (hasCreatinine !== hasBaseline) return { reason: 'unpairedCreatinine' }
		if (!hasCreatinine && urineOutput === 'not-measured') return { reason: 'noMeasurement' }
	}

	// The time windows belong to the definition. Once it is met, KDIGO stages the whole episode.
	const assessment = assessCreatinine(values)
	const meetsDefinition = assessment.isAcute === true || urineStage > 0
	const measuredStage = meetsDefinition ? Math.max(1, assessment.stage, urineStage) : 0
	const meetsLevelCriterion = meetsDefinition && assessment.hasRisenToStage3Level === true
	const meetsPediatricCriterion = meetsDefinition && values.pediatricEgfrUnder35
	const stage = renalReplacementTherapy || meetsLevelCriterion || meetsPediatricCriterion ? 3 : measuredStage

	return {
		value: String(stage),
		breakdown: [
			...assessment.rows,
			{ input: 'urineOutput', note: 'urineStages', isMet: urineStage > 0 },
			{ term: 'levelCriterion', note: 'stage3WithDefinition', isMet: meetsLevelCriterion },
			{ input: 'pediatricEgfrUnder35', note: 'stage3WithDefinition', isMet: meetsPediatricCriterion },
			{ input: 'renalReplacementTherapy', note: 'alwaysStage3', isMet: renalReplacementTherapy },
		],
		alerts: stage === 0 ? listUnstagedAlerts(values, assessment) : [],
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
