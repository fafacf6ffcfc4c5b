import { findRow, runCalculator } from '@/test/run-calculator'
import { gestationalAgeCrl } from './gestational-age-crl'

const calculateAge = (crownRumpLength) => runCalculator(gestationalAgeCrl, { crownRumpLength })

// Expected values: the combined test window in the NHS Fetal Anomaly Screening Programme handbook, as quoted
// by a secondary source.
test.each([
	[45, '11+2'],
	[84, '14+1'],
])('dates the screening limit of %d mm as %s', (length, expected) => {
	expect(calculateAge(length).value).toBe(expected)
})

// Expected values: the mean lengths observed by Robinson and Fleming 1975, as tabulated by The Medical
// Algorithms Company. They are measurements, so the tolerance is the study's 4.7 days.
test.each([
	[17, 56],
	[33, 70],
	[58.3, 84],
	[79.6, 98],
])('dates the observed mean of %d mm within 4.7 days of day %d', (length, expectedDays) => {
	const { amount } = findRow(calculateAge(length), 'totalDays')
	expect(Math.abs(amount - expectedDays)).toBeLessThan(4.7)
})

// Expected values from here on: the equation of Robinson and Fleming 1975, evaluated separately.
describe.each([
	[2, 35.326, '5+0'],
	[5, 42.065, '6+0'],
	[10, 49.659, '7+1'],
	[30, 68.641, '9+6'],
	[45, 78.735, '11+2'],
	[53, 83.424, '11+6'],
	[53.2, 83.537, '12+0'],
	[60, 87.244, '12+3'],
	[84, 98.881, '14+1'],
])('length %d mm', (length, expectedDays, expectedNotation) => {
	test(`corresponds to ${expectedDays} days`, () => {
		expect(findRow(calculateAge(length), 'totalDays').amount).toBeCloseTo(expectedDays, 3)
	})

	test(`reads as ${expectedNotation} weeks and days`, () => {
		expect(calculateAge(length)).toMatchObject({ value: expectedNotation, labelKey: 'estimate' })
	})
})

test('shows the arithmetic in millimeters when the length is entered in centimeters', () => {
	expect(calculateAge({ value: 6, unit: 'cm' }).breakdown).toEqual([
		{ term: 'totalDays', formula: '8.052 × √(1.037 × 60 mm) + 23.73', amount: expect.closeTo(87.24, 2) },
		{ term: 'completedWeeks', formula: '87 ÷ 7', amount: 12 },
		{ term: 'remainingDays', formula: '87 − 12 × 7', amount: 3 },
	])
})

test('gives no age above 84 mm', () => {
	expect(calculateAge(84.1).reason).toBe('lengthAboveLimit')
})

test('rejects a length below 2 mm', () => {
	expect(calculateAge(1.9).status).toBe('invalid')
})

test.each([
	[4.9, ['extrapolated']],
	[5, []],
])('at %d mm has the alerts %j', (length, expected) => {
	expect(calculateAge(length).alerts).toEqual(expected)
})
