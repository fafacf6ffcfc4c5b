import { gardenDrawings } from '@/content/drawings/garden/garden'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { garden } from './garden'

// Expected values: Garden 1961.
test.each([
	['Incomplete or valgus-impacted', 'I'],
	['Complete, not displaced', 'II'],
	['Complete, partly displaced', 'III'],
	['Complete, fully displaced', 'IV'],
])('classifies the fracture "%s" as type %s', (label, symbol) => {
	const displacement = findOptionValue(garden, 'displacement', label)
	expect(runCalculator(garden, { displacement }).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each(garden.inputs.displacement.options)(
	'attaches the drawing of type $symbol',
	({ value, drawing }) => {
		expect(drawing).toBe(gardenDrawings[value])
	},
)
