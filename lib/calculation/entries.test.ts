import { creatinine, US_PREFERENCES } from '@/test/fixture-definitions'
import { createBlankEntries, isBlank, restoreEntries } from './entries'
import { createNumberEntry } from './number-entry'

const inputs = {
	dialysis: { kind: 'boolean' },
	sex: { kind: 'choice', options: [{ value: 'female' }, { value: 'male' }] },
	creatinine: { kind: 'number', quantity: creatinine },
}
const blankEntries = { dialysis: false, sex: null, creatinine: createNumberEntry('', 'mg/dL') }

test('starts switches at No, and choices and numbers empty in the preferred unit', () => {
	expect(createBlankEntries(inputs, US_PREFERENCES)).toEqual(blankEntries)
})

test.each([false, null, undefined, createNumberEntry(' ', 'mg/dL')])('treats %j as blank', (entry) => {
	expect(isBlank(entry)).toBe(true)
})

test.each([true, '0', createNumberEntry('0', 'mg/dL')])('treats %j as filled', (entry) => {
	expect(isBlank(entry)).toBe(false)
})

test('restores stored entries with their own units', () => {
	const stored = { dialysis: true, sex: 'male', creatinine: createNumberEntry('80', 'umol/L') }
	expect(restoreEntries(inputs, stored, US_PREFERENCES)).toEqual(stored)
})

test.each([
	['a removed input', { urea: createNumberEntry('5', 'mg/dL') }],
	['a removed option', { sex: 'unknown' }],
	['a removed unit', { creatinine: { text: '1', unit: 'g/L', displayUnit: 'mg/dL' } }],
	['a removed display unit', { creatinine: { text: '1', unit: 'mg/dL', displayUnit: 'g/L' } }],
	['an input that became a switch', { dialysis: 'yes' }],
	['an input that became a number', { creatinine: null }],
])('drops the stored entry of %s', (_description, stored) => {
	expect(restoreEntries(inputs, stored, US_PREFERENCES)).toEqual(blankEntries)
})
