import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { nyha } from './nyha'

// Expected values: Criteria Committee of the New York Heart Association, 1994.
test.each([
	['Not with ordinary activity', 'I'],
	['With ordinary activity', 'II'],
	['With less than ordinary activity', 'III'],
	['With any activity, or at rest', 'IV'],
])('classifies symptoms "%s" as class %s', (label, symbol) => {
	const limitation = findOptionValue(nyha, 'limitation', label)
	expect(runCalculator(nyha, { limitation }).band.symbol).toBe(symbol)
})
