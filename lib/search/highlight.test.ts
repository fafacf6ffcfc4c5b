import { findMatchingPhrase, splitByMatches } from './highlight'

test('marks a matched word in its original spelling', () => {
	expect(splitByMatches('Starke Übelkeit nach Narkose', ['ubelkeit'])).toEqual([
		{ text: 'Starke ', isMatch: false },
		{ text: 'Übelkeit', isMatch: true },
		{ text: ' nach Narkose', isMatch: false },
	])
})

test('returns no empty segment', () => {
	expect(splitByMatches('Apgar', ['apgar'])).toEqual([{ text: 'Apgar', isMatch: true }])
})

test('finds the first phrase with a matched word', () => {
	expect(findMatchingPhrase(['fever', 'Chest pain', 'pain'], ['pain'])).toBe('Chest pain')
})

test('finds no phrase without terms', () => {
	expect(findMatchingPhrase(['fever'], [])).toBeUndefined()
})
