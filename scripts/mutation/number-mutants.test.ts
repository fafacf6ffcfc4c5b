import { createNumberMutants } from './number-mutants'

const listReplacements = (source) => createNumberMutants(source).map(({ replacement }) => replacement)

test.each([
	['const input = { points: 3 }', [2, 4]],
	['const input = { points: 0 }', [-1, 1]],
	['const band = { from: 18.5 }', [18.4, 18.6]],
	['isBelow(ph, 7.35)', [7.34, 7.36]],
	['const FEVER = 38.5; isAbove(temperature, FEVER)', [38.4, 38.6]],
])('shifts the cut-off or point value in `%s` by one step', (source, expected) => {
	expect(listReplacements(source)).toEqual(expected)
})

test.each([
	['const osmolality = 2 * sodium', [1.98, 2.02]],
	['const coefficients = { age: -0.3742 }', [0.370458, 0.377942]],
	['const DIVISOR = 72; weight / DIVISOR', [71.28, 72.72]],
])('shifts the coefficient in `%s` by 1 percent', (source, expected) => {
	expect(listReplacements(source)).toEqual(expected)
})

test('leaves the digits of strings and comments alone', () => {
	expect(listReplacements("const id = 'curb-65' // Lim 2003")).toEqual([])
})

test('leaves a numeric property key alone', () => {
	expect(listReplacements('const groups = { 7: 2 }')).toEqual([1, 3])
})

test('keeps the source valid when a negative replacement follows a minus', () => {
	expect(createNumberMutants('total -0')[0].mutatedSource).toBe('total -(-1)')
})
