import { runCalculator } from '@/test/run-calculator'
import { reticulocyteProductionIndex } from './reticulocyte-production-index'

// Expected values: the correction of Hillman 1969, evaluated separately from this implementation.
const calculate = (reticulocytePercent, hematocrit) =>
	runCalculator(reticulocyteProductionIndex, { reticulocytePercent, hematocrit })

test.each([
	[45, 1, 6],
	[40, 1, 5.3333],
	[39.9, 1.5, 3.5467],
	[30, 1.5, 2.6667],
	[29.9, 2, 1.9933],
	[20, 2, 1.3333],
	[19.9, 2.5, 1.0613],
])('corrects 6 percent at hematocrit %d by factor %d to %d', (hematocrit, amount, expected) => {
	expect(calculate(6, hematocrit)).toMatchObject({
		value: expect.closeTo(expected, 4),
		secondaryValues: [{ term: 'maturationFactor', amount }],
	})
})

test.each([
	[0, 'inadequate', 'moderate'],
	[4.49, 'inadequate', 'moderate'],
	[4.5, 'borderline', 'neutral'],
	[6.75, 'borderline', 'neutral'],
	[6.76, 'increased', 'neutral'],
	[100, 'increased', 'neutral'],
])('labels %d percent at hematocrit 30 as %s', (reticulocytePercent, key, severity) => {
	expect(calculate(reticulocytePercent, 30).band).toMatchObject({ key, severity })
})

test('accepts reticulocytes in per mille', () => {
	expect(calculate({ value: 45, unit: 'permille' }, 30).value).toBeCloseTo(2, 6)
})

test('displays percent and per mille at the same resolution', () => {
	expect(reticulocyteProductionIndex.inputs.reticulocytePercent.quantity.units).toMatchObject([
		{ id: '%', decimals: 1 },
		{ label: '‰', decimals: 0 },
	])
})

test.each([-0.1, 100.1])('rejects %d percent reticulocytes', (reticulocytePercent) => {
	expect(calculate(reticulocytePercent, 30).status).toBe('invalid')
})

test('gives no index above the normal hematocrit', () => {
	expect(calculate(1, 45.1).reason).toBe('notAnemic')
})

test('shows both corrections', () => {
	expect(calculate(9, 25).breakdown).toMatchObject([
		{ term: 'correctedPercent', formula: '9% × (25% ÷ 45%)', amount: 5 },
		{ input: 'hematocrit', range: { text: '20–<30' }, note: 'maturationFactor', amount: 2 },
		{ term: 'maturationCorrection', formula: '5 ÷ 2', amount: 2.5 },
	])
})
