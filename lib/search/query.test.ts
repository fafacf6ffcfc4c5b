import { filterByQuery, getTermWeight, parseQuery } from './query'

test.each([
	['calculate the Apgar score', 'apgar'],
	['Einteilung nach Garden', 'garden'],
	['مقياس ويلز', 'ويلز'],
])('removes the stop words of "%s"', (query, expectedTerm) => {
	expect(parseQuery(query)).toEqual([expectedTerm])
})

test('keeps stop words if the query has no other word', () => {
	expect(parseQuery('DAS')).toEqual(['das'])
})

test('removes a repeated term', () => {
	expect(parseQuery('delta Delta')).toEqual(['delta'])
})

test('reads at most 80 characters', () => {
	expect(parseQuery('x'.repeat(100_000))).toEqual(['x'.repeat(80)])
})

test('returns at most 8 terms', () => {
	expect(parseQuery('1 2 3 4 5 6 7 8 9')).toHaveLength(8)
})

test('gives a specific word the full weight', () => {
	expect(getTermWeight('sepsis')).toBe(1)
})

test('gives a generic word a lower weight', () => {
	expect(getTermWeight('risk')).toBeLessThan(1)
})

describe('filterByQuery', () => {
	const items = [
		['Total calcium', 'mmol/L'],
		['Total protein', 'g/L'],
	]
	const filterItems = (query) => filterByQuery(items, (texts) => texts, query)

	test('keeps the items in whose texts every term occurs', () => {
		expect(filterItems('total mol')).toEqual([items[0]])
	})

	test('keeps every item for an empty query', () => {
		expect(filterItems('')).toEqual(items)
	})
})
