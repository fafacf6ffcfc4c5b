import { creatinine, glucose, temperature } from '@/test/fixture-definitions'
import { convertFromSi, convertToSi, formatInUnit } from './convert'

const CONVERSIONS = [
	[0.9, 'mg/dL', 79.56, creatinine],
	[100.4, '°F', 38, temperature],
]

test.each(CONVERSIONS)('converts %d %s to the SI value %d', (value, unitId, siValue, quantity) => {
	expect(convertToSi(value, quantity, unitId)).toBeCloseTo(siValue, 10)
})

test.each(CONVERSIONS)('converts to %d %s from the SI value %d', (value, unitId, siValue, quantity) => {
	expect(convertFromSi(siValue, quantity, unitId)).toBeCloseTo(value, 10)
})

test('formats a value at the precision of its unit', () => {
	expect(formatInUnit(100, creatinine, 'mg/dL')).toBe('1.13')
})

test('keeps two significant digits of a small value', () => {
	expect(formatInUnit(0.0345, glucose, 'mmol/L')).toBe('0.035')
})

test('shows more significant digits on request', () => {
	expect(formatInUnit(100, creatinine, 'mg/dL', 4)).toBe('1.131')
})
