import { clampNumber, roundDown, roundNumber, roundUp, sumNumbers } from './arithmetic'

test.each([
	[[], 0],
	[[3, -1, 0.5], 2.5],
])('sums %j to %d', (values, expected) => {
	expect(sumNumbers(values)).toBe(expected)
})

test.each([
	[0, 1],
	[2, 2],
	[5, 4],
])('clamps %d between 1 and 4 to %d', (value, expected) => {
	expect(clampNumber(value, 1, 4)).toBe(expected)
})

test.each([
	[2.4, 2],
	[2.5, 3],
	[0.5, 1],
	[-0.5, -1],
	[-2.5, -3],
])('rounds %d to %d, half away from zero', (value, expected) => {
	expect(roundNumber(value)).toBe(expected)
})

test('rounds 1.005 to 1.01, although its binary value is lower', () => {
	expect(roundNumber(1.005, 2)).toBe(1.01)
})

test.each([
	[1.499999999999, 1],
	[1.4999999999999, 2],
])('rounds %d to %d, by its first 13 digits', (value, expected) => {
	expect(roundNumber(value)).toBe(expected)
})

test('never rounds to a negative zero', () => {
	expect(roundNumber(-0.04, 1)).toBe(0)
})

test.each([
	[0.121, 0.13],
	[0.07, 0.07],
])('rounds %d up to %d', (value, expected) => {
	expect(roundUp(value, 2)).toBe(expected)
})

test.each([
	[0.129, 0.12],
	[0.29, 0.29],
])('rounds %d down to %d', (value, expected) => {
	expect(roundDown(value, 2)).toBe(expected)
})
