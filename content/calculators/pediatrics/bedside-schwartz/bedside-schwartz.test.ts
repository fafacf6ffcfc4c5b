import { runCalculator } from '@/test/run-calculator'
import { bedsideSchwartz } from './bedside-schwartz'

// Expected values: the bedside equation of Schwartz 2009, evaluated separately from this implementation.
const calculateEgfr = (height, creatinineMgDl) =>
	runCalculator(bedsideSchwartz, { height, creatinine: { value: creatinineMgDl, unit: 'mg/dL' } })

test.each([
	[110, 0.5, 90.86],
	[20, 50, 0.165],
	[275, 0.1, 1135.75],
])('estimates %d cm with %d mg/dL as %d', (height, creatinine, expected) => {
	expect(calculateEgfr(height, creatinine).value).toBeCloseTo(expected, 2)
})

test.each([
	[0.46, 89.78, 'g1'],
	[0.465, 88.82, 'g2'],
	[0.69, 59.86, 'g2'],
	[0.7, 59, 'g3a'],
	[0.92, 44.89, 'g3a'],
	[0.94, 43.94, 'g3b'],
	[1.38, 29.93, 'g3b'],
	[1.42, 29.08, 'g4'],
	[2.75, 15.02, 'g4'],
	[2.95, 14, 'g5'],
])('labels a child of 100 cm with %d mg/dL (eGFR %d) as %s', (creatinine, egfr, labelKey) => {
	expect(calculateEgfr(100, creatinine)).toMatchObject({ value: expect.closeTo(egfr, 2), labelKey })
})

test.each(['infant', 'adult'])('gives no estimate for an %s', (key) => {
	expect(runCalculator(bedsideSchwartz, { height: 100, creatinine: 50, [key]: true }).reason).toBe(key)
})

test('shows inches and µmol/L in the units of the equation', () => {
	const { breakdown } = runCalculator(bedsideSchwartz, {
		height: { value: 50, unit: 'in' },
		creatinine: 44.2,
	})
	expect(breakdown).toEqual([
		{ term: 'heightToCreatinine', formula: '127 cm ÷ 0.5 mg/dL', amount: expect.closeTo(254, 2) },
		{ term: 'coefficient', factor: 0.413 },
	])
})
