import { findRow, runCalculator } from '@/test/run-calculator'
import { news2 } from './news2'

// Expected values: Royal College of Physicians 2017, charts 1 and 2.
const NORMAL_VALUES = {
	respiratoryRate: 16,
	spo2Scale: 'scale-1',
	spo2: 98,
	systolicBloodPressure: 120,
	heartRate: 70,
	consciousness: 'alert',
	temperature: 37,
}

const calculate = (inputs) => runCalculator(news2, { ...NORMAL_VALUES, ...inputs })

test.each([
	['respiratoryRate', 0, 8, 3],
	['respiratoryRate', 9, 11, 1],
	['respiratoryRate', 12, 20, 0],
	['respiratoryRate', 21, 24, 2],
	['respiratoryRate', 25, 60, 3],
	['spo2', 60, 91, 3],
	['spo2', 92, 93, 2],
	['spo2', 94, 95, 1],
	['spo2', 96, 100, 0],
	['systolicBloodPressure', 50, 90, 3],
	['systolicBloodPressure', 91, 100, 2],
	['systolicBloodPressure', 101, 110, 1],
	['systolicBloodPressure', 111, 219, 0],
	['systolicBloodPressure', 220, 280, 3],
	['heartRate', 20, 40, 3],
	['heartRate', 41, 50, 1],
	['heartRate', 51, 90, 0],
	['heartRate', 91, 110, 1],
	['heartRate', 111, 130, 2],
	['heartRate', 131, 220, 3],
	['temperature', 24, 35, 3],
	['temperature', 35.1, 36, 1],
	['temperature', 36.1, 38, 0],
	['temperature', 38.1, 39, 1],
	['temperature', 39.1, 43, 2],
])('scores %s %d to %d as %d', (key, lowest, highest, expected) => {
	expect(calculate({ [key]: lowest }).value).toBe(expected)
	expect(calculate({ [key]: highest }).value).toBe(expected)
})

test.each([
	[83, 3, 3],
	[84, 2, 2],
	[85, 2, 2],
	[86, 1, 1],
	[87, 1, 1],
	[88, 0, 0],
	[92, 0, 0],
	[93, 0, 1],
	[94, 0, 1],
	[95, 0, 2],
	[96, 0, 2],
	[97, 0, 3],
])('scores SpO₂ %d on scale 2 as %d on air and %d on oxygen', (spo2, pointsOnAir, pointsOnOxygen) => {
	const getSpo2Points = (supplementalOxygen) =>
		findRow(calculate({ spo2Scale: 'scale-2', spo2, supplementalOxygen }), 'spo2').points
	expect([getSpo2Points(false), getSpo2Points(true)]).toEqual([pointsOnAir, pointsOnOxygen])
})

test('adds 2 points for oxygen', () => {
	expect(calculate({ supplementalOxygen: true }).value).toBe(2)
})

test('scores 100.4 °F like 38 °C', () => {
	expect(calculate({ temperature: { value: 100.4, unit: 'degF' } }).value).toBe(0)
})

test.each([
	[4, 'low', 70],
	[5, 'medium', 100],
	[6, 'medium', 120],
])('labels a total of %d without a red score as %s', (value, labelKey, heartRate) => {
	expect(calculate({ respiratoryRate: 22, supplementalOxygen: true, heartRate })).toMatchObject({
		value,
		labelKey,
	})
})

test('labels a total of 7 without a red score as high', () => {
	expect(
		calculate({ respiratoryRate: 22, supplementalOxygen: true, heartRate: 120, spo2: 95 }),
	).toMatchObject({ value: 7, labelKey: 'high' })
})

test.each([
	[3, 'lowMedium', {}],
	[4, 'lowMedium', { heartRate: 100 }],
	[5, 'medium', { heartRate: 120 }],
	[6, 'medium', { heartRate: 140 }],
	[7, 'high', { heartRate: 140, spo2: 95 }],
])('labels a total of %d with new confusion as %s', (value, labelKey, inputs) => {
	expect(calculate({ consciousness: 'cvpu', ...inputs })).toMatchObject({ value, labelKey })
})

test('alerts when one parameter scores 3', () => {
	expect(calculate({ heartRate: 40 }).alerts).toEqual(['redScore'])
})

test('does not alert when two parameters add up to 3', () => {
	expect(calculate({ heartRate: 120, spo2: 95 }).alerts).toBeUndefined()
})

test('scores the maximum of 20', () => {
	const result = calculate({
		respiratoryRate: 30,
		spo2: 85,
		supplementalOxygen: true,
		systolicBloodPressure: 80,
		heartRate: 140,
		consciousness: 'cvpu',
		temperature: 34,
	})
	expect(result.value).toBe(20)
})

test('declares the range 0 to 20', () => {
	expect(news2.result).toMatchObject({ min: 0, max: 20 })
})

test('gives no score for a child or in pregnancy', () => {
	expect(calculate({ under16OrPregnant: true }).reason).toBe('childOrPregnancy')
})
