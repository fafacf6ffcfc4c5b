import { findRow, runCalculator } from '@/test/run-calculator'
import { grace } from './grace'

// Expected values: the nomogram of Granger 2003.
const toMgDl = (value) => ({ value, unit: 'mg/dL' })
const MINIMUM_INPUTS = {
	age: 25,
	heartRate: 45,
	systolicBloodPressure: 210,
	killipClass: 'class-i',
	creatinine: toMgDl(0.3),
}

const calculateScore = (inputs) => runCalculator(grace, { ...MINIMUM_INPUTS, ...inputs })
const getPoints = (key, value) => findRow(calculateScore({ [key]: value }), key).points

test.each([
	['age', 18, 29, 0],
	['age', 30, 39, 8],
	['age', 40, 49, 25],
	['age', 50, 59, 41],
	['age', 60, 69, 58],
	['age', 70, 79, 75],
	['age', 80, 89, 91],
	['age', 90, 120, 100],
	['heartRate', 0, 49, 0],
	['heartRate', 50, 69, 3],
	['heartRate', 70, 89, 9],
	['heartRate', 90, 109, 15],
	['heartRate', 110, 149, 24],
	['heartRate', 150, 199, 38],
	['heartRate', 200, 350, 46],
	['systolicBloodPressure', 0, 79, 58],
	['systolicBloodPressure', 80, 99, 53],
	['systolicBloodPressure', 100, 119, 43],
	['systolicBloodPressure', 120, 139, 34],
	['systolicBloodPressure', 140, 159, 24],
	['systolicBloodPressure', 160, 199, 10],
	['systolicBloodPressure', 200, 350, 0],
])('scores %s from %d to %d as %d', (key, first, last, expected) => {
	expect([getPoints(key, first), getPoints(key, last)]).toEqual([expected, expected])
})

test.each([
	[0.1, 0.399, 1],
	[0.4, 0.799, 4],
	[0.8, 1.19, 7],
	[1.2, 1.59, 10],
	[1.6, 1.99, 13],
	[2, 3.99, 21],
	[4, 50, 28],
])('scores creatinine from %d to %d mg/dL as %d', (first, last, expected) => {
	expect([first, last].map((value) => getPoints('creatinine', toMgDl(value)))).toEqual([expected, expected])
})

test.each([
	['killipClass', 'class-i', 0],
	['killipClass', 'class-ii', 20],
	['killipClass', 'class-iii', 39],
	['killipClass', 'class-iv', 59],
	['cardiacArrestAtAdmission', true, 39],
	['stDeviation', true, 28],
	['elevatedCardiacMarkers', true, 14],
])('scores %s %s as %d', (key, value, expected) => {
	expect(getPoints(key, value)).toBe(expected)
})

test.each([
	[1, 'low', {}],
	[108, 'low', { age: 85, heartRate: 45, systolicBloodPressure: 170, creatinine: toMgDl(1) }],
	[109, 'intermediate', { age: 85, heartRate: 60, elevatedCardiacMarkers: true }],
	[140, 'intermediate', { age: 90, heartRate: 100, systolicBloodPressure: 150 }],
	[141, 'high', { age: 90, systolicBloodPressure: 130, creatinine: toMgDl(1) }],
])('labels a total of %d as %s', (value, labelKey, inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ value, labelKey })
})

test('scores the maximum of 372', () => {
	const result = calculateScore({
		age: 90,
		heartRate: 200,
		systolicBloodPressure: 70,
		killipClass: 'class-iv',
		cardiacArrestAtAdmission: true,
		creatinine: toMgDl(4),
		elevatedCardiacMarkers: true,
		stDeviation: true,
	})
	expect(result.value).toBe(372)
})

test('declares the range 1 to 372', () => {
	expect(grace.result).toMatchObject({ min: 1, max: 372 })
})

test('does not apply the risk bands to a STEMI', () => {
	expect(calculateScore({ stDeviation: true, stElevationInfarction: true })).toMatchObject({
		value: 29,
		labelKey: 'stemi',
	})
})

test('ignores the hidden STEMI switch without ST deviation', () => {
	expect(calculateScore({ stElevationInfarction: true }).labelKey).toBe('low')
})

test('gives no score at age 17', () => {
	expect(calculateScore({ age: 17 }).reason).toBe('child')
})

test.each([{ cardiacArrestAtAdmission: true }, { killipClass: 'class-iii' }, { killipClass: 'class-iv' }])(
	'alerts to %j at a low total',
	(inputs) => {
		expect(calculateScore(inputs)).toMatchObject({ labelKey: 'low', alerts: ['unstable'] })
	},
)

test.each(['class-i', 'class-ii'])('has no alert for Killip %s without cardiac arrest', (killipClass) => {
	expect(calculateScore({ killipClass }).alerts).toEqual([])
})

test.each(['heartRate', 'systolicBloodPressure'])('refuses a negative %s', (key) => {
	expect(calculateScore({ [key]: -1 }).status).toBe('invalid')
})

test('shows the Killip classes as Roman numerals', () => {
	expect(grace.inputs.killipClass.options.map(({ symbol }) => symbol)).toEqual(['I', 'II', 'III', 'IV'])
})
