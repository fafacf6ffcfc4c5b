import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { modifiedRankin } from './modified-rankin'

// Expected values: van Swieten 1988; grade 6 is the standard later addition.
test.each([
	['Free of symptoms', '0'],
	['Symptoms, but all usual activities', '1'],
	['Fewer activities, but independent', '2'],
	['Needs some help, walks alone', '3'],
	['Needs help to walk and with bodily care', '4'],
	['Bedridden, needs constant care', '5'],
	['Has died', '6'],
])('classifies "%s" as grade %s', (label, symbol) => {
	const disability = findOptionValue(modifiedRankin, 'disability', label)
	expect(runCalculator(modifiedRankin, { disability }).band.symbol).toBe(symbol)
})
