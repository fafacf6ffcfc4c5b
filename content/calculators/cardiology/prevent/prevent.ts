import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, InputValues, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import { isAtLeast, isBelow, isWithin } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { sexInput } from '../../common-inputs'
import {
	centerValue,
	encodeBoolean,
	multiplyPredictors,
	PREDICTOR_DECIMALS,
	sumContributions,
	type Predictor,
} from '../linear-predictor'
import { CENTERING, EQUATIONS, KNOTS, type PredictorKey } from './prevent.coefficients'
import { text } from './prevent.text'

/** The cholesterol ranges, in mmol/L, enclose the published 130–320 and 20–100 mg/dL. */
const VALID_RANGES = [
	{ key: 'age', min: 30, max: 79 },
	{ key: 'systolicBloodPressure', min: 90, max: 200 },
	{ key: 'totalCholesterol', min: 3.36, max: 8.28 },
	{ key: 'hdlCholesterol', min: 0.517, max: 2.59 },
	{ key: 'bmi', min: 18.5, max: 39.9 },
	{ key: 'egfr', min: 15, max: 140 },
] as const
const SEVERE_SYSTOLIC_PRESSURE_FROM = 180
const REDUCED_EGFR_BELOW = 60

const usesBmi = ({ outcome }: InputValues): boolean => outcome === 'heart-failure'
const usesLipids = (values: InputValues): boolean => !usesBmi(values)

const inputs = {
	outcome: {
		kind: 'choice',
		options: [{ value: 'total-cvd' }, { value: 'ascvd' }, { value: 'heart-failure' }],
	},
	age: { kind: 'number', section: 'person', quantity: quantities.age },
	sex: { ...sexInput, section: 'person' },
	knownCardiovascularDisease: { kind: 'boolean', section: 'history' },
	diabetes: { kind: 'boolean', section: 'history' },
	currentSmoker: { kind: 'boolean', section: 'history' },
	antihypertensiveUse: { kind: 'boolean', section: 'history' },
	statinUse: { kind: 'boolean', section: 'history', isVisible: usesLipids },
	systolicBloodPressure: { kind: 'number', section: 'measurements', quantity: quantities.bloodPressure },
	totalCholesterol: {
		kind: 'number',
		section: 'measurements',
		quantity: quantities.cholesterol,
		isVisible: usesLipids,
	},
	hdlCholesterol: {
		kind: 'number',
		section: 'measurements',
		quantity: quantities.cholesterol,
		isVisible: usesLipids,
	},
	bmi: { kind: 'number', section: 'measurements', quantity: quantities.bodyMassIndex, isVisible: usesBmi },
	egfr: { kind: 'number', section: 'measurements', quantity: quantities.egfr },
} as const satisfies Inputs

type Predictors = Partial<Record<PredictorKey, Predictor>>

function createLipidPredictors(values: Values<typeof inputs>): Predictors {
	const hdlCholesterol = requireValue(values.hdlCholesterol)
	const nonHdl = centerValue(requireValue(values.totalCholesterol) - hdlCholesterol, CENTERING.nonHdl)
	const statinUse = encodeBoolean(requireValue(values.statinUse))
	return {
		nonHdl,
		hdl: centerValue(hdlCholesterol, CENTERING.hdl),
		statinUse,
		treatedNonHdl: multiplyPredictors(statinUse, nonHdl),
	}
}

function createBmiPredictors(bmi: number): Predictors {
	return {
		bmiLow: centerValue(Math.min(bmi, KNOTS.bmi), CENTERING.bmiLow),
		bmiHigh: centerValue(Math.max(bmi, KNOTS.bmi), CENTERING.bmiHigh),
	}
}

function createPredictors(values: Values<typeof inputs>): Predictors & { age: Predictor } {
	const { systolicBloodPressure, egfr } = values
	const sbpHigh = centerValue(Math.max(systolicBloodPressure, KNOTS.sbp), CENTERING.sbpHigh)
	const antihypertensiveUse = encodeBoolean(values.antihypertensiveUse)
	return {
		...(usesBmi(values) ? createBmiPredictors(requireValue(values.bmi)) : createLipidPredictors(values)),
		age: centerValue(values.age, CENTERING.age),
		sbpLow: centerValue(Math.min(systolicBloodPressure, KNOTS.sbp), CENTERING.sbpLow),
		sbpHigh,
		diabetes: encodeBoolean(values.diabetes),
		currentSmoker: encodeBoolean(values.currentSmoker),
		egfrLow: centerValue(Math.min(egfr, KNOTS.egfr), CENTERING.egfrLow),
		egfrHigh: centerValue(Math.max(egfr, KNOTS.egfr), CENTERING.egfrHigh),
		antihypertensiveUse,
		treatedSbpHigh: multiplyPredictors(antihypertensiveUse, sbpHigh),
	}
}

function listAlerts({
	systolicBloodPressure,
	diabetes,
	egfr,
}: Values<typeof inputs>): (keyof typeof text.alerts)[] {
	const alerts: (keyof typeof text.alerts)[] = []
	if (isAtLeast(systolicBloodPressure, SEVERE_SYSTOLIC_PRESSURE_FROM)) alerts.push('severeHypertension')
	if (diabetes || isBelow(egfr, REDUCED_EGFR_BELOW)) alerts.push('diabetesOrReducedEgfr')
	return alerts
}

function computeRisk(values: Values<typeof inputs>): Outcome<typeof text> {
	if (values.knownCardiovascularDisease) return { reason: 'knownDisease' }
	for (const range of VALID_RANGES) {
		const value = values[range.key]
		if (value !== undefined && !isWithin(value, range)) return { reason: `${range.key}OutOfRange` }
	}

	const equation = EQUATIONS[values.outcome][values.sex]
	const { sum, rows } = sumContributions(createPredictors(values), equation)
	const logOdds = equation.intercept + sum
	const riskPercent = 100 / (1 + Math.exp(-logOdds))

	return {
		value: riskPercent,
		bandGroup: values.outcome,
		breakdown: [
			{ input: 'sex', points: equation.intercept, note: 'intercept' },
			...rows,
			{ term: 'linearPredictor', amount: logOdds, decimals: PREDICTOR_DECIMALS },
			{
				input: 'outcome',
				formula: formatFormula`1 ÷ (1 + exp(${-logOdds}))`,
				amount: riskPercent,
				quantity: quantities.percentage,
			},
		],
		alerts: listAlerts(values),
	}
}

export const prevent = defineCalculator({
	id: 'prevent',
	inputs,
	compute: computeRisk,
	result: { kind: 'number', quantity: quantities.percentage },
	bands: [
		{ key: 'notIncreased', group: 'total-cvd', severity: 'low' },
		{ key: 'increased', group: 'total-cvd', from: 7.5, severity: 'high' },
		{ key: 'low', group: 'ascvd', severity: 'low' },
		{ key: 'borderline', group: 'ascvd', from: 3, severity: 'moderate' },
		{ key: 'intermediate', group: 'ascvd', from: 5, severity: 'moderate' },
		{ key: 'high', group: 'ascvd', from: 10, severity: 'high' },
		{ key: 'heartFailureRisk', group: 'heart-failure', severity: 'neutral' },
	],
	sources: [
		{
			citation:
				"Khan SS, et al. Development and Validation of the American Heart Association's PREVENT Equations. Circulation. 2024;149(6):430-449.",
			doi: '10.1161/CIRCULATIONAHA.123.067626',
		},
		{
			citation:
				'Jones DW, et al. 2025 AHA/ACC/AANP/AAPA/ABC/ACCP/ACPM/AGS/AMA/ASPC/NMA/PCNA/SGIM Guideline for the Prevention, Detection, Evaluation and Management of High Blood Pressure in Adults. Circulation. 2025;152(11):e114-e218.',
			doi: '10.1161/CIR.0000000000001356',
		},
		{
			citation:
				'2026 ACC/AHA/AACVPR/ABC/ACPM/ADA/AGS/APhA/ASPC/NLA/PCNA Guideline on the Management of Dyslipidemia. Circulation. 2026;153(17):e1154-e1276.',
			doi: '10.1161/CIR.0000000000001423',
		},
	],
	relatedIds: ['score2', 'ckd-epi-creatinine', 'bmi', 'ldl-friedewald'],
	text,
})
