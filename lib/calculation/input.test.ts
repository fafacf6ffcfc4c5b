import { getOption, hasDrawings } from './input'

const choice = { kind: 'choice', options: [{ value: 'a' }] }

test('names the value of an unknown option', () => {
	expect(() => getOption(choice, 'b')).toThrow('Choice input has no option "b"')
})

test('detects a drawing on any option', () => {
	expect(hasDrawings({ ...choice, options: [{ value: 'a' }, { value: 'b', drawing: {} }] })).toBe(true)
})

test.each([choice, { kind: 'boolean' }, undefined])('finds no drawing in %j', (input) => {
	expect(hasDrawings(input)).toBe(false)
})
