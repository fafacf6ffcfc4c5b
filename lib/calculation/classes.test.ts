import { classification } from '@/test/fixture-calculators'
import { classifyChoice, createClassBands, joinSymbols, listAnswers } from './classes'

const classifyGrade = (grade) => classifyChoice(classification.inputs, { grade }, 'grade')

test('creates a band from a class option', () => {
	const fields = { symbol: 'IIa', tier: 'II', severity: 'high' }
	expect(createClassBands([{ value: 'marked', ...fields }])).toEqual([{ key: 'marked', ...fields }])
})

test('lists the chosen class before both of its neighbors', () => {
	expect(classifyGrade('moderate')).toEqual({
		value: 'moderate',
		breakdown: [
			{ input: 'grade', symbol: 'IIa' },
			{ input: 'grade', neighborOption: 'mild', symbol: 'I' },
			{ input: 'grade', neighborOption: 'marked', symbol: 'IIb' },
		],
	})
})

test.each([
	['mild', 'moderate'],
	['severe', 'marked'],
])('compares the outermost class %s only with %s', (grade, neighborOption) => {
	expect(classifyGrade(grade).breakdown.slice(1)).toMatchObject([{ neighborOption }])
})

test('lists only the answered inputs, with the symbols of their options', () => {
	const inputs = { ...classification.inputs, fever: { kind: 'boolean' }, hidden: { kind: 'boolean' } }
	expect(listAnswers(inputs, { grade: 'mild', fever: false })).toEqual([
		{ input: 'grade', symbol: 'I' },
		{ input: 'fever' },
	])
})

test('joins the symbols of the rows that have one', () => {
	expect(joinSymbols([{ symbol: 'T3' }, {}, { symbol: 'N1a' }])).toBe('T3 N1a')
})
