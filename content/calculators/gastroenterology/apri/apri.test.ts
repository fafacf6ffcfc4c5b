import { runCalculator } from '@/test/run-calculator'
import { apri } from './apri'

// Expected values: the formula of Wai 2003, evaluated separately from this implementation.
const calculateIndex = (ast, astUpperLimitOfNormal = 40, plateletCount = 250) =>
	runCalculator(apri, { ast, astUpperLimitOfNormal, plateletCount })

test.each([
	[70, 35, 160, 1.25],
	[1, 100, 4000, 0.00025],
	[60000, 10, 1, 600000],
])('calculates AST %d, upper limit %d and platelets %d as %d', (ast, upperLimit, plateletCount, expected) => {
	expect(calculateIndex(ast, upperLimit, plateletCount).value).toBeCloseTo(expected, 6)
})

test('lists the factors of the product', () => {
	expect(calculateIndex(70, 35, 160).breakdown).toEqual([
		{ term: 'astRatio', formula: '70 U/L ÷ 35 U/L', amount: 2 },
		{ input: 'plateletCount', formula: '100 ÷ (160 ×10⁹/L)', factor: 0.625 },
	])
})

test.each([
	[0.5, 'low', 'low', 50],
	[0.51, 'indeterminate', 'moderate', 51],
	[1.5, 'indeterminate', 'moderate', 150],
	[1.51, 'high', 'high', 151],
])('labels %d as %s for significant fibrosis', (value, key, severity, ast) => {
	expect(calculateIndex(ast)).toMatchObject({ value: expect.closeTo(value), band: { key, severity } })
})

test('bands the unrounded index', () => {
	expect(calculateIndex(50, 40, 249).labelKey).toBe('indeterminate')
})

test.each([
	[100, 'cirrhosisUnlikely', '≤1'],
	[101, 'cirrhosisIndeterminate', '>1–2'],
	[200, 'cirrhosisIndeterminate', '>1–2'],
	[201, 'cirrhosisSuggested', '>2'],
])('reads an index of %d ÷ 100 as %s', (ast, term, symbol) => {
	expect(calculateIndex(ast).secondaryValues).toEqual([{ term, symbol }])
})

test.each([9, 101])('refuses an upper limit of %d U/L', (upperLimit) => {
	expect(calculateIndex(50, upperLimit).errors.astUpperLimitOfNormal.code).toBe('out-of-range')
})
