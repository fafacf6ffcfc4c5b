import { findTransliterations } from './transliteration'

test.each([
	['نيمونيا', 'pneumonia'],
	['سيروزيس', 'cirrhosis'],
	['ديبريشن', 'depression'],
	['ثرومبوس', 'thrombus'],
	['تشايلد', 'child'],
	['جلاسجو', 'glasgow'],
	['غاردن', 'garden'],
	['قاردن', 'garden'],
	['بلازميك', 'plasmic'],
	['ويستلي', 'westley'],
	['فورست', 'forrest'],
	['فيبر', 'weber'],
	['كوخر', 'kocher'],
	['نيكسوس', 'nexus'],
	['ابجار', 'apgar'],
])('reads %s as %s', (term, word) => {
	expect(findTransliterations(term, [word])).toEqual([word])
})

test.each(['heatstroke', 'strokes', 'store'])('rejects %s, which has other consonants', (word) => {
	expect(findTransliterations('ستروك', [word])).toEqual([])
})

test('rejects a term with fewer than 3 consonants', () => {
	expect(findTransliterations('كوما', ['coma'])).toEqual([])
})

test('rejects a term with a letter that has no Latin spelling', () => {
	expect(findTransliterations('سعال', ['seal'])).toEqual([])
})
