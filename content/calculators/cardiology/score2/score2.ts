import * as quantities from '@/content/quantities'
import { defineCalculator } from '@/lib/calculation/calculator'
import type { Inputs, Values } from '@/lib/calculation/input'
import type { Outcome } from '@/lib/calculation/outcome'
import { isAbove, isAtLeast, isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'
import { findRange } from '@/lib/numbers/ranges'
import { sexInput } from '../../common-inputs'
import { centerValue, encodeBoolean, PREDICTOR_DECIMALS, sumContributions } from '../linear-predictor'
import { SCORE2_MODEL, SCORE2_OP_MODEL } from './score2.coefficients'
import { text } from './score2.text'

const MIN_AGE = 40
const EXCLUSIVE_MAX_AGE = 90
const AGE_GROUPS = [
	{ from: MIN_AGE, model: SCORE2_MODEL, bandGroup: 'under50' },
	{ from: 50, model: SCORE2_MODEL, bandGroup: 'from50To69' },
	{ from: 70, model: SCORE2_OP_MODEL, bandGroup: 'from70' },
] as const
/** The ESC rates either value as high risk by itself. In mmHg and mmol/L. */
const MARKED_RISK_FACTOR = { systolicFrom: 180, totalCholesterolAbove: 8 }

const inputs = {
	age: { kind: 'number', section: 'person', quantity: quantities.age },
	sex: { ...sexInput, section: 'person' },
	riskRegion: {
		kind: 'choice',
		section: 'person',
		options: [{ value: 'low' }, { value: 'moderate' }, { value: 'high' }, { value: 'very-high' }],
	},
	knownCardiovascularDisease: { kind: 'boolean', section: 'history' },
	diabetes: { kind: 'boolean', section: 'history' },
	currentSmoker: { kind: 'boolean', section: 'history' },
	systolicBloodPressure: {
		kind: 'number',
		section: 'measurements',
		quantity: quantities.bloodPressure,
		min: 60,
	},
	totalCholesterol: { kind: 'number', section: 'measurements', quantity: quantities.cholesterol },
	hdlCholesterol: { kind: 'number', section: 'measurements', quantity: quantities.cholesterol, max: 7 },
} as const satisfies Inputs

function findExclusion(values: Values<typeof inputs>): keyof typeof text.reasons | undefined {
	if (values.knownCardiovascularDisease) return 'knownDisease'
	if (values.diabetes) return 'diabetes'
	if (isBelow(values.age, MIN_AGE) || isAtLeast(values.age, EXCLUSIVE_MAX_AGE)) return 'ageOutOfRange'
	if (isAtLeast(values.hdlCholesterol, values.totalCholesterol)) return 'hdlNotBelowTotal'
	return undefined
}

function hasMarkedRiskFactor({ systolicBloodPressure, totalCholesterol }: Values<typeof inputs>): boolean {
	return (
		isAtLeast(systolicBloodPressure, MARKED_RISK_FACTOR.systolicFrom) ||
		isAbove(totalCholesterol, MARKED_RISK_FACTOR.totalCholesterolAbove)
	)
}

function computeRisk(values: Values<typeof inputs>): Outcome<typeof text> {
	const reason = findExclusion(values)
	if (reason) return { reason }

	const { model, bandGroup } = findRange(AGE_GROUPS, values.age)
	const { centering } = model
	const predictors = {
		age: centerValue(values.age, centering.age),
		currentSmoker: encodeBoolean(values.currentSmoker),
		systolicBloodPressure: centerValue(values.systolicBloodPressure, centering.systolicBloodPressure),
		totalCholesterol: centerValue(values.totalCholesterol, centering.totalCholesterol),
		hdlCholesterol: centerValue(values.hdlCholesterol, centering.hdlCholesterol),
	}
	const equation = model[values.sex]
	const { sum: linearPredictor, rows } = sumContributions(predictors, equation)

	const { baselineSurvival, meanLinearPredictor } = equation
	const { scale1, scale2 } = equation.calibration[values.riskRegion]
	const uncalibratedRisk = 1 - baselineSurvival ** Math.exp(linearPredictor - meanLinearPredictor)
	const riskPercent =
		100 * (1 - Math.exp(-Math.exp(scale1 + scale2 * Math.log(-Math.log(1 - uncalibratedRisk)))))

	return {
		value: riskPercent,
		bandGroup,
		notation: model.name,
		breakdown: [
			...rows,
			{ term: 'linearPredictor', amount: linearPredictor, decimals: PREDICTOR_DECIMALS },
			{
				term: 'uncalibratedRisk',
				formula: formatFormula`1 − ${baselineSurvival}^exp(${linearPredictor} − ${meanLinearPredictor})`,
				amount: 100 * uncalibratedRisk,
				quantity: quantities.percentage,
			},
			{
				input: 'riskRegion',
				formula: formatFormula`1 − exp(−exp(${scale1} + ${scale2} × ln(−ln(1 − ${uncalibratedRisk}))))`,
				amount: riskPercent,
				quantity: quantities.percentage,
			},
		],
		alerts: hasMarkedRiskFactor(values) ? ['markedRiskFactor'] : [],
	}
}

export const score2 = defineCalculator({
	id: 'score2',
	inputs,
	compute: computeRisk,
	result: { kind: 'number', quantity: quantities.percentage },
	bands: [
		{ key: 'lowToModerate', group: 'under50', severity: 'low' },
		{ key: 'high', group: 'under50', from: 2.5, severity: 'moderate' },
		{ key: 'veryHigh', group: 'under50', from: 7.5, severity: 'high' },
		{ key: 'lowToModerate', group: 'from50To69', severity: 'low' },
		{ key: 'high', group: 'from50To69', from: 5, severity: 'moderate' },
		{ key: 'veryHigh', group: 'from50To69', from: 10, severity: 'high' },
		{ key: 'lowToModerate', group: 'from70', severity: 'low' },
		{ key: 'high', group: 'from70', from: 7.5, severity: 'moderate' },
		{ key: 'veryHigh', group: 'from70', from: 15, severity: 'high' },
	],
	sources: [
		{
			citation:
				'SCORE2 working group and ESC Cardiovascular risk collaboration. SCORE2 risk prediction algorithms: new models to estimate 10-year risk of cardiovascular disease in Europe. Eur Heart J. 2021;42(25):2439-2454.',
			doi: '10.1093/eurheartj/ehab309',
		},
		{
			citation:
				'SCORE2-OP working group and ESC Cardiovascular risk collaboration. SCORE2-OP risk prediction algorithms: estimating incident cardiovascular event risk in older persons in four geographical risk regions. Eur Heart J. 2021;42(25):2455-2467.',
			doi: '10.1093/eurheartj/ehab312',
		},
		{
			citation:
				'Visseren FLJ, et al. 2021 ESC Guidelines on cardiovascular disease prevention in clinical practice. Eur Heart J. 2021;42(34):3227-3337.',
			doi: '10.1093/eurheartj/ehab484',
		},
	],
	relatedIds: ['prevent', 'ldl-friedewald', 'findrisc', 'pack-years'],
	text,
})
