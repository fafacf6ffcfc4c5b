import { getDisplayLimits } from '@/lib/calculation/number-entry'
import { formatInUnit } from '@/lib/units/convert'
import { runCalculator } from '@/test/run-calculator'
import { estimatedFetalWeight } from './estimated-fetal-weight'

const calculateWeight = (biparietalDiameter, headCircumference, abdominalCircumference, femurLength) =>
	runCalculator(estimatedFetalWeight, {
		biparietalDiameter,
		headCircumference,
		abdominalCircumference,
		femurLength,
	})

// Expected values: the outputs of other software, not journal examples. In order: a ViewPoint sample report in
// the tests of P2GX/prenatalppkt, the worked example of whichcalc.com, and an unattributed public report template.
test.each([
	[76.6, 285.7, 289.6, 65, 2042],
	[60, 220, 195, 44, 681],
	[34.2, 128.4, 108.3, 20.5, 157],
])('matches for BPD %d, HC %d, AC %d and FL %d mm the reported %d g', (bpd, hc, ac, fl, expected) => {
	expect(calculateWeight(bpd, hc, ac, fl).value).toBeCloseTo(expected, 0)
})

// Expected values from here on: the equation of Hadlock 1985, evaluated separately from this implementation.
test.each([
	[15, 60, 50, 10, 58.79],
	[47, 175, 150, 33, 341.77],
	[82, 300, 280, 62, 1938.92],
	[95, 345, 355, 76, 3735.03],
	[120, 420, 500, 100, 8402.34],
])('estimates BPD %d, HC %d, AC %d and FL %d mm as %d g', (bpd, hc, ac, fl, weight) => {
	expect(calculateWeight(bpd, hc, ac, fl)).toMatchObject({
		value: expect.closeTo(weight, 2),
		labelKey: 'estimate',
	})
})

test('gives the same weight for measurements in centimeters', () => {
	const measurements = [8.2, 30, 28, 6.2].map((value) => ({ value, unit: 'cm' }))
	expect(calculateWeight(...measurements).value).toBeCloseTo(calculateWeight(82, 300, 280, 62).value, 6)
})

test('lists the summands of the logarithm in centimeters', () => {
	expect(calculateWeight(82, 300, 280, 62).breakdown).toMatchObject([
		{ term: 'intercept', points: 1.3596 },
		{ input: 'headCircumference', formula: '0.0064 × 30 cm', points: expect.closeTo(0.192, 4) },
		{ input: 'abdominalCircumference', formula: '0.0424 × 28 cm', points: expect.closeTo(1.1872, 4) },
		{ input: 'femurLength', formula: '0.174 × 6.2 cm', points: expect.closeTo(1.0788, 4) },
		{ term: 'bpdByAc', formula: '0.00061 × 8.2 cm × 28 cm', points: expect.closeTo(0.1401, 4) },
		{ term: 'acByFl', formula: '−0.00386 × 28 cm × 6.2 cm', points: expect.closeTo(-0.6701, 4) },
		{ term: 'antilogarithm', formula: '10^3.2876', amount: expect.closeTo(1939, 0) },
	])
})

test.each([
	['g', '3500'],
	['lb', '7.72'],
])('shows 3500.4 g in %s as %s', (unitId, expected) => {
	expect(formatInUnit(3500.4, estimatedFetalWeight.result.quantity, unitId)).toBe(expected)
})

test.each([
	['biparietalDiameter', 15, 120],
	['headCircumference', 60, 420],
	['abdominalCircumference', 50, 500],
	['femurLength', 10, 100],
])('accepts %s from %d to %d mm', (key, min, max) => {
	expect(getDisplayLimits(estimatedFetalWeight.inputs[key], 'mm')).toEqual({ min, max })
})

test('suggests centimeters for a femur length of 6.2 typed as millimeters', () => {
	expect(calculateWeight(82, 300, 280, 6.2).errors.femurLength.suggestions).toMatchObject([
		{ text: '6.2', unit: 'cm' },
	])
})

test.each([
	[164, 'inconsistentHead'],
	[165, undefined],
])('with a BPD of 82 mm, an HC of %d mm has reason %s', (hc, expected) => {
	expect(calculateWeight(82, hc, 280, 62).reason).toBe(expected)
})

test('declares whole grams from 0 to 15000', () => {
	expect(estimatedFetalWeight.result.quantity).toMatchObject({
		min: 0,
		max: 15000,
		units: [{ id: 'g', decimals: 0 }, { id: 'lb' }],
	})
})

test('declares a precision of 0.1 mm in both length units', () => {
	expect(estimatedFetalWeight.inputs.femurLength.quantity.units).toMatchObject([
		{ id: 'mm', decimals: 1 },
		{ id: 'cm', decimals: 2 },
	])
})
