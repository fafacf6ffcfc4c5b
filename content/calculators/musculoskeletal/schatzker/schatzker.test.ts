import { schatzkerDrawings } from '@/content/drawings/schatzker/schatzker'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { schatzker } from './schatzker'

// Expected values: Schatzker 1979.
test.each([
	['Lateral plateau: split only', 'I'],
	['Lateral plateau: split and depression', 'II'],
	['Lateral plateau: depression only', 'III'],
	['Medial plateau', 'IV'],
	['Both plateaus', 'V'],
	['Metaphysis separated from the shaft', 'VI'],
])('classifies the pattern "%s" as type %s', (label, symbol) => {
	const pattern = findOptionValue(schatzker, 'pattern', label)
	expect(runCalculator(schatzker, { pattern }).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each(schatzker.inputs.pattern.options)('attaches the drawing of type $symbol', ({ value, drawing }) => {
	expect(drawing).toBe(schatzkerDrawings[value])
})
