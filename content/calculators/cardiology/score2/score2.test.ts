import { findBand } from '@/lib/calculation/bands'
import { findRow, runCalculator } from '@/test/run-calculator'
import { score2 } from './score2'

const EXAMPLE_INPUTS = {
	age: 50,
	sex: 'male',
	riskRegion: 'low',
	currentSmoker: true,
	systolicBloodPressure: 140,
	totalCholesterol: 5.5,
	hdlCholesterol: 1.3,
}

const calculateRisk = (inputs) => runCalculator(score2, { ...EXAMPLE_INPUTS, ...inputs })

// Expected values: the example in the results of the SCORE2 paper.
test.each([
	['male', 'low', 5.9],
	['male', 'very-high', 14],
	['female', 'low', 4.2],
	['female', 'very-high', 13.7],
])('estimates the published %s smoker of the %s region at %d percent', (sex, riskRegion, expected) => {
	expect(calculateRisk({ sex, riskRegion }).value).toBeCloseTo(expected, 1)
})

// Expected values from here on: the published equations, evaluated separately from this implementation.
test.each([
	['female', 45, 'low', 8.027571],
	['female', 45, 'moderate', 10.229989],
	['female', 45, 'high', 15.875264],
	['female', 45, 'very-high', 27.679992],
	['male', 45, 'low', 12.269031],
	['male', 45, 'moderate', 16.330753],
	['male', 45, 'high', 19.793518],
	['male', 45, 'very-high', 29.77459],
	['female', 85, 'low', 32.743765],
	['female', 85, 'moderate', 44.139922],
	['female', 85, 'high', 61.12625],
	['female', 85, 'very-high', 67.014073],
	['male', 85, 'low', 46.556372],
	['male', 85, 'moderate', 58.662804],
	['male', 85, 'high', 61.621422],
	['male', 85, 'very-high', 62.291625],
])('estimates a %s smoker aged %d in the %s region at %d percent', (sex, age, riskRegion, expected) => {
	const result = calculateRisk({
		sex,
		age,
		riskRegion,
		systolicBloodPressure: 170,
		totalCholesterol: 7.5,
		hdlCholesterol: 0.9,
	})
	expect(result.value).toBeCloseTo(expected, 5)
})

test.each([
	[40, 'SCORE2', 3.8894],
	[69, 'SCORE2', 12.8768],
	[70, 'SCORE2-OP', 15.013],
	[89, 'SCORE2-OP', 32.5736],
])('at age %d uses %s', (age, notation, expected) => {
	expect(calculateRisk({ age })).toMatchObject({ notation, value: expect.closeTo(expected, 3) })
})

test.each([
	[49, 'under50'],
	[50, 'from50To69'],
	[69, 'from50To69'],
	[70, 'from70'],
])('at age %d uses the bands of group %s', (age, expected) => {
	expect(calculateRisk({ age }).bandGroup).toBe(expected)
})

// Expected values: Visseren 2021.
test.each([
	['under50', 2.5, 7.5],
	['from50To69', 5, 10],
	['from70', 7.5, 15],
])('in group %s starts high risk at %d and very high risk at %d', (bandGroup, high, veryHigh) => {
	const keys = [high - 0.01, high, veryHigh - 0.01, veryHigh].map(
		(value) => findBand(score2, { value, bandGroup }).key,
	)
	expect(keys).toEqual(['lowToModerate', 'high', 'high', 'veryHigh'])
})

test('lists each step from the predictors to the calibrated risk', () => {
	expect(calculateRisk({ totalCholesterol: 6.3, hdlCholesterol: 1.4 }).breakdown).toMatchObject([
		{ term: 'age', formula: '0.3742 × (50 − 60) ÷ 5', points: expect.closeTo(-0.7484, 4) },
		{ term: 'currentSmoker', formula: '0.6012 × 1', points: 0.6012 },
		{ term: 'systolicBloodPressure', formula: '0.2777 × (140 − 120) ÷ 20', points: 0.2777 },
		{ term: 'totalCholesterol', formula: '0.1458 × (6.3 − 6)', points: expect.closeTo(0.0437, 4) },
		{ term: 'hdlCholesterol', formula: '−0.2698 × (1.4 − 1.3) ÷ 0.5', points: expect.closeTo(-0.054, 4) },
		{ term: 'ageInteractions', formula: '−2 × −0.10091', points: expect.closeTo(0.2018, 4) },
		{ term: 'linearPredictor', amount: expect.closeTo(0.3221, 4), decimals: 3 },
		{ term: 'uncalibratedRisk', formula: '1 − 0.9605^exp(0.3221 − 0)', amount: expect.closeTo(5.41, 2) },
		{
			input: 'riskRegion',
			formula: '1 − exp(−exp(−0.5699 + 0.7476 × ln(−ln(1 − 0.054098))))',
			amount: expect.closeTo(6.31, 2),
		},
	])
})

test('adds nothing for a non-smoker', () => {
	expect(findRow(calculateRisk({ currentSmoker: false }), 'currentSmoker').points).toBe(0)
})

test.each([
	[{ age: 39 }, 'ageOutOfRange'],
	[{ age: 90 }, 'ageOutOfRange'],
	[{ knownCardiovascularDisease: true }, 'knownDisease'],
	[{ diabetes: true }, 'diabetes'],
	[{ hdlCholesterol: 5.5 }, 'hdlNotBelowTotal'],
])('gives no estimate for %j', (inputs, expected) => {
	expect(calculateRisk(inputs).reason).toBe(expected)
})

test.each([
	[{ systolicBloodPressure: 179 }, []],
	[{ systolicBloodPressure: 180 }, ['markedRiskFactor']],
	[{ totalCholesterol: 8 }, []],
	[{ totalCholesterol: 8.01 }, ['markedRiskFactor']],
])('for %j has the alerts %j', (inputs, expected) => {
	expect(calculateRisk(inputs).alerts).toEqual(expected)
})

test.each([
	[{ systolicBloodPressure: 59 }, 'invalid'],
	[{ systolicBloodPressure: 60 }, 'computed'],
	[{ totalCholesterol: 9, hdlCholesterol: 7 }, 'computed'],
	[{ totalCholesterol: 9, hdlCholesterol: 7.01 }, 'invalid'],
])('at the input limit %j has status %s', (inputs, expected) => {
	expect(calculateRisk(inputs).status).toBe(expected)
})
