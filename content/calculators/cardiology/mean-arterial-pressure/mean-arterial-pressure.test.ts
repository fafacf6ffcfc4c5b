import { findRow, runCalculator } from '@/test/run-calculator'
import { meanArterialPressure } from './mean-arterial-pressure'

// Expected values: (systolic + 2 × diastolic) ÷ 3, as in DeMers and Wachs.
const calculatePressure = (systolicBloodPressure, diastolicBloodPressure) =>
	runCalculator(meanArterialPressure, { systolicBloodPressure, diastolicBloodPressure })

test.each([
	[11, 10, 10.33, 'low'],
	[94, 50, 64.67, 'low'],
	[95, 50, 65, 'borderline'],
	[99, 55, 69.67, 'borderline'],
	[100, 55, 70, 'usual'],
	[120, 80, 93.33, 'usual'],
	[130, 85, 100, 'usual'],
	[131, 85, 100.33, 'raised'],
	[350, 349, 349.33, 'raised'],
])('estimates %d/%d as %d mmHg, %s', (systolic, diastolic, mean, labelKey) => {
	expect(calculatePressure(systolic, diastolic)).toMatchObject({ value: expect.closeTo(mean, 2), labelKey })
})

test('lists the share of each pressure', () => {
	expect(calculatePressure(120, 75).breakdown).toMatchObject([
		{ term: 'systolicShare', formula: '120 ÷ 3', amount: 40, decimals: 1 },
		{ term: 'diastolicShare', formula: '2 × 75 ÷ 3', amount: 50, decimals: 1 },
	])
})

test('reports the pulse pressure', () => {
	expect(findRow(calculatePressure(120, 75), 'pulsePressure').amount).toBe(45)
})

test.each([80, 120])('gives no result for a systolic of 80 and a diastolic of %d', (diastolic) => {
	expect(calculatePressure(80, diastolic).reason).toBe('diastolicNotBelowSystolic')
})

test.each([
	[89, 65, ['hypotension']],
	[90, 65, []],
	[179, 55, []],
	[180, 55, ['severeHypertension']],
	[160, 109, []],
	[160, 110, ['severeHypertension']],
])('at %d/%d has the alerts %j', (systolic, diastolic, expected) => {
	expect(calculatePressure(systolic, diastolic).alerts).toEqual(expected)
})
