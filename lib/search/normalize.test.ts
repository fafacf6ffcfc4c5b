import { compactText, tokenizeText } from './normalize'

test.each([
	['case and subscripts', 'PaO₂', 'pao2'],
	['Arabic digits', '٦٥', '65'],
	['an umlaut', 'Übelkeit', 'ubelkeit'],
	['a spelled-out umlaut', 'Uebelkeit', 'ubelkeit'],
	['a sharp s', 'Fuß', 'fuss'],
	['a possessive', 'Crohn’s', 'crohn'],
	['a hamza', 'إنتان', 'انتان'],
	['vowel marks and a tatweel', 'قَلْـب', 'قلب'],
	['a ta marbuta', 'صدمة', 'صدمه'],
	['an alef maqsura', 'حمى', 'حمي'],
])('folds %s', (_description, text, expectedWord) => {
	expect(tokenizeText(text)).toEqual([expectedWord])
})

test.each(['القلب', 'والقلب', 'بالقلب', 'للقلب'])('removes the article of %s', (text) => {
	expect(tokenizeText(text)).toEqual(['قلب'])
})

test('keeps the letters of the article inside a word', () => {
	expect(tokenizeText('كالسيوم')).toEqual(['كالسيوم'])
})

test('keeps at least two letters after the article', () => {
	expect(tokenizeText('ألم')).toEqual(['الم'])
})

test.each(['التهاب', 'ألبومين', 'ألم'])('gives %s the same form with and without the article', (word) => {
	expect(tokenizeText(`ال${word}`)).toEqual(tokenizeText(word))
})

test('finds no word in punctuation', () => {
	expect(tokenizeText('([*')).toEqual([])
})

test.each(['CURB-65', 'curb 65', 'curb65'])('compacts %s', (text) => {
	expect(compactText(text)).toBe('curb65')
})
