import { isAbove, isAtLeast, isAtMost, isBelow, isWithin } from './compare'

test('treats a creatinine rise from 0.9 to 1.2 as reaching 0.3', () => {
	expect(isAtLeast(1.2 - 0.9, 0.3)).toBe(true)
	expect(isBelow(1.2 - 0.9, 0.3)).toBe(false)
})

test('treats 100.4 °F as not above 38 °C', () => {
	expect(isAtMost((100.4 - 32) * (5 / 9), 38)).toBe(true)
	expect(isAbove((100.4 - 32) * (5 / 9), 38)).toBe(false)
})

test('detects a difference in the sixth decimal', () => {
	expect(isBelow(0.299999, 0.3)).toBe(true)
	expect(isAbove(38.000001, 38)).toBe(true)
})

test.each([
	[6.19, false],
	[6.2, true],
	[8, true],
	[8.01, false],
])('reports whether %d is within 6.2 to 8: %s', (value, expected) => {
	expect(isWithin(value, { min: 6.2, max: 8 })).toBe(expected)
})
