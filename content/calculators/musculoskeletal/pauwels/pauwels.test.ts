import { pauwelsDrawings } from '@/content/drawings/pauwels/pauwels'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { pauwels } from './pauwels'

// Expected values: Pauwels 1935.
test.each([
	['Up to 30°', 'I'],
	['Above 30°, up to 50°', 'II'],
	['Above 50°', 'III'],
])('classifies the angle "%s" as type %s', (label, symbol) => {
	const fractureAngle = findOptionValue(pauwels, 'fractureAngle', label)
	expect(runCalculator(pauwels, { fractureAngle }).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each(pauwels.inputs.fractureAngle.options)(
	'attaches the drawing of type $symbol',
	({ value, drawing }) => {
		expect(drawing).toBe(pauwelsDrawings[value])
	},
)
