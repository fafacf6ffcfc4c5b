import { findRow, runCalculator } from '@/test/run-calculator'
import { qtc } from './qtc'

// Expected values: the four published formulas, evaluated separately from this implementation.
const calculateQtc = (formula, qtInterval, heartRate, sex) =>
	runCalculator(qtc, { formula, qtInterval, heartRate, sex })

test.each([
	['bazett', 360, 100, 464.758],
	['bazett', 480, 40, 391.918],
	['fridericia', 360, 100, 426.827],
	['fridericia', 480, 40, 419.319],
	['framingham', 360, 100, 421.6],
	['framingham', 480, 40, 403.0],
	['hodges', 360, 100, 430.0],
	['hodges', 480, 40, 445.0],
])('corrects by %s a QT of %d ms at %d/min to %d ms', (formula, qtInterval, heartRate, expected) => {
	expect(calculateQtc(formula, qtInterval, heartRate).value).toBeCloseTo(expected, 3)
})

test.each([
	['bazett', '360 ÷ √0.6'],
	['fridericia', '360 ÷ 0.6^(1/3)'],
	['framingham', '360 + 154 × (1 − 0.6)'],
	['hodges', '360 + 1.75 × (100 − 60)'],
])('shows the arithmetic of %s', (formula, expected) => {
	expect(findRow(calculateQtc(formula, 360, 100), 'formula').formula).toBe(expected)
})

test('derives the RR interval from the heart rate', () => {
	expect(calculateQtc('bazett', 360, 100).breakdown[0]).toEqual({
		term: 'rrInterval',
		formula: '60 ÷ 100',
		amount: 0.6,
		decimals: 3,
	})
})

test('lists the other three corrections', () => {
	expect(calculateQtc('bazett', 360, 100).secondaryValues).toMatchObject([
		{ term: 'fridericia', amount: expect.closeTo(426.83, 2) },
		{ term: 'framingham', amount: expect.closeTo(421.6, 2) },
		{ term: 'hodges', amount: 430 },
	])
})

// At 60/min, QTc equals QT.
describe.each(['female', 'male', undefined])('sex %s', (sex) => {
	test.each([
		[100, 'short'],
		[360, 'short'],
		[361, 'normal'],
		[449, 'normal'],
		[460, 'prolonged'],
		[500, 'prolonged'],
		[501, 'marked'],
		[999, 'marked'],
	])('labels %d ms as %s', (qtInterval, expected) => {
		expect(calculateQtc('bazett', qtInterval, 60, sex).labelKey).toBe(expected)
	})
})

test.each([
	['female', 'normal'],
	['male', 'prolonged'],
	[undefined, 'prolongedInMen'],
])('labels 450 to 459 ms for sex %s as %s', (sex, expected) => {
	expect([450, 459].map((qtInterval) => calculateQtc('bazett', qtInterval, 60, sex).labelKey)).toEqual([
		expected,
		expected,
	])
})

test('bands the value in whole milliseconds', () => {
	expect(calculateQtc('hodges', 448, 61, 'male')).toMatchObject({ value: 449.75, labelKey: 'prolonged' })
})

test('gives no result when QT equals the RR interval', () => {
	expect(calculateQtc('bazett', 500, 120).reason).toBe('qtNotBelowRr')
})

test.each([
	[308, 'rateTooLow'],
	[309, undefined],
])('requires every correction to be positive: %d ms at 20/min has reason %s', (qtInterval, expected) => {
	expect(calculateQtc('framingham', qtInterval, 20).reason).toBe(expected)
})

test.each([
	['bazett', 59, ['bazettInBradycardia']],
	['bazett', 60, []],
	['fridericia', 59, []],
])('with %s at %d/min has the alerts %j', (formula, heartRate, expected) => {
	expect(calculateQtc(formula, 440, heartRate).alerts).toEqual(expected)
})
