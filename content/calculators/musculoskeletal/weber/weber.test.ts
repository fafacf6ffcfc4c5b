import { weberDrawings } from '@/content/drawings/weber/weber'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { weber } from './weber'

// Expected values: Weber 1966.
test.each([
	['Below the syndesmosis', 'A'],
	['At the syndesmosis', 'B'],
	['Above the syndesmosis', 'C'],
])('classifies the level "%s" as type %s', (label, symbol) => {
	const fractureLevel = findOptionValue(weber, 'fractureLevel', label)
	expect(runCalculator(weber, { fractureLevel }).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each(weber.inputs.fractureLevel.options)(
	'attaches the drawing of type $symbol',
	({ value, drawing }) => {
		expect(drawing).toBe(weberDrawings[value])
	},
)
