import { computeSimilarity, RATINGS } from './ratings'

describe('computeSimilarity', () => {
	it('returns 1 for equal ratings', () => {
		expect(computeSimilarity({ a: 2, b: 5 }, { a: 2, b: 5 })).toBe(1)
	})

	it('returns 0 for opposite ratings', () => {
		expect(computeSimilarity({ a: 1, b: 5 }, { a: 5, b: 1 })).toBe(0)
	})

	it('returns 1 − 1.5 ÷ 4 for differences of 1 and 2', () => {
		expect(computeSimilarity({ a: 4, b: 2 }, { a: 3, b: 4 })).toBe(0.625)
	})

	it('counts a missing user rating as 3', () => {
		expect(computeSimilarity({}, { a: 5 })).toBe(0.5)
	})

	it('ignores a user rating with an unknown id', () => {
		expect(computeSimilarity({ a: 5, unknown: 1 }, { a: 5 })).toBe(1)
	})
})

describe('RATINGS', () => {
	it('offers each rating from 1 to 5', () => {
		expect(RATINGS).toEqual([1, 2, 3, 4, 5])
	})
})
