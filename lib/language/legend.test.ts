import { bindLegendNumbers } from './legend'

test('puts a no-break space after each number of a legend', () => {
	expect(bindLegendNumbers('0 absent · 1 very slight')).toBe('0\u00a0absent · 1\u00a0very slight')
})

test('finds a legend that follows a sentence', () => {
	expect(bindLegendNumbers('Ask twice. 0 both')).toBe('Ask twice. 0\u00a0both')
})

test('leaves the numbers inside a sentence unchanged', () => {
	expect(bindLegendNumbers('Falls within 10 seconds or 2.5 cm')).toBe('Falls within 10 seconds or 2.5 cm')
})
