import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { forrest } from './forrest'

// Expected values: the six-class form of Forrest 1974.
test.each([
	['Spurting bleeding', 'Ia', 'critical'],
	['Oozing bleeding', 'Ib', 'critical'],
	['Visible vessel, not bleeding', 'IIa', 'high'],
	['Adherent clot', 'IIb', 'moderate'],
	['Flat pigmented spot', 'IIc', 'low'],
	['Clean base', 'III', 'low'],
])('classifies "%s" as %s', (label, symbol, severity) => {
	const ulcerAppearance = findOptionValue(forrest, 'ulcerAppearance', label)
	expect(runCalculator(forrest, { ulcerAppearance }).band).toMatchObject({ symbol, severity })
})
