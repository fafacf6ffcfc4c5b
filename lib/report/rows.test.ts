import { createNumberEntry } from '@/lib/calculation/number-entry'
import { classification, pointScore } from '@/test/fixture-calculators'
import { creatinine, US_PREFERENCES } from '@/test/fixture-definitions'
import { createReportContext } from '@/test/run-report'
import { describeRow, joinRow } from './rows'

const describePointRow = (row, inputs, overrides) =>
	describeRow(row, createReportContext(pointScore, inputs, overrides))

test.each([
	[true, 'Yes'],
	[false, 'No'],
])('words a switch set to %s as %s', (confusion, answer) => {
	expect(describePointRow({ input: 'confusion' }, { confusion })).toEqual({
		label: 'confusion',
		answer,
		details: [],
		emphasis: 'normal',
	})
})

test('omits a Yes that Met already gives', () => {
	expect(describePointRow({ input: 'confusion', isMet: true }, { confusion: true })).toEqual({
		label: 'confusion',
		value: 'Met',
		details: [],
		emphasis: 'normal',
	})
})

describe('number input', () => {
	const getAnswer = (temperature) =>
		describePointRow({ input: 'temperature' }, {}, { entries: { temperature } }).answer

	test('shows Arabic digits as Western digits', () => {
		expect(getAnswer(createNumberEntry('٣٨٫٢٥', '°C'))).toBe('38.25\u00a0°C')
	})

	test('shows the typed value and its conversion after a unit switch', () => {
		expect(getAnswer({ text: '38', unit: '°C', displayUnit: '°F' })).toBe('38\u00a0°C (100.4\u00a0°F)')
	})

	test.each(['', '99'])('shows no answer for the invalid text %j', (text) => {
		expect(getAnswer(createNumberEntry(text, '°C'))).toBeUndefined()
	})

	test('shows the range of the point table in its published unit', () => {
		const row = { input: 'temperature', range: { text: '>100.4', unit: '°F' } }
		expect(describePointRow(row, { temperature: 39 }).details).toEqual(['>100.4\u00a0°F'])
	})
})

describe('choice input', () => {
	const context = createReportContext(classification, { grade: 'mild' })

	test('gives the criteria of the chosen class', () => {
		expect(describeRow({ input: 'grade' }, context)).toMatchObject({
			label: 'grade',
			answer: 'mild',
			details: ['mild hint'],
		})
	})

	test('gives the criteria of a neighboring class for comparison', () => {
		expect(describeRow({ input: 'grade', neighborOption: 'moderate' }, context)).toEqual({
			label: 'Compare · grade',
			answer: 'moderate',
			details: ['moderate hint'],
			emphasis: 'muted',
		})
	})

	test('gives no criteria for a class without a hint', () => {
		const label = { en: 'Label' }
		const text = { inputs: { grade: { label, options: { mild: { label } } } } }
		const calculator = { ...classification, text }
		expect(describeRow({ input: 'grade' }, { ...context, calculator }).details).toEqual([])
	})

	test('omits the hint of an option in a point score', () => {
		const calculator = { ...classification, result: pointScore.result }
		expect(describeRow({ input: 'grade' }, { ...context, calculator }).details).toEqual([])
	})

	test('shows only the label while unanswered', () => {
		expect(describeRow({ input: 'grade' }, createReportContext(classification))).toEqual({
			label: 'grade',
			details: [],
			emphasis: 'normal',
		})
	})
})

test.each([
	['+0.123', { points: 0.12345 }],
	['−0.1', { points: -0.12345, decimals: 1 }],
	['×\u00a00.524', { factor: 0.52374 }],
	['×\u00a00.52', { factor: 0.52374, decimals: 2 }],
	['Met', { isMet: true }],
	['Not met', { isMet: false }],
	['T3', { symbol: 'T3' }],
	['0', { amount: 0 }],
	['1.23', { amount: 1.2345 }],
	['1', { amount: 1.2345, decimals: 0 }],
	['1.13\u00a0mg/dL', { amount: 100, quantity: creatinine }],
	['1.1\u00a0mg/dL', { amount: 100, quantity: creatinine, decimals: 1 }],
])('formats the row value %s', (expected, rowValue) => {
	expect(describePointRow({ term: 'term', ...rowValue }, {}, { unitPreferences: US_PREFERENCES }).value).toBe(
		expected,
	)
})

test.each([
	[{ points: 0 }, 'muted'],
	[{ isMet: false }, 'muted'],
	[{ points: -1 }, 'normal'],
	[{ isMet: true }, 'normal'],
])('shows a row with %j as %s', (rowValue, expected) => {
	expect(describePointRow({ term: 'term', ...rowValue }).emphasis).toBe(expected)
})

test('lists the formula, then the translated note', () => {
	expect(
		describePointRow({ term: 'term', formula: '1 + 2', note: 'note' }, {}, { language: 'de' }),
	).toMatchObject({ label: 'term [de]', details: ['1 + 2', 'note [de]'] })
})

test.each([
	['Fever: Yes · +1', { label: 'Fever', answer: 'Yes', value: '+1' }],
	['Total: 3', { label: 'Total', value: '3' }],
	['Fever? Yes', { label: 'Fever?', answer: 'Yes' }],
	['حمى؟ نعم', { label: 'حمى؟', answer: 'نعم' }],
	['Fever', { label: 'Fever' }],
])('joins a row as "%s"', (expected, row) => {
	expect(joinRow(row)).toBe(expected)
})
