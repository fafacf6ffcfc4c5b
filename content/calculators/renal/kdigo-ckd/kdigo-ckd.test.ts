import { runCalculator } from '@/test/run-calculator'
import { kdigoCkd } from './kdigo-ckd'

// Expected values: the prognosis grid of KDIGO 2024.
const calculate = (gfrSymbol, albuminuriaSymbol) =>
	runCalculator(kdigoCkd, {
		gfrCategory: gfrSymbol.toLowerCase(),
		albuminuriaCategory: albuminuriaSymbol.toLowerCase(),
	})

test.each([
	['G1', 'A1', 'low'],
	['G1', 'A2', 'moderately-increased'],
	['G1', 'A3', 'high'],
	['G2', 'A1', 'low'],
	['G2', 'A2', 'moderately-increased'],
	['G2', 'A3', 'high'],
	['G3a', 'A1', 'moderately-increased'],
	['G3a', 'A2', 'high'],
	['G3a', 'A3', 'very-high'],
	['G3b', 'A1', 'high'],
	['G3b', 'A2', 'very-high'],
	['G3b', 'A3', 'very-high'],
	['G4', 'A1', 'very-high'],
	['G4', 'A2', 'very-high'],
	['G4', 'A3', 'very-high'],
	['G5', 'A1', 'very-high'],
	['G5', 'A2', 'very-high'],
	['G5', 'A3', 'very-high'],
])('classifies %s %s as %s', (gfrSymbol, albuminuriaSymbol, value) => {
	expect(calculate(gfrSymbol, albuminuriaSymbol)).toMatchObject({
		value,
		notation: `${gfrSymbol} ${albuminuriaSymbol}`,
	})
})

test.each([
	['G4', []],
	['G5', ['kidneyFailure']],
])('gives %s the alerts %j', (gfrSymbol, alerts) => {
	expect(calculate(gfrSymbol, 'A1').alerts).toEqual(alerts)
})

test('lists both categories and the cells of the risk class', () => {
	expect(calculate('G3a', 'A2').breakdown).toEqual([
		{ input: 'gfrCategory', symbol: 'G3a' },
		{ input: 'albuminuriaCategory', symbol: 'A2' },
		{ term: 'gridCells', note: 'high' },
	])
})
