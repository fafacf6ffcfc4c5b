import { runCalculator } from '@/test/run-calculator'
import { wfns } from './wfns'

const classifyFindings = (gcsRange, motorDeficit) => runCalculator(wfns, { gcsRange, motorDeficit })

// Expected values: every row of the table of Teasdale 1988, as reprinted in BMJ Best Practice,
// "Subarachnoid haemorrhage", Criteria.
test.each([
	['15', false, 'I'],
	['13-14', false, 'II'],
	['13-14', true, 'III'],
	['7-12', false, 'IV'],
	['7-12', true, 'IV'],
	['3-6', false, 'V'],
	['3-6', true, 'V'],
])('grades GCS %s with motorDeficit %s as %s', (gcsRange, motorDeficit, symbol) => {
	expect(classifyFindings(gcsRange, motorDeficit).band.symbol).toBe(symbol)
})

test('gives no grade for GCS 15 with a deficit', () => {
	expect(classifyFindings('15', true)).toEqual({ status: 'not-computable', reason: 'deficitAtGcs15' })
})

test('explains the grade by the answers and the criteria of every grade', () => {
	expect(classifyFindings('13-14', true).breakdown).toEqual([
		{ input: 'gcsRange' },
		{ input: 'motorDeficit' },
		{ term: 'i', isMet: false },
		{ term: 'ii', isMet: false },
		{ term: 'iii', isMet: true },
		{ term: 'iv', isMet: false },
		{ term: 'v', isMet: false },
	])
})
