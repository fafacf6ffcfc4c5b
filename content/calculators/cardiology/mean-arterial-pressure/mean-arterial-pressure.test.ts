import { findRow, runCalculator } from '@/test/run-calculator'
import { meanArterialPressure } from './mean-arterial-pressure'

// Expected values: (systolic + 2 × diastolic) ÷ 3, as in DeMers and Wachs.
const calculate = (systolicBloodPressure, diastolicBloodPressure) =>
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
	expect(calculate(systolic, diastolic)).toMatchObject({ value: expect.closeTo(mean, 2), labelKey })
})

test('lists the share of each pressure', () => {
	expect(calculate(120, 75).breakdown).toMatchObject([
		{ term: 'systolicShare', formula: '120 ÷ 3', amount: 40, decimals: 1 },
		{ term: 'diastolicShare', formula: '2 × 75 ÷ 3', amount: 50, decimals: 1 },
	])
})

test('reports the pulse pressure', () => {
	expect(findRow(calculate(120, 75), 'pulsePressure').amount).toBe(45)
})

test.each([80, 120])('gives no result for a systolic of 80 and a diastolic of %d', (diastolic) => {
	expect(calculate(80, diastolic).reason).toBe('diastolicNotBelowSystolic')
})
