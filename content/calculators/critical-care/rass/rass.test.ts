import { findOptionValue, runCalculator } from '@/test/run-calculator'
import { rass } from './rass'

// Expected values: Sessler 2002, table 1.
test.each([
	['Violent, endangering staff', '+4'],
	['Aggressive, or pulling at tubes or lines', '+3'],
	['Often moving aimlessly, or fighting the ventilator', '+2'],
	['Uneasy, without forceful or aggressive movement', '+1'],
	['Awake, attentive and settled', '0'],
	['Wakes to voice, eye contact for over 10 seconds', '−1'],
	['Wakes to voice, eye contact for under 10 seconds', '−2'],
	['Moves to voice, without eye contact', '−3'],
	['Moves only to a physical stimulus', '−4'],
	['Reacts neither to voice nor to a physical stimulus', '−5'],
])('rates "%s" as %s', (label, symbol) => {
	const behavior = findOptionValue(rass, 'behavior', label)
	expect(runCalculator(rass, { behavior }).band.symbol).toBe(symbol)
})

test('orders the result scale from −5 to +4', () => {
	expect(rass.bands.map(({ symbol }) => symbol).join(' ')).toBe('−5 −4 −3 −2 −1 0 +1 +2 +3 +4')
})
