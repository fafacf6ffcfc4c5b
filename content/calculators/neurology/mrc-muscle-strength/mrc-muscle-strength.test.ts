import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { mrcMuscleStrength } from './mrc-muscle-strength'

// Expected values: Medical Research Council 1976.
test.each([
	['No contraction', '0'],
	['Flicker of contraction', '1'],
	['Moves with gravity eliminated', '2'],
	['Moves against gravity', '3'],
	['Moves against some resistance', '4'],
	['Moves against full resistance', '5'],
])('classifies "%s" as grade %s', (label, symbol) => {
	const movement = findOptionValue(mrcMuscleStrength, 'movement', label)
	expect(runCalculator(mrcMuscleStrength, { movement }).band.symbol).toBe(symbol)
})
