import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { killip } from './killip'

// Expected values: Killip and Kimball 1967.
test.each([
	['No signs of heart failure', 'I'],
	['Basal crackles or venous congestion', 'II'],
	['Acute pulmonary oedema', 'III'],
	['Hypotension with hypoperfusion', 'IV'],
])('classifies "%s" as class %s', (label, symbol) => {
	const findings = findOptionValue(killip, 'findings', label)
	expect(runCalculator(killip, { findings }).band.symbol).toBe(symbol)
})
