import { runCalculator } from '@/test/run-calculator'
import { apacheIi } from './apache-ii'

// Expected values: the scoring table of Knaus 1985.
const NORMAL_VALUES = {
	temperature: 37,
	meanArterialPressure: 90,
	heartRate: 80,
	respiratoryRate: 16,
	gcs: 15,
	fio2: 21,
	pao2: 12,
	ph: 7.4,
	sodium: 140,
	potassium: 4,
	creatinine: 80,
	hematocrit: 40,
	whiteBloodCellCount: 8,
	age: 30,
	chronicHealth: 'none',
}

// Each range is [lowest value, highest value, points].
const RANGES_BY_INPUT = {
	temperature: [
		[24, 29.9, 4],
		[30, 31.9, 3],
		[32, 33.9, 2],
		[34, 35.9, 1],
		[36, 38.4, 0],
		[38.5, 38.9, 1],
		[39, 40.9, 3],
		[41, 44, 4],
	],
	meanArterialPressure: [
		[20, 49, 4],
		[50, 69, 2],
		[70, 109, 0],
		[110, 129, 2],
		[130, 159, 3],
		[160, 220, 4],
	],
	heartRate: [
		[20, 39, 4],
		[40, 54, 3],
		[55, 69, 2],
		[70, 109, 0],
		[110, 139, 2],
		[140, 179, 3],
		[180, 260, 4],
	],
	respiratoryRate: [
		[0, 5, 4],
		[6, 9, 2],
		[10, 11, 1],
		[12, 24, 0],
		[25, 34, 1],
		[35, 49, 3],
		[50, 80, 4],
	],
	ph: [
		[6.6, 7.14, 4],
		[7.15, 7.24, 3],
		[7.25, 7.32, 2],
		[7.33, 7.49, 0],
		[7.5, 7.59, 1],
		[7.6, 7.69, 3],
		[7.7, 7.9, 4],
	],
	sodium: [
		[95, 110, 4],
		[111, 119, 3],
		[120, 129, 2],
		[130, 149, 0],
		[150, 154, 1],
		[155, 159, 2],
		[160, 179, 3],
		[180, 200, 4],
	],
	potassium: [
		[1.5, 2.4, 4],
		[2.5, 2.9, 2],
		[3, 3.4, 1],
		[3.5, 5.4, 0],
		[5.5, 5.9, 1],
		[6, 6.9, 3],
		[7, 10, 4],
	],
	hematocrit: [
		[8, 19.9, 4],
		[20, 29.9, 2],
		[30, 45.9, 0],
		[46, 49.9, 1],
		[50, 59.9, 2],
		[60, 75, 4],
	],
	whiteBloodCellCount: [
		[0.1, 0.99, 4],
		[1, 2.99, 2],
		[3, 14.99, 0],
		[15, 19.99, 1],
		[20, 39.99, 2],
		[40, 300, 4],
	],
	age: [
		[16, 44, 0],
		[45, 54, 2],
		[55, 64, 3],
		[65, 74, 5],
		[75, 120, 6],
	],
}

const calculate = (inputs) => runCalculator(apacheIi, { ...NORMAL_VALUES, ...inputs })

describe.each(Object.entries(RANGES_BY_INPUT))('%s', (key, ranges) => {
	test.each(ranges)('scores %d to %d as %d', (lowest, highest, points) => {
		expect([lowest, highest].map((value) => calculate({ [key]: value }).value)).toEqual([points, points])
	})
})

test.each([
	[54, 4],
	[55, 3],
	[60, 3],
	[61, 1],
	[70, 1],
	[71, 0],
])('scores a PaO₂ of %d mmHg at FiO₂ 0.49 as %d', (value, expected) => {
	expect(calculate({ fio2: 49, pao2: { value, unit: 'mmHg' } }).value).toBe(expected)
})

test.each([
	[0, 0],
	[199, 0],
	[200, 2],
	[349, 2],
	[350, 3],
	[499, 3],
	[500, 4],
])('scores an A-a gradient of %d mmHg at FiO₂ 0.5 as %d', (value, expected) => {
	expect(calculate({ fio2: 50, aaGradient: { value, unit: 'mmHg' } }).value).toBe(expected)
})

test('ignores PaO₂ from FiO₂ 0.5', () => {
	expect(calculate({ fio2: 50, pao2: 5, aaGradient: 10 }).value).toBe(0)
})

describe.each([
	[0.59, 2, 4],
	[0.6, 0, 0],
	[1.49, 0, 0],
	[1.5, 2, 4],
	[1.99, 2, 4],
	[2, 3, 6],
	[3.49, 3, 6],
	[3.5, 4, 8],
])('creatinine %d mg/dL', (value, points, doubledPoints) => {
	const creatinine = { value, unit: 'mg/dL' }

	test(`scores ${points}`, () => {
		expect(calculate({ creatinine }).value).toBe(points)
	})

	test(`scores ${doubledPoints} in acute renal failure`, () => {
		expect(calculate({ creatinine, acuteRenalFailure: true }).value).toBe(doubledPoints)
	})
})

test.each([
	[15, 0],
	[14, 1],
	[3, 12],
])('scores a GCS of %d as %d', (gcs, expected) => {
	expect(calculate({ gcs }).value).toBe(expected)
})

test.each([
	['nonoperative-or-emergency-postoperative', 5],
	['elective-postoperative', 2],
])('scores chronic disease in a %s admission as %d', (chronicHealth, expected) => {
	expect(calculate({ chronicHealth }).value).toBe(expected)
})

test('scores the maximum of 71', () => {
	const result = calculate({
		temperature: 41,
		meanArterialPressure: 40,
		heartRate: 180,
		respiratoryRate: 50,
		gcs: 3,
		fio2: 100,
		aaGradient: 80,
		ph: 7,
		sodium: 180,
		potassium: 7,
		creatinine: 400,
		acuteRenalFailure: true,
		hematocrit: 15,
		whiteBloodCellCount: 40,
		age: 75,
		chronicHealth: 'nonoperative-or-emergency-postoperative',
	})
	expect(result).toMatchObject({ value: 71, labelKey: 'total' })
})

test('declares the range 0 to 71', () => {
	expect(apacheIi.result).toMatchObject({ min: 0, max: 71 })
})

test('excludes age and chronic health from the acute physiology score', () => {
	const result = calculate({ gcs: 8, age: 75, chronicHealth: 'elective-postoperative' })
	expect(result.secondaryValues).toEqual([{ term: 'acutePhysiologyScore', amount: 7, decimals: 0 }])
})

test('gives no score at age 15', () => {
	expect(calculate({ age: 15 }).reason).toBe('child')
})

test.each([
	[{ pao2: 48 }, 'computed'],
	[{ pao2: 48.1 }, 'invalid'],
	[{ fio2: 50, aaGradient: -0.1 }, 'invalid'],
	[{ gcs: 2 }, 'invalid'],
	[{ gcs: 16 }, 'invalid'],
])('treats %j as %s', (inputs, status) => {
	expect(calculate(inputs).status).toBe(status)
})

test.each(['heartRate', 'meanArterialPressure'])('scores a %s of 0 in cardiac arrest as 4', (key) => {
	expect(calculate({ [key]: 0 }).value).toBe(4)
})

test.each(['heartRate', 'meanArterialPressure'])('refuses a negative %s', (key) => {
	expect(runCalculator(apacheIi, { ...NORMAL_VALUES, [key]: -1 }).status).toBe('invalid')
})
