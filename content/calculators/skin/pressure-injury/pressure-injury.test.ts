import { pressureInjuryDrawings } from '@/content/drawings/pressure-injury/pressure-injury'
import { getOption } from '@/lib/calculation/input'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { pressureInjury } from './pressure-injury'

// Expected values: Edsberg 2016.
describe.each([
	['Intact skin, redness that does not blanch', 'stage-1', '1'],
	['Shallow wound with exposed dermis', 'stage-2', '2'],
	['Ulcer with visible fat', 'stage-3', '3'],
	['Ulcer down to fascia, muscle or bone', 'stage-4', '4'],
	['Ulcer with a hidden base', 'unstageable', undefined],
	['Deep red, maroon or purple area', 'deep-tissue', undefined],
])('"%s"', (label, key, symbol) => {
	const appearance = findOptionValue(pressureInjury, 'appearance', label)

	test(`is classified as ${key}`, () => {
		expect(runCalculator(pressureInjury, { appearance }).band).toMatchObject({ key, symbol })
	})

	test(`shows the drawing of ${key}`, () => {
		expect(getOption(pressureInjury.inputs.appearance, appearance).drawing).toBe(pressureInjuryDrawings[key])
	})
})

test('does not present the categories as a progression', () => {
	expect(pressureInjury.result).toEqual({ kind: 'class', isUnordered: true })
})
