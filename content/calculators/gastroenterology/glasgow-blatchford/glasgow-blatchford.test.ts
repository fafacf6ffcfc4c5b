import { findRow, runCalculator } from '@/test/run-calculator'
import { glasgowBlatchford } from './glasgow-blatchford'

// Expected values: Blatchford 2000. Urea is in mmol/L and hemoglobin in g/L.
const NORMAL_INPUTS = { sex: 'male', urea: 5, hemoglobin: 150, systolicBloodPressure: 130 }

const calculateScore = (inputs) => runCalculator(glasgowBlatchford, { ...NORMAL_INPUTS, ...inputs })

test('scores the maximum of 23 with every finding', () => {
	const findings = {
		heartRate100OrOver: true,
		melena: true,
		syncope: true,
		liverDisease: true,
		heartFailure: true,
	}
	expect(calculateScore({ ...findings, urea: 30, hemoglobin: 70, systolicBloodPressure: 80 }).value).toBe(23)
})

test('declares the range 0 to 23', () => {
	expect(glasgowBlatchford.result).toMatchObject({ min: 0, max: 23 })
})

test.each([
	[6.4, 0],
	[6.5, 2],
	[7.9, 2],
	[8, 3],
	[9.9, 3],
	[10, 4],
	[24.9, 4],
	[25, 6],
])('scores urea %d mmol/L as %d', (urea, expected) => {
	expect(calculateScore({ urea }).value).toBe(expected)
})

test.each([
	[18.1, 'mg/dL BUN', 0],
	[18.2, 'mg/dL BUN', 2],
	[70, 'mg/dL BUN', 6],
	[38, 'mg/dL', 0],
	[39, 'mg/dL', 2],
])('converts urea %d %s and scores %d', (value, unit, expected) => {
	expect(calculateScore({ urea: { value, unit } }).value).toBe(expected)
})

test.each([
	['male', 99, 6],
	['male', 100, 3],
	['male', 119, 3],
	['male', 120, 1],
	['male', 129, 1],
	['male', 130, 0],
	['female', 99, 6],
	['female', 100, 1],
	['female', 119, 1],
	['female', 120, 0],
])('scores a %s with hemoglobin %d g/L as %d', (sex, hemoglobin, expected) => {
	expect(calculateScore({ sex, hemoglobin }).value).toBe(expected)
})

test.each([
	[89, 3],
	[90, 2],
	[99, 2],
	[100, 1],
	[109, 1],
	[110, 0],
])('scores systolic pressure %d mmHg as %d', (systolicBloodPressure, expected) => {
	expect(calculateScore({ systolicBloodPressure }).value).toBe(expected)
})

test.each([
	['heartRate100OrOver', 1],
	['melena', 1],
	['syncope', 2],
	['liverDisease', 2],
	['heartFailure', 2],
])('scores %s as %d', (key, expected) => {
	expect(calculateScore({ [key]: true }).value).toBe(expected)
})

test.each([
	[0, 'low', 'low', {}],
	[1, 'low', 'low', { melena: true }],
	[2, 'increased', 'high', { syncope: true }],
	[5, 'increased', 'high', { urea: 12, melena: true }],
	[6, 'high', 'critical', { hemoglobin: 90 }],
])('labels a total of %d as %s', (value, key, severity, inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ value, band: { key, severity } })
})

test('shows the urea range in the unit of the publication', () => {
	expect(findRow(calculateScore({ urea: 7 }), 'urea').range).toEqual({ text: '6.5–<8', unit: 'mmol/L' })
})
