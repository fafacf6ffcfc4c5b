import { LANGUAGES } from '@/lib/language/language'
import { splitByMatches } from '@/lib/search/highlight'
import { loadCalculators } from './registry'
import { searchCalculators } from './search'

const findIds = (query, language = 'en') => searchCalculators(query, language).map(({ id }) => id)

test.each(LANGUAGES)('ranks every calculator first for its %s name', (language) => {
	const missedCalculators = loadCalculators().filter(
		({ id, text }) => findIds(text.name[language], language)[0] !== id,
	)
	expect(missedCalculators.map(({ id }) => id)).toEqual([])
})

test.each([
	['case and hyphens', 'Curb65', 'en', 'curb-65'],
	['subscripts', 'cha2ds2 vasc', 'en', 'cha2ds2-vasc'],
	['an exact abbreviation', 'gcs', 'en', 'gcs'],
	['another language than the current one', 'gcs', 'ar', 'gcs'],
	['Arabic digits', 'curb ٦٥', 'ar', 'curb-65'],
	['a filler word after an abbreviation', 'gcs score', 'en', 'gcs'],
	['filler words', 'calculate the apgar score', 'en', 'apgar'],
])('ranks the named tool first despite %s', (_description, query, language, expectedId) => {
	expect(findIds(query, language)[0]).toBe(expectedId)
})

test.each([
	['a condition', 'kidney', 'en', 'ckd-epi-creatinine'],
	['a prefix', 'pneum', 'en', 'curb-65'],
	['a typo', 'pnuemonia', 'en', 'curb-65'],
	['swapped letters in a short word', 'wlels', 'en', 'wells-pe'],
	['a missing space', 'wellsdvt', 'en', 'wells-dvt'],
	['a spelled-out umlaut', 'Lungenentzuendung', 'de', 'curb-65'],
	['part of a compound', 'flimmern', 'de', 'cha2ds2-vasc'],
	['a word without its article', 'غيبوبة', 'ar', 'gcs'],
	['a word without its hamza', 'انتان', 'ar', 'qsofa'],
	['an inflected word', 'sedated', 'en', 'rass'],
	['synonyms', 'renal ca', 'en', 'tnm-kidney'],
	['a phrase with an unknown word', 'psoriasis xyzzy', 'en', 'pasi'],
	['a new compound', 'Nierenkarzinom', 'de', 'tnm-kidney'],
	['a compound with an unknown part', 'Urosepsis', 'de', 'qsofa'],
	['a dialect word', 'ترجيع دم', 'ar', 'glasgow-blatchford'],
	['a regional spelling of an eponym', 'قلاسكو', 'ar', 'gcs'],
	['an English word in Arabic script', 'ستروك', 'ar', 'nihss'],
	['a word with vowel marks', 'الغَيْبُوبَة', 'ar', 'gcs'],
])('finds %s in the top 3', (_description, query, language, expectedId) => {
	expect(findIds(query, language).slice(0, 3)).toContain(expectedId)
})

test.each([
	['INR', 'en', 'meld-na'],
	['Harnstoff', 'de', 'glasgow-blatchford'],
	['البوتاسيوم', 'ar', 'apache-ii'],
])('finds a tool by its number input %s', (query, language, expectedId) => {
	expect(findIds(query, language)).toContain(expectedId)
})

test('ranks the tool that computes a value above the tools that take it as an input', () => {
	const ids = findIds('eGFR')
	expect(ids).toContain('ckd-epi-creatinine')
	expect(ids.indexOf('prevent')).toBeGreaterThan(ids.indexOf('ckd-epi-creatinine'))
})

test.each(['xyzzy', '', '  ', '([*'])('finds nothing for "%s"', (query) => {
	expect(findIds(query)).toEqual([])
})

test('reads only the start of a 100,000-character query', () => {
	expect(findIds(`apgar${' '.repeat(99_990)}sofa `)).toEqual(findIds('apgar'))
})

test('highlights the word that a typo matched', () => {
	const [{ terms }] = searchCalculators('pnuemonia', 'en')
	expect(splitByMatches('Severity of Pneumonia', terms)).toEqual([
		{ text: 'Severity of ', isMatch: false },
		{ text: 'Pneumonia', isMatch: true },
	])
})

test('matches a single letter at the start of a name', () => {
	expect(findIds('q')).toEqual(expect.arrayContaining(['qsofa', 'qtc']))
})
