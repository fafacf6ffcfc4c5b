import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { hoehnYahr } from './hoehn-yahr'

// Expected values: Hoehn and Yahr 1967.
test.each([
	['One side only', '1'],
	['Both sides or midline, balance intact', '2'],
	['Balance impaired, still independent', '3'],
	['Severely disabled, can stand and walk', '4'],
	['In bed or a wheelchair unless helped', '5'],
])('classifies "%s" as stage %s', (label, symbol) => {
	const motorSigns = findOptionValue(hoehnYahr, 'motorSigns', label)
	expect(runCalculator(hoehnYahr, { motorSigns }).band.symbol).toBe(symbol)
})
