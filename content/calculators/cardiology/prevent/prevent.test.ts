import { findBand } from '@/lib/calculation/bands'
import { findRow, runCalculator } from '@/test/run-calculator'
import { prevent } from './prevent'

const toMgDl = (value) => ({ value, unit: 'mg/dL' })
const EXAMPLE_INPUTS = {
	outcome: 'total-cvd',
	sex: 'female',
	age: 50,
	totalCholesterol: toMgDl(240),
	hdlCholesterol: toMgDl(55),
	systolicBloodPressure: 160,
	bmi: 35,
	egfr: 90,
	antihypertensiveUse: true,
}
const INPUTS_BELOW_KNOTS = {
	age: 75,
	totalCholesterol: 7,
	hdlCholesterol: 0.9,
	systolicBloodPressure: 95,
	bmi: 20,
	egfr: 30,
	diabetes: true,
	currentSmoker: true,
	antihypertensiveUse: true,
	statinUse: true,
}
const INPUTS_ABOVE_KNOTS = {
	age: 35,
	totalCholesterol: 4,
	hdlCholesterol: 2,
	systolicBloodPressure: 175,
	bmi: 39,
	egfr: 125,
}

const calculateRisk = (inputs) => runCalculator(prevent, { ...EXAMPLE_INPUTS, ...inputs })

// Expected values: the example in the results of Khan 2024.
test.each([
	['total-cvd', 5.4],
	['ascvd', 3.6],
	['heart-failure', 2.5],
])('estimates %s for the published example at %d percent', (outcome, expected) => {
	expect(calculateRisk({ outcome }).value).toBeCloseTo(expected, 1)
})

// Expected values from here on: the published equations, evaluated separately from this implementation.
describe.each([
	['total-cvd', 'female', 49.118165, 1.024602],
	['total-cvd', 'male', 59.095251, 1.877692],
	['ascvd', 'female', 29.783068, 0.717735],
	['ascvd', 'male', 40.498662, 1.059841],
	['heart-failure', 'female', 41.190887, 1.139621],
	['heart-failure', 'male', 47.604477, 2.179482],
])('%s equation, %s', (outcome, sex, expectedBelowKnots, expectedAboveKnots) => {
	test('estimates a treated patient with values below the spline knots', () => {
		expect(runCalculator(prevent, { outcome, sex, ...INPUTS_BELOW_KNOTS }).value).toBeCloseTo(
			expectedBelowKnots,
			5,
		)
	})

	test('estimates an untreated patient with values above the spline knots', () => {
		expect(runCalculator(prevent, { outcome, sex, ...INPUTS_ABOVE_KNOTS }).value).toBeCloseTo(
			expectedAboveKnots,
			5,
		)
	})
})

test.each([
	['sex', { points: -3.307728, note: 'intercept' }],
	['age', { formula: '0.79393 × (50 − 55) ÷ 10', points: expect.closeTo(-0.397, 3) }],
	['nonHdl', { formula: '0.030524 × (4.7841 − 3.5)', points: expect.closeTo(0.039, 3) }],
	['treatedSbpHigh', { formula: '−0.066361 × 1 × (160 − 130) ÷ 20', points: expect.closeTo(-0.0995, 4) }],
	['linearPredictor', { amount: expect.closeTo(-2.857, 2), decimals: 3 }],
	['outcome', { formula: '1 ÷ (1 + exp(2.8579))', amount: expect.closeTo(5.4, 1) }],
])('shows the breakdown row %s', (key, expected) => {
	expect(findRow(calculateRisk({}), key)).toMatchObject(expected)
})

// Expected values: the 2025 blood pressure guideline (total CVD) and the 2026 dyslipidemia guideline (ASCVD).
test.each([
	['total-cvd', 7.49, 'notIncreased'],
	['total-cvd', 7.5, 'increased'],
	['ascvd', 2.99, 'low'],
	['ascvd', 3, 'borderline'],
	['ascvd', 4.99, 'borderline'],
	['ascvd', 5, 'intermediate'],
	['ascvd', 9.99, 'intermediate'],
	['ascvd', 10, 'high'],
])('labels a %s risk of %d percent as %s', (bandGroup, value, expected) => {
	expect(findBand(prevent, { value, bandGroup }).key).toBe(expected)
})

test.each([
	['total-cvd', 'notIncreased'],
	['ascvd', 'borderline'],
	['heart-failure', 'heartFailureRisk'],
])('uses the bands of outcome %s', (outcome, expected) => {
	expect(calculateRisk({ outcome }).labelKey).toBe(expected)
})

describe.each([
	['age', 'ascvd', [30, 79], [29, 80]],
	['systolicBloodPressure', 'ascvd', [90, 200], [89, 201]],
	['totalCholesterol', 'ascvd', [3.36, 8.28, toMgDl(130), toMgDl(320)], [3.35, 8.29]],
	['hdlCholesterol', 'ascvd', [0.52, 2.59, toMgDl(20), toMgDl(100)], [0.516, 2.6]],
	['bmi', 'heart-failure', [18.5, 39.9], [18.4, 40]],
	['egfr', 'ascvd', [15, 140], [14, 141]],
])('valid range of %s', (key, outcome, validValues, invalidValues) => {
	test.each(validValues)('accepts %j', (value) => {
		expect(calculateRisk({ outcome, [key]: value }).status).toBe('computed')
	})

	test.each(invalidValues)('gives no estimate at %j', (value) => {
		expect(calculateRisk({ outcome, [key]: value }).reason).toBe(`${key}OutOfRange`)
	})
})

test('needs no BMI for ASCVD', () => {
	expect(calculateRisk({ outcome: 'ascvd', bmi: undefined }).status).toBe('computed')
})

test('needs no cholesterol for heart failure', () => {
	expect(
		calculateRisk({ outcome: 'heart-failure', totalCholesterol: undefined, hdlCholesterol: undefined })
			.status,
	).toBe('computed')
})

test('gives no estimate with known cardiovascular disease', () => {
	expect(calculateRisk({ knownCardiovascularDisease: true }).reason).toBe('knownDisease')
})

test.each([
	[{ systolicBloodPressure: 179 }, []],
	[{ systolicBloodPressure: 180 }, ['severeHypertension']],
	[{ diabetes: true }, ['diabetesOrReducedEgfr']],
	[{ egfr: 59 }, ['diabetesOrReducedEgfr']],
	[{ egfr: 60 }, []],
])('with %j has the alerts %j', (inputs, expected) => {
	expect(calculateRisk({ outcome: 'ascvd', ...inputs }).alerts).toEqual(expected)
})
