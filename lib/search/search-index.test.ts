import { mapLanguages } from '@/lib/language/language'
import { createIndexData } from './index-data'
import { SearchIndex } from './search-index'

function createDocument([id, { language = 'en', ...fields }]) {
	const translateField = (field) => mapLanguages((key) => (key === language ? (fields[field] ?? []) : []))
	return {
		id,
		names: translateField('names'),
		keywords: translateField('keywords'),
		purpose: translateField('purpose'),
		category: translateField('category'),
		measurements: translateField('measurements'),
	}
}

function createIndex(documents) {
	return new SearchIndex(createIndexData(Object.entries(documents).map(createDocument)))
}

function findIds(documents, query, language = 'en') {
	return createIndex(documents)
		.findHits(query, language)
		.map(({ id }) => id)
}

/** Indexes one document for each keyword, with the keyword as its id. */
function findKeywords(keywords, query) {
	return findIds(Object.fromEntries(keywords.map((keyword) => [keyword, { keywords: [keyword] }])), query)
}

describe('matching', () => {
	test.each([
		['a prefix', 'pn', 'pneumonia'],
		['the end of a compound', 'riss', 'Dammriss'],
		['the middle of a compound', 'venen', 'Beinvenenthrombose'],
		['an inflection', 'sedated', 'sedation'],
		['a synonym', 'renal', 'kidney'],
		['one wrong letter', 'sofe', 'sofa'],
		['one wrong letter in a short Arabic word', 'كبذ', 'كبد'],
		['swapped first letters', 'ewlls', 'wells'],
		['swapped middle letters', 'wlels', 'wells'],
		['swapped last letters', 'welsl', 'wells'],
		['two wrong letters in a long word', 'sentur', 'centor'],
		['a transliteration', 'ستروك', 'stroke'],
		['a missing space', 'hipoa', 'hip OA'],
		['a missing space before an Arabic article', 'كسرالورك', 'كسر الورك'],
		['an inflected part of a compound', 'hipsoa', 'hip OA'],
		['a known word inside an unknown one', 'Entzugsdelir', 'Delir'],
	])('accepts %s', (_description, query, keyword) => {
		expect(findKeywords(['unrelated', keyword, 'other'], query)).toEqual([keyword])
	})

	test.each([
		['3 letters inside a word', 'iss', 'Dammriss'],
		['another letter in an abbreviation', 'gbs', 'gcs'],
		['another letter in a 2-letter Arabic word', 'دم', 'فم'],
		['two wrong letters in a short word', 'walks', 'wells'],
		['three wrong letters', 'sendur', 'centor'],
		['a compound with a 2-letter head', 'oahip', 'hip OA'],
		['a compound with a 1-letter tail', 'hipingx', 'hip X'],
		['a short word inside an unknown one', 'heartburn', 'burn'],
		['an empty query', '', 'sepsis'],
	])('rejects %s', (_description, query, keyword) => {
		expect(findKeywords([keyword], query)).toEqual([])
	})

	test('finds every compound that contains the term', () => {
		expect(findKeywords(['Dammriss', 'Bandriss'], 'riss')).toEqual(['Dammriss', 'Bandriss'])
	})

	test('does not treat a known word as a typo', () => {
		expect(findKeywords(['fever', 'liver', 'lever'], 'lever')).toEqual(['lever'])
	})

	test('prefers one edit to two', () => {
		expect(findKeywords(['rankin', 'ranson'], 'ransom')).toEqual(['ranson'])
	})

	test('requires both parts of a new compound', () => {
		expect(findKeywords(['Delir', 'Test', 'Test auf Delir'], 'Delirtest')).toEqual(['Test auf Delir'])
	})

	test('does not split a compound into a word and a prefix', () => {
		expect(findKeywords(['hip fracture'], 'hipfr')).toEqual([])
	})

	test('finds a name typed without its separators', () => {
		expect(findIds({ ratio: { names: ['P/F ratio'] } }, 'pfr')).toEqual(['ratio'])
	})

	test('reads only the start of a long query', () => {
		expect(findKeywords(['AFib'], `a fib${' '.repeat(100_000)}sofa`)).toEqual(['AFib'])
	})

	test('finds a word typed with an extra space', () => {
		expect(findKeywords(['AFib'], 'a fib')).toEqual(['AFib'])
	})
})

describe('ranking', () => {
	test('orders the fields by weight', () => {
		const fields = ['category', 'purpose', 'keywords', 'names']
		const documents = Object.fromEntries(fields.map((field) => [field, { [field]: ['early sepsis'] }]))
		expect(findIds(documents, 'sepsis')).toEqual(['names', 'keywords', 'purpose', 'category'])
	})

	test.each(['en', 'de'])('ranks the current language %s first', (language) => {
		const documents = { en: { keywords: ['sepsis'] }, de: { language: 'de', keywords: ['Sepsis'] } }
		expect(findIds(documents, 'sepsis', language)[0]).toBe(language)
	})

	test.each(['gcs', 'gcs score'])('ranks the exact name first for "%s"', (query) => {
		const documents = {
			pediatric: { names: ['infant GCS'], keywords: ['GCS'], purpose: ['GCS for infants'] },
			adult: { names: ['GCS'], keywords: ['GCS'] },
		}
		expect(findIds(documents, query)).toEqual(['adult', 'pediatric'])
	})

	test('ranks an exact name with a stop word first', () => {
		const documents = {
			other: { names: ['heart rate'], keywords: ['heart'] },
			exact: { names: ['HEART score'] },
		}
		expect(findIds(documents, 'heart score')).toEqual(['exact', 'other'])
	})

	test.each([
		['a synonym', 'renal mass', 'kidney mass', 'kidney'],
		['a compound', 'Hirnblutung links', 'Blutung links', 'blutung'],
	])('ranks the typed word above %s', (_description, variant, exact, query) => {
		expect(findKeywords([variant, exact], query)).toEqual([exact, variant])
	})

	test('ranks the typed word in a keyword above a compound in a name', () => {
		const documents = { compound: { names: ['Hirnblutung links'] }, exact: { keywords: ['Blutung links'] } }
		expect(findIds(documents, 'blutung')).toEqual(['exact', 'compound'])
	})

	test('ranks a compound above a word that only starts with the term', () => {
		expect(findKeywords(['Bruchstück', 'Beinbruch'], 'bruch')).toEqual(['Beinbruch', 'Bruchstück'])
	})

	test('ranks a name of several words first despite a stop word', () => {
		const documents = {
			other: { names: ['anion gap ratio'] },
			exact: { names: ['anion gap'], language: 'de' },
		}
		expect(findIds(documents, 'calculate anion gap')[0]).toBe('exact')
	})

	test('ranks the typed word above two of its compounds', () => {
		const keywords = ['Hirnblutung Magenblutung', 'Blutung links']
		expect(findKeywords(keywords, 'blutung')[0]).toBe('Blutung links')
	})

	test('ranks a specific word above a generic one', () => {
		const documents = { generic: { names: ['cardiac risk'] }, specific: { category: ['early sepsis'] } }
		expect(findIds(documents, 'risk sepsis')[0]).toBe('specific')
	})

	test('lists a strong partial match after a complete match', () => {
		const documents = { partial: { names: ['ankle rules'] }, complete: { keywords: ['ankle sprain'] } }
		expect(findIds(documents, 'sprain ankle')).toEqual(['complete', 'partial'])
	})

	test('omits a weak partial match', () => {
		const documents = { partial: { category: ['ankle rules'] }, complete: { keywords: ['ankle sprain'] } }
		expect(findIds(documents, 'sprain ankle')).toEqual(['complete'])
	})

	test('ignores a term that matches nothing', () => {
		expect(findKeywords(['sepsis'], 'sepsis xyzzy')).toEqual(['sepsis'])
	})
})

describe('matched terms', () => {
	test('has the indexed word of each query term', () => {
		const [hit] = createIndex({ heart: { keywords: ['acute chest pain'] } }).findHits('chset pa', 'en')
		expect(hit.terms).toEqual(['chest', 'pain'])
	})

	test('has the word of a one-word query once', () => {
		const [hit] = createIndex({ heart: { keywords: ['chest pain'] } }).findHits('chest', 'en')
		expect(hit.terms).toEqual(['chest'])
	})

	test('has the words of a name typed without separators', () => {
		const [hit] = createIndex({ curb: { names: ['CURB-65'] } }).findHits('curb65', 'en')
		expect(hit.terms).toEqual(expect.arrayContaining(['curb', '65']))
	})
})

describe('a single letter', () => {
	const documents = { first: { names: ['Shock index'] }, later: { names: ['NIH Stroke Scale'] } }

	test('alone matches only the start of a name', () => {
		expect(findIds(documents, 's')).toEqual(['first'])
	})

	test('after another word matches the start of any word', () => {
		expect(createIndex(documents).findHits('nih s', 'en')[0].terms).toContain('stroke')
	})
})
