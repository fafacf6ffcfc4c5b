import MiniSearch, { type SearchOptions } from 'minisearch'
import { LANGUAGES, type Language, type Translated } from '@/lib/language/language'
import { compactText, tokenizeText } from './normalize'
import { MAX_QUERY_LENGTH, parseQuery } from './query'
import { Vocabulary } from './vocabulary'

const FIELD_WEIGHTS = { names: 3, keywords: 2, purpose: 1.5, category: 0.7 }
const FIELDS = ['names', 'keywords', 'purpose', 'category'] as const
const OTHER_LANGUAGE_WEIGHT = 0.3
/** Multiplies the score where the whole query equals a name or a keyword. */
const PHRASE_WEIGHTS = { names: 100, keywords: 3, purpose: 1, category: 1 }

type Field = (typeof FIELDS)[number]

export type SearchDocument = { id: string } & Record<Field, Translated<readonly string[]>>

export interface SearchHit {
	id: string
	/** The normalized words that matched. */
	terms: string[]
}

function getFieldBoosts(currentLanguage: Language): Record<string, number> {
	return Object.fromEntries(
		LANGUAGES.flatMap((language) =>
			FIELDS.map((field) => [
				`${field}:${language}`,
				FIELD_WEIGHTS[field] * (language === currentLanguage ? 1 : OTHER_LANGUAGE_WEIGHT),
			]),
		),
	)
}

/** One index over all languages. The current language only changes the ranking. */
export class SearchIndex {
	private readonly vocabulary = new Vocabulary()
	/** The weight and words of each phrase, keyed by document id and compact phrase. */
	private readonly phrases = new Map<string, { weight: number; terms: string[] }>()
	private readonly engine = new MiniSearch({
		fields: Object.keys(getFieldBoosts('en')),
		tokenize: (normalizedText) => normalizedText.split(' '),
		processTerm: (term) => term,
	})

	addDocument(document: SearchDocument): void {
		const fieldTexts = FIELDS.flatMap((field) =>
			LANGUAGES.map((language) => {
				const terms = document[field][language].flatMap((phrase) =>
					this.addPhrase(document.id, field, phrase),
				)
				return [`${field}:${language}`, [...new Set(terms)].join(' ')]
			}),
		)
		this.engine.add({ id: document.id, ...Object.fromEntries(fieldTexts) })
	}

	findHits(query: string, language: Language): SearchHit[] {
		const phrase = compactText(query.slice(0, MAX_QUERY_LENGTH))
		const termQueries = parseQuery(query).map((term) => this.vocabulary.createTermQuery(term))
		const options: SearchOptions = { boost: getFieldBoosts(language), bm25: { k: 1.2, b: 0.3, d: 0.5 } }

		const completeMatches = this.engine.search(
			{ queries: [{ combineWith: 'AND', queries: termQueries }, phrase] },
			options,
		)
		const matches =
			completeMatches.length > 0 ? completeMatches : this.engine.search({ queries: termQueries }, options)
		return matches
			.map(({ id, score, terms }) => {
				const phraseMatch = this.phrases.get(`${id} ${phrase}`) ?? { weight: 1, terms: [] }
				return { id, score: score * phraseMatch.weight, terms: [...terms, ...phraseMatch.terms] }
			})
			.sort((left, right) => right.score - left.score)
	}

	/** Registers `phrase` and returns the terms to index for it. */
	private addPhrase(documentId: string, field: Field, phrase: string): string[] {
		const terms = tokenizeText(phrase)
		const compactPhrase = terms.join('')
		const key = `${documentId} ${compactPhrase}`
		if (!this.phrases.has(key)) this.phrases.set(key, { weight: PHRASE_WEIGHTS[field], terms })
		this.vocabulary.addWords(terms)
		return field === 'names' ? [...terms, compactPhrase] : terms
	}
}
