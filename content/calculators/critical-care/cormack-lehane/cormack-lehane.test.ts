import { cormackLehaneDrawings } from '@/content/drawings/cormack-lehane/cormack-lehane'
import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { cormackLehane } from './cormack-lehane'

// Expected values: Cormack and Lehane 1984.
test.each([
	['Most or all of the glottis', '1'],
	['Only the posterior glottis or arytenoids', '2'],
	['Only the epiglottis', '3'],
	['Neither glottis nor epiglottis', '4'],
])('grades the view "%s" as %s', (label, symbol) => {
	const laryngealView = findOptionValue(cormackLehane, 'laryngealView', label)
	expect(runCalculator(cormackLehane, { laryngealView }).band.symbol).toBe(symbol)
})

test.each(cormackLehane.inputs.laryngealView.options)(
	'shows grade $symbol with its own drawing',
	({ value, drawing }) => {
		expect(drawing).toBe(cormackLehaneDrawings[value])
	},
)
