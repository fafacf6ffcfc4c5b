import { salterHarrisDrawings } from '@/content/drawings/salter-harris/salter-harris'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { salterHarris } from './salter-harris'

// Expected values: Salter and Harris 1963.
test.each([
	['Growth plate only', 'I'],
	['Growth plate and metaphysis', 'II'],
	['Growth plate and epiphysis', 'III'],
	['Metaphysis, growth plate and epiphysis', 'IV'],
	['Growth plate crushed', 'V'],
])('classifies the fracture "%s" as type %s', (label, symbol) => {
	const fracturePath = findOptionValue(salterHarris, 'fracturePath', label)
	expect(runCalculator(salterHarris, { fracturePath }).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each(salterHarris.inputs.fracturePath.options)(
	'attaches the drawing of type $symbol',
	({ value, drawing }) => {
		expect(drawing).toBe(salterHarrisDrawings[value])
	},
)
