import { requireValue } from './require-value'

test.each([0, false, ''])('accepts the falsy value %j', (value) => {
	expect(requireValue(value)).toBe(value)
})

test('throws for undefined', () => {
	expect(() => requireValue(undefined)).toThrow('Expected value to be defined')
})
