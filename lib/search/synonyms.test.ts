import { listSynonyms } from './synonyms'

test('lists the group of a word', () => {
	expect(listSynonyms('hepatic')).toEqual(['liver', 'hepatic'])
})

test('lists synonyms in their normalized spelling', () => {
	expect(listSynonyms('baby')).toContain('saugling')
})

test('lists nothing for a word in no group', () => {
	expect(listSynonyms('apgar')).toEqual([])
})
