import { normalizeDigits, parseDecimal } from './parse'

test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('converts %s to Western digits', (text) => {
	expect(normalizeDigits(text)).toBe('0123456789')
})

test.each(['1.2', '1,2', '1٫2', '١٫٢', '۱٫۲', ' 1.2 ', '\u00a01.2\n', '+1.2', '01.20'])(
	'reads %j as 1.2',
	(text) => {
		expect(parseDecimal(text)).toEqual([1.2])
	},
)

test.each([
	['.5', 0.5],
	[',5', 0.5],
	['5.', 5],
	['0', 0],
	['-0', 0],
	['-0.5', -0.5],
	['−3', -3],
])('reads %j as %d', (text, expected) => {
	expect(parseDecimal(text)).toEqual([expected])
})

test.each(['\u200f140\u200e', '\u061c140', '\u2066140\u2069', '\u202d140\u202c'])(
	'ignores the direction marks in pasted text (case %#)',
	(text) => {
		expect(parseDecimal(text)).toEqual([140])
	},
)

test.each(['', ' ', '.', '-', '-,'])('never reads %j as 0', (text) => {
	expect(parseDecimal(text)).toEqual([])
})

test.each([
	'1.2.3',
	'1e3',
	'<0.5',
	'1.2abc',
	'0x10',
	'Infinity',
	'--1',
	'1-2',
	'120/80',
	'1 2',
	'1٬2',
	'1..2',
	'>1,200',
	'1,200,5',
	'1,200 mg',
])('refuses %j', (text) => {
	expect(parseDecimal(text)).toEqual([])
})

test.each(['1,200', '1.200'])('reads %j both as a decimal and as thousands', (text) => {
	expect(parseDecimal(text)).toEqual([1.2, 1200])
})

test.each([
	['0.125', 0.125],
	['1٫200', 1.2],
	['1.2000', 1.2],
	['1234.567', 1234.567],
])('reads %j only as a decimal', (text, expected) => {
	expect(parseDecimal(text)).toEqual([expected])
})

test.each([
	['150 000', 150000],
	['١٬٢٠٠', 1200],
	['1,200,000', 1200000],
	['1,200.55', 1200.55],
	['1.200,55', 1200.55],
])('reads %j only as grouped thousands', (text, expected) => {
	expect(parseDecimal(text)).toEqual([expected])
})

test('accepts 16 characters', () => {
	expect(parseDecimal('1.50000000000000')).toEqual([1.5])
})

test('refuses 17 characters', () => {
	expect(parseDecimal('1.500000000000000')).toEqual([])
})
