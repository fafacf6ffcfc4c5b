import { createNumberEntry } from './number-entry'
import { listLikelierEntries } from './unit-mismatch'

const units = [
	{ id: 'g/L', factor: 1, decimals: 0 },
	{ id: 'g/dL', factor: 10, decimals: 1 },
]
const input = { kind: 'number', quantity: { units, min: 10, max: 270, commonRange: { min: 30, max: 220 } } }

test('suggests the unit in which a rare value is common', () => {
	expect(listLikelierEntries(input, createNumberEntry('12', 'g/L'))).toEqual([
		createNumberEntry('12', 'g/dL'),
	])
})

test('suggests nothing for a common value', () => {
	expect(listLikelierEntries(input, createNumberEntry('120', 'g/L'))).toEqual([])
})

test('suggests nothing while the 12 of 120 is being typed', () => {
	expect(listLikelierEntries(input, createNumberEntry('12', 'g/L'), true)).toEqual([])
})

test('leaves an invalid value to the error message', () => {
	expect(listLikelierEntries(input, createNumberEntry('9', 'g/L'))).toEqual([])
})

test('suggests no value that the input refuses', () => {
	expect(listLikelierEntries({ ...input, max: 100 }, createNumberEntry('12', 'g/L'))).toEqual([])
})
