import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { perinealTear } from './perineal-tear'

// Expected values: RCOG Green-top Guideline No. 29, 2015.
test.each([
	['Perineal skin or vaginal mucosa', '1'],
	['Perineal muscles', '2'],
	['External sphincter, less than half', '3a'],
	['External sphincter, more than half', '3b'],
	['External and internal sphincters', '3c'],
	['Both sphincters and anorectal mucosa', '4'],
])('classifies a tear of "%s" as degree %s', (label, symbol) => {
	const deepestInjury = findOptionValue(perinealTear, 'deepestInjury', label)
	expect(runCalculator(perinealTear, { deepestInjury }).band.symbol).toBe(symbol)
})
