import { age, creatinine, glucose, ratio, SI_PREFERENCES, US_PREFERENCES } from '@/test/fixture-definitions'
import { appendUnit, defineQuantity, getPreferredUnit, getUnit, getUnitLabel, UNIT_SYSTEMS } from './quantity'

test('keeps a defined quantity unchanged', () => {
	expect(defineQuantity(creatinine)).toBe(creatinine)
})

test('names the quantity and the id of an unknown unit', () => {
	expect(() => getUnit(creatinine, 'g/L')).toThrow('Quantity "creatinine" has no unit "g/L"')
})

test('keeps the names under which the unit systems are stored', () => {
	expect(UNIT_SYSTEMS).toEqual(['si', 'us'])
})

test('prefers the unit of the default unit system', () => {
	expect(getPreferredUnit(creatinine, SI_PREFERENCES).id).toBe('umol/L')
	expect(getPreferredUnit(creatinine, US_PREFERENCES).id).toBe('mg/dL')
})

test('prefers the SI unit of a quantity without a US unit', () => {
	expect(getPreferredUnit(age, US_PREFERENCES).id).toBe('years')
})

test('prefers the remembered unit only for its own quantity', () => {
	const preferences = { defaultUnits: 'si', rememberedUnits: { creatinine: 'mg/dL' } }
	expect(getPreferredUnit(creatinine, preferences).id).toBe('mg/dL')
	expect(getPreferredUnit(glucose, preferences).id).toBe('mmol/L')
})

test('ignores a remembered unit that no longer exists', () => {
	const preferences = { defaultUnits: 'us', rememberedUnits: { creatinine: 'g/L' } }
	expect(getPreferredUnit(creatinine, preferences).id).toBe('mg/dL')
})

test.each([
	['mmol/L', glucose],
	['µmol/L', creatinine],
	['Jahre', age],
])('labels a unit as %s in German', (expected, quantity) => {
	expect(getUnitLabel(getUnit(quantity), 'de')).toBe(expected)
})

test('joins a number and its unit with a no-break space', () => {
	expect(appendUnit('65', getUnit(age), 'en')).toBe('65\u00a0years')
})

test('appends nothing to a dimensionless number', () => {
	expect(appendUnit('1.5', getUnit(ratio), 'en')).toBe('1.5')
})
