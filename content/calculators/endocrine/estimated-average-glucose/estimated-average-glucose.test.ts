import { runCalculator } from '@/test/run-calculator'
import { estimatedAverageGlucose } from './estimated-average-glucose'

// Expected values: the equation of Nathan 2008, evaluated separately from this implementation.
const calculate = (value, unit) => runCalculator(estimatedAverageGlucose, { hba1c: { value, unit } })

test.each([
	[5, '%', 5.378],
	[7, '%', 8.567],
	[12, '%', 16.539],
	[15, 'mmol/mol', 3.025],
	[53, 'mmol/mol', 8.567],
	[240, 'mmol/mol', 35.843],
])('estimates an HbA1c of %d %s as %d mmol/L', (hba1c, unit, expected) => {
	expect(calculate(hba1c, unit)).toMatchObject({ value: expect.closeTo(expected, 3), labelKey: 'average' })
})

test('shows the regression in the units of the publication', () => {
	expect(calculate(7, '%').breakdown).toEqual([
		{ term: 'hba1cPercent', amount: expect.closeTo(7, 6) },
		{ term: 'regression', formula: '28.7 × 7 − 46.7 = 154.2 mg/dL' },
	])
})
