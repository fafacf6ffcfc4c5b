import { classification, glucoseFormula, pointScore, roundedFormula } from '@/test/fixture-calculators'
import { createCalculator } from '@/test/fixture-definitions'
import { findBand } from './bands'

test.each([
	[99.9, 'normal'],
	[100, 'impaired'],
	[125, 'impaired'],
	[125.1, 'high'],
])('bands %d mg/dL as %s, in the published unit and unrounded', (value, expected) => {
	expect(findBand(glucoseFormula, { value: value / 18 }).key).toBe(expected)
})

test.each([
	[59.4, 'reduced'],
	[59.5, 'normal'],
])('bands %d as %s where the source rounds first', (value, expected) => {
	expect(findBand(roundedFormula, { value }).key).toBe(expected)
})

test('uses the cut-offs of the band group', () => {
	const calculator = createCalculator({
		bands: [
			{ key: 'low', group: 'female' },
			{ key: 'high', group: 'female', from: 3 },
			{ key: 'low', group: 'male' },
			{ key: 'high', group: 'male', from: 2 },
		],
	})
	expect(findBand(calculator, { value: 2, bandGroup: 'female' }).key).toBe('low')
	expect(findBand(calculator, { value: 2, bandGroup: 'male' }).key).toBe('high')
})

test('finds the band of a composed code by its label key', () => {
	expect(findBand(classification, { value: 'DDDR', labelKey: 'marked' }).key).toBe('marked')
})

test('throws for a class without a band', () => {
	expect(() => findBand(classification, { value: 'V' })).toThrow('Calculator "fixture" has no band "V"')
})

test.each([NaN, Infinity])('throws instead of banding %d', (value) => {
	expect(() => findBand(pointScore, { value })).toThrow(`Calculator "fixture" computed ${value}`)
})
