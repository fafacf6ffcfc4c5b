import { losAngelesDrawings } from '@/content/drawings/los-angeles/los-angeles'
import { getOption } from '@/lib/calculation/input'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { losAngeles } from './los-angeles'

// Expected values: Lundell 1999.
test.each([
	['5 mm or shorter', 'A'],
	['Longer than 5 mm', 'B'],
	['Joins fold tops', 'C'],
	['Nearly or fully circular', 'D'],
])('grades the break "%s" as %s', (label, symbol) => {
	const mucosalBreaks = findOptionValue(losAngeles, 'mucosalBreaks', label)
	expect(runCalculator(losAngeles, { mucosalBreaks }).band).toMatchObject({ symbol, severity: 'neutral' })
})

test.each(['a', 'b', 'c', 'd'])('shows the drawing of grade %s on its option', (value) => {
	expect(getOption(losAngeles.inputs.mucosalBreaks, value).drawing).toBe(losAngelesDrawings[value])
})
