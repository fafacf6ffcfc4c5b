import { runCalculator } from '@/test/run-calculator'
import { nrs2002 } from './nrs-2002'

// Expected values: Kondrup 2003.
const calculate = (inputs) =>
	runCalculator(nrs2002, { nutritionalImpairment: 'absent', diseaseSeverity: 'absent', ...inputs })

describe.each(['nutritionalImpairment', 'diseaseSeverity'])('%s', (key) => {
	test.each([
		['absent', 0],
		['mild', 1],
		['moderate', 2],
		['severe', 3],
	])('scores %s as %d', (grade, expected) => {
		expect(calculate({ [key]: grade }).value).toBe(expected)
	})
})

test('adds 1 point from age 70', () => {
	expect(calculate({ age70OrOver: true }).value).toBe(1)
})

test.each([
	[0, 'belowThreshold', {}],
	[2, 'belowThreshold', { diseaseSeverity: 'moderate' }],
	[3, 'atRisk', { diseaseSeverity: 'moderate', age70OrOver: true }],
	[7, 'atRisk', { nutritionalImpairment: 'severe', diseaseSeverity: 'severe', age70OrOver: true }],
])('labels a total of %d as %s', (value, labelKey, inputs) => {
	expect(calculate(inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 7', () => {
	expect(nrs2002.result).toMatchObject({ min: 0, max: 7 })
})
