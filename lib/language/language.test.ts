import { getDirection, mapLanguages, selectLanguage } from './language'

test.each([
	['en', 'ltr'],
	['de', 'ltr'],
	['ar', 'rtl'],
])('writes %s in the direction %s', (language, expected) => {
	expect(getDirection(language)).toBe(expected)
})

test.each([
	[['fr', null, 'ar', 'de'], 'ar'],
	[['de', 'en'], 'de'],
	[['en', 'de'], 'en'],
])('selects the first supported language of %j', (languageCodes, expected) => {
	expect(selectLanguage(languageCodes)).toBe(expected)
})

test('selects English if no language of the phone is supported', () => {
	expect(selectLanguage(['fr'])).toBe('en')
})

test('maps each language to its own value', () => {
	expect(mapLanguages((language) => language.toUpperCase())).toEqual({ en: 'EN', de: 'DE', ar: 'AR' })
})
