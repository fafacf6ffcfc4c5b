import { creatinine, glucose, temperature } from '@/test/fixture-definitions'
import { formatConversionFormula } from './conversion-formula'

const createUnits = (id, factor) => [
	{ id: 'mmol/L', factor: 1 },
	{ id, factor },
]

test.each([
	['µmol/L = mg/dL × 88.4', 'mg/dL = µmol/L ÷ 88.4', creatinine.units],
	['mmol/L = mg/dL ÷ 18', 'mg/dL = mmol/L × 18', glucose.units],
	['°C = (°F − 32) ÷ 1.8', '°F = °C × 1.8 + 32', temperature.units],
	['mmol/L = mEq/L', 'mEq/L = mmol/L', createUnits('mEq/L', 1)],
	['mmol/L = mg/dL × 0.4', 'mg/dL = mmol/L × 2.5', createUnits('mg/dL', 0.4)],
])('formats %s and %s', (expectedToSi, expectedFromSi, [siUnit, otherUnit]) => {
	expect(formatConversionFormula(otherUnit, siUnit, 'en')).toBe(expectedToSi)
	expect(formatConversionFormula(siUnit, otherUnit, 'en')).toBe(expectedFromSi)
})

test('keeps an offset below 1', () => {
	const siUnit = { id: 'A', factor: 1 }
	const shiftedUnit = { id: 'B', factor: 2, offset: 0.5 }
	expect(formatConversionFormula(shiftedUnit, siUnit, 'en')).toBe('A = B × 2 + 0.5')
	expect(formatConversionFormula(siUnit, shiftedUnit, 'en')).toBe('B = (A − 0.5) ÷ 2')
})
