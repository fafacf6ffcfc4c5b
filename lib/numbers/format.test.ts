import {
	countDecimalsFor,
	formatFixed,
	formatFormula,
	formatNumber,
	formatPercent,
	formatSigned,
} from './format'

test.each([
	[1200, '1200'],
	[-4.5, '−4.5'],
	[0.1 + 0.2, '0.3'],
	[1 / 3, '0.333333'],
	[0.000001, '0.000001'],
])('formats %d as %s', (value, expected) => {
	expect(formatNumber(value)).toBe(expected)
})

test.each([
	[25, '25.0'],
	[-2, '−2.0'],
	[-0.01, '0.0'],
	[1.45, '1.5'],
])('formats %d with one fixed decimal as %s', (value, expected) => {
	expect(formatFixed(value, 1)).toBe(expected)
})

test.each([
	[1, '+1'],
	[0, '0'],
	[0.04, '0'],
	[-0.5, '−0.5'],
])('formats %d with its sign as %s', (value, expected) => {
	expect(formatSigned(value, 1)).toBe(expected)
})

test.each([
	[0, 0],
	[0.034, 3],
	[-1.5, 1],
	[10, 0],
	[1200, 0],
	[1e-12, 6],
])('shows two significant digits of %d with %d decimals', (value, expected) => {
	expect(countDecimalsFor(value, 2)).toBe(expected)
})

test('rounds the operands of a formula to five significant digits', () => {
	expect(formatFormula`(${100 / 3} − ${2 / 300}) × ${1234567}`).toBe('(33.333 − 0.006667) × 1234567')
})

test.each([
	[0.876, '88%'],
	[1, '100%'],
])('formats the fraction %d as %s', (fraction, expected) => {
	expect(formatPercent(fraction)).toBe(expected)
})
