import { runCalculator } from '@/test/run-calculator'
import { findrisc } from './findrisc'

// Expected values: the eight-item FINDRISC form (Saaristo 2005).
const LOWEST_RISK = {
	ageGroup: 'under-45',
	bmiRange: 'under-25',
	waistCircumferenceRange: 'low',
	physicallyActive: true,
	dailyVegetablesOrFruit: true,
	familyHistoryOfDiabetes: 'none',
}
const TEN_POINTS = { historyOfHighGlucose: true, familyHistoryOfDiabetes: 'first-degree' }
const EIGHTEEN_POINTS = { ...TEN_POINTS, ageGroup: '65-or-over', waistCircumferenceRange: 'high' }

const calculate = (inputs) => runCalculator(findrisc, { ...LOWEST_RISK, ...inputs })

test.each([
	['ageGroup', '45-54', 2],
	['ageGroup', '55-64', 3],
	['ageGroup', '65-or-over', 4],
	['bmiRange', '25-30', 1],
	['bmiRange', 'over-30', 3],
	['waistCircumferenceRange', 'intermediate', 3],
	['waistCircumferenceRange', 'high', 4],
	['physicallyActive', false, 2],
	['dailyVegetablesOrFruit', false, 1],
	['bloodPressureMedication', true, 2],
	['historyOfHighGlucose', true, 5],
	['familyHistoryOfDiabetes', 'second-degree', 3],
	['familyHistoryOfDiabetes', 'first-degree', 5],
])('scores %s %s as %d', (key, answer, expected) => {
	expect(calculate({ [key]: answer }).value).toBe(expected)
})

test.each([
	[0, 'low', {}],
	[6, 'low', { ageGroup: '55-64', bmiRange: 'over-30' }],
	[7, 'slightlyElevated', { ageGroup: '65-or-over', bmiRange: 'over-30' }],
	[11, 'slightlyElevated', { ...TEN_POINTS, bmiRange: '25-30' }],
	[12, 'moderate', { ...TEN_POINTS, ageGroup: '45-54' }],
	[14, 'moderate', { ...TEN_POINTS, ageGroup: '65-or-over' }],
	[15, 'high', { ...TEN_POINTS, ageGroup: '45-54', bmiRange: 'over-30' }],
	[20, 'high', { ...EIGHTEEN_POINTS, physicallyActive: false }],
	[21, 'veryHigh', { ...EIGHTEEN_POINTS, bmiRange: 'over-30' }],
])('labels a total of %d as %s', (value, labelKey, inputs) => {
	expect(calculate(inputs)).toMatchObject({ value, labelKey })
})

test('scores the maximum of 26', () => {
	const result = calculate({
		...EIGHTEEN_POINTS,
		bmiRange: 'over-30',
		physicallyActive: false,
		dailyVegetablesOrFruit: false,
		bloodPressureMedication: true,
	})
	expect(result.value).toBe(26)
})

test('declares the range 0 to 26', () => {
	expect(findrisc.result).toMatchObject({ min: 0, max: 26 })
})

test('gives no risk with known diabetes', () => {
	expect(calculate({ knownDiabetes: true }).reason).toBe('knownDiabetes')
})
