import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { ccsAngina } from './ccs-angina'

// Expected values: Campeau 1976.
test.each([
	['Only hard, fast or prolonged effort', 'I'],
	['Brisk or demanding everyday effort', 'II'],
	['Light everyday effort', 'III'],
	['Any activity, or rest', 'IV'],
])('classifies the trigger "%s" as grade %s', (label, symbol) => {
	const trigger = findOptionValue(ccsAngina, 'trigger', label)
	expect(runCalculator(ccsAngina, { trigger }).band.symbol).toBe(symbol)
})
