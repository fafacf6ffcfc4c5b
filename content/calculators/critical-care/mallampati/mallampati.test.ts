import { mallampatiDrawings } from '@/content/drawings/mallampati/mallampati'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { mallampati } from './mallampati'

// Expected values: Samsoon and Young 1987.
test.each([
	['Soft palate, fauces, uvula and pillars', 'I'],
	['Soft palate, fauces and uvula', 'II'],
	['Soft palate and base of the uvula', 'III'],
	['Hard palate only', 'IV'],
])('classifies the view "%s" as class %s', (label, symbol) => {
	const visibleStructures = findOptionValue(mallampati, 'visibleStructures', label)
	expect(runCalculator(mallampati, { visibleStructures }).band.symbol).toBe(symbol)
})

test.each(mallampati.inputs.visibleStructures.options)(
	'shows class $symbol with its own drawing',
	({ value, drawing }) => {
		expect(drawing).toBe(mallampatiDrawings[value])
	},
)
