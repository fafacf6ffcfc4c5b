import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { mmrc } from './mmrc'

// Expected values: Mahler 1988.
test.each([
	['Only with hard exertion', '0'],
	['With brisk walking or a gentle slope', '1'],
	['Slows walking on the flat', '2'],
	['Forces a stop after about 100 m', '3'],
	['Prevents going out, or occurs on dressing', '4'],
])('grades "%s" as %s', (label, symbol) => {
	const breathlessness = findOptionValue(mmrc, 'breathlessness', label)
	expect(runCalculator(mmrc, { breathlessness }).band.symbol).toBe(symbol)
})
