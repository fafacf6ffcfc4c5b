import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { icdas } from './icdas'

// Expected values: Ismail 2007.
test.each([
	['No change, even after drying', '0', 'low'],
	['Enamel change seen only when dry', '1', 'low'],
	['Enamel change seen when wet', '2', 'low'],
	['Small break in the enamel', '3', 'moderate'],
	['Dark shadow from the dentine', '4', 'moderate'],
	['Cavity with visible dentine', '5', 'high'],
	['Large cavity with visible dentine', '6', 'high'],
])('classifies "%s" as code %s', (label, symbol, severity) => {
	const appearance = findOptionValue(icdas, 'appearance', label)
	expect(runCalculator(icdas, { appearance }).band).toMatchObject({ symbol, severity })
})
