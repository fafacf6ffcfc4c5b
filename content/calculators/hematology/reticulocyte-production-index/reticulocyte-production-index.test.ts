import { runCalculator } from '@/test/run-calculator'
import { reticulocyteProductionIndex } from './reticulocyte-production-index'

// Expected values: the correction of Hillman 1969, evaluated separately from this implementation.
// Maturation factors: the table of the Merck Manual calculator "Reticulocyte Production Index".
const calculateIndex = (reticulocytePercent, hematocrit) =>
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
	expect(calculateIndex(6, hematocrit)).toMatchObject({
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
	expect(calculateIndex(reticulocytePercent, 30).band).toMatchObject({ key, severity })
})

test('accepts reticulocytes in per mille', () => {
	expect(calculateIndex({ value: 45, unit: 'permille' }, 30).value).toBeCloseTo(2, 6)
})

test('displays percent and per mille at the same resolution', () => {
	expect(reticulocyteProductionIndex.inputs.reticulocytePercent.quantity.units).toMatchObject([
		{ id: '%', decimals: 1 },
		{ label: '‰', decimals: 0 },
	])
})

test.each([-0.1, 100.1])('rejects %d percent reticulocytes', (reticulocytePercent) => {
	expect(calculateIndex(reticulocytePercent, 30).status).toBe('invalid')
})

test('gives no index above the normal hematocrit', () => {
	expect(calculateIndex(1, 45.1).reason).toBe('notAnemic')
})

test('shows both corrections', () => {
	expect(calculateIndex(9, 25).breakdown).toMatchObject([
		{ term: 'correctedPercent', formula: '9% × (25% ÷ 45%)', amount: 5 },
		{ input: 'hematocrit', range: { text: '20–<30' }, note: 'maturationFactor', amount: 2 },
		{ term: 'maturationCorrection', formula: '5 ÷ 2', amount: 2.5 },
	])
})

test.each([
	[35.9, []],
	[36, ['possiblyNotAnemic']],
])('gives hematocrit %d the alerts %j', (hematocrit, alerts) => {
	expect(calculateIndex(1, hematocrit).alerts).toEqual(alerts)
})

// Worked examples from public web pages, which are not peer-reviewed.
test.each([
	['222health.com/conditions-treatments/blood-disorders/2662.html', 3, 22, 0.73],
	['thecalculator.co/health/Reticulocyte-Index-Calculator-692.html', 3.5, 30, 1.56],
	['novacalculator.com/reticulocyte-index-calculator', 8, 20, 1.78],
])('matches the example of %s', (_source, reticulocytePercent, hematocrit, expected) => {
	expect(calculateIndex(reticulocytePercent, hematocrit).value).toBeCloseTo(expected, 2)
})
