import { runCalculator } from '@/test/run-calculator'
import { cha2ds2Va } from './cha2ds2-va'

// Expected values: Van Gelder 2024.
const CONDITION_POINTS = [
	['heartFailure', 1],
	['hypertension', 1],
	['diabetes', 1],
	['strokeTiaOrThromboembolism', 2],
	['vascularDisease', 1],
]

test.each([
	['under-65', 0],
	['65-74', 1],
	['75-or-over', 2],
])('scores age group %s as %d', (ageGroup, value) => {
	expect(runCalculator(cha2ds2Va, { ageGroup })).toMatchObject({ value, labelKey: 'total' })
})

test.each(CONDITION_POINTS)('scores %s as %d', (condition, expected) => {
	expect(runCalculator(cha2ds2Va, { ageGroup: 'under-65', [condition]: true }).value).toBe(expected)
})

test('scores the maximum of 8 with every item', () => {
	const conditions = Object.fromEntries(CONDITION_POINTS.map(([condition]) => [condition, true]))
	expect(runCalculator(cha2ds2Va, { ageGroup: '75-or-over', ...conditions }).value).toBe(8)
})

test('declares the range 0 to 8', () => {
	expect(cha2ds2Va.result).toMatchObject({ min: 0, max: 8 })
})
