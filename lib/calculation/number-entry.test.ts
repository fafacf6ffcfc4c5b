import { age, creatinine, glucose, ratio } from '@/test/fixture-definitions'
import {
	createNumberEntry,
	findVisibleError,
	getDisplayLimits,
	getDisplayText,
	switchUnit,
	validateNumber,
} from './number-entry'

const creatinineInput = { kind: 'number', quantity: creatinine }
const createInput = (min, max) => ({ kind: 'number', quantity: ratio, min, max })

describe('validateNumber', () => {
	const validateCreatinine = (text, unit) => validateNumber(creatinineInput, createNumberEntry(text, unit))

	test('converts the typed value without rounding', () => {
		expect(validateCreatinine('0,9', 'mg/dL')).toEqual({
			typedValue: 0.9,
			siValue: expect.closeTo(79.56, 10),
		})
	})

	test.each([
		['', 'missing'],
		[' ', 'missing'],
		['1.2.3', 'malformed'],
	])('reports %j as %s', (text, code) => {
		expect(validateCreatinine(text, 'mg/dL')).toEqual({ code })
	})

	test.each(['0.1', '50'])('accepts the limit %s mg/dL', (text) => {
		expect(validateCreatinine(text, 'mg/dL').typedValue).toBe(Number(text))
	})

	test('suggests the unit in which an out-of-range value is plausible', () => {
		expect(validateCreatinine('1,2', 'umol/L')).toEqual({
			code: 'out-of-range',
			suggestions: [{ text: '1.2', unit: 'mg/dL', displayUnit: 'mg/dL' }],
		})
	})

	test('suggests nothing for a value that is impossible in every unit', () => {
		expect(validateCreatinine('9999', 'umol/L')).toEqual({ code: 'out-of-range', suggestions: [] })
	})

	test.each([
		['mg/dL', 1.2],
		['umol/L', 1200],
	])('reads 1,200 %s as %d, its only value in range', (unit, expected) => {
		expect(validateCreatinine('1,200', unit).typedValue).toBe(expected)
	})

	test.each([
		['1,200', ['1.2', '1200']],
		['1.234', ['1.2340', '1234']],
	])('offers unambiguous forms of %s if both of its values are in range', (text, expected) => {
		expect(validateNumber(createInput(1, 5000), createNumberEntry(text, ''))).toEqual({
			code: 'ambiguous',
			suggestions: expected.map((suggestion) => createNumberEntry(suggestion, '')),
		})
	})

	test.each([
		['64.5', { code: 'not-integer' }],
		['64.0', { typedValue: 64, siValue: 64 }],
	])('validates %s for an integer quantity as %j', (text, expected) => {
		expect(validateNumber({ kind: 'number', quantity: age }, createNumberEntry(text, 'years'))).toEqual(
			expected,
		)
	})
})

test('rounds the limits inward in the active unit', () => {
	const input = { kind: 'number', quantity: glucose, min: 1.01, max: 9.99 }
	expect(getDisplayLimits(input, 'mg/dL')).toEqual({ min: 19, max: 179 })
})

describe('switchUnit', () => {
	const switchedEntry = switchUnit(creatinineInput, createNumberEntry('0,90', 'mg/dL'), 'umol/L')

	test('shows the converted value at the precision of the new unit', () => {
		expect(getDisplayText(creatinineInput, switchedEntry)).toBe('79.6')
	})

	test('calculates with the value as typed', () => {
		expect(validateNumber(creatinineInput, switchedEntry).siValue).toBeCloseTo(79.56, 10)
	})

	test('restores the typed text when switched back', () => {
		expect(getDisplayText(creatinineInput, switchUnit(creatinineInput, switchedEntry, 'mg/dL'))).toBe('0,90')
	})

	test.each(['', '1.2'])('gives the new unit to %j, which is invalid in the old unit', (text) => {
		expect(switchUnit(creatinineInput, createNumberEntry(text, 'umol/L'), 'mg/dL')).toEqual(
			createNumberEntry(text, 'mg/dL'),
		)
	})

	test('shows a stored entry as typed once it is outside the limits', () => {
		expect(getDisplayText({ ...creatinineInput, min: 100 }, switchedEntry)).toBe('0,90')
	})
})

describe('findVisibleError', () => {
	const findErrorCode = (input, text, isTyping) =>
		findVisibleError(input, createNumberEntry(text, input.quantity.units[0].id), isTyping)?.code

	test.each([
		['140', 80, 260],
		['260', 80, 260],
		['19', 19, 50],
		['6.9', 6.2, 8],
		['6,25', 6.25, 8],
		['.21', 0.21, 1],
		['0.05', 0.05, 0.5],
		['-12.5', -30, -10],
		['1500', 1000, 5000],
		['15000', 10000, 50000],
		['150000', 100000, 500000],
		['150,000', 1000, 4000000],
		['150 000', 1000, 4000000],
		['1.200.000', 1000, 4000000],
	])('shows nothing at any keystroke of %s, with limits %d to %d', (text, min, max) => {
		const prefixes = [...text].map((_, index) => text.slice(0, index + 1))
		expect(prefixes.filter((prefix) => findErrorCode(createInput(min, max), prefix, true))).toEqual([])
	})

	test.each([
		['27', 'out-of-range'],
		['1400', 'out-of-range'],
		['1,', 'out-of-range'],
		['-', 'malformed'],
		['1a', 'malformed'],
	])('shows at once that %j cannot become a sodium value', (text, expected) => {
		expect(findErrorCode(createInput(80, 260), text, true)).toBe(expected)
	})

	test('shows the error of an incomplete value when typing ends', () => {
		expect(findErrorCode(createInput(80, 260), '14', false)).toBe('out-of-range')
	})

	test('shows nothing for an empty field', () => {
		expect(findErrorCode(createInput(80, 260), '', false)).toBeUndefined()
	})

	test('asks about an ambiguous value while the field is still focused', () => {
		expect(findErrorCode(createInput(1, 5000), '1,200', true)).toBe('ambiguous')
	})
})
