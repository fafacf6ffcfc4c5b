import MiniSearch, { type Query } from 'minisearch'
import { requireValue } from '@/lib/calculation/require-value'
import { LANGUAGES, mapLanguages, type Language } from '@/lib/language/language'
import { ENGINE_OPTIONS, FIELDS, formatFieldName, type IndexData, type Phrases } from './index-data'
import { compactText } from './normalize'
import { getTermWeight, MAX_QUERY_LENGTH, parseQuery } from './query'
import { Vocabulary } from './vocabulary'

const FIELD_WEIGHTS = { names: 3, keywords: 2, purpose: 1.5, category: 0.7, measurements: 0.15 }
const NAME_FIELDS = LANGUAGES.map((language) => formatFieldName('names', language))
const OTHER_LANGUAGE_WEIGHT = 0.3
/** Multiplies the score where the whole query equals a name or a keyword. */
const PHRASE_WEIGHTS = { names: 100, keywords: 3 }
/** The share of the best score that a hit needs if another hit matches more of the query. */
const MIN_PARTIAL_SCORE_RATIO = 0.3
const BM25_PARAMETERS = { k: 1.2, b: 0.3, d: 0.5 }

export interface SearchHit {
	id: string
	/** The normalized words that matched. */
	terms: string[]
}

interface ScoredHit extends SearchHit {
	score: number
}

interface Candidate extends ScoredHit {
	/** The sum of the weights of the query terms that matched. */
	coverage: number
}

const FIELD_BOOSTS = mapLanguages((currentLanguage) =>
	Object.fromEntries(
		LANGUAGES.flatMap((language) =>
			FIELDS.map((field) => [
				formatFieldName(field, language),
				FIELD_WEIGHTS[field] * (language === currentLanguage ? 1 : OTHER_LANGUAGE_WEIGHT),
			]),
		),
	),
)

function addHits(candidates: Map<string, Candidate>, hits: readonly ScoredHit[], weight: number): void {
	for (const { id, score, terms } of hits) {
		const candidate = candidates.get(id) ?? { id, score: 0, terms: [], coverage: 0 }
		candidate.score += score * weight
		candidate.coverage += weight
		candidate.terms.push(...terms)
		candidates.set(id, candidate)
	}
}

/** Finds the name, or else the keyword, that equals `compactQuery` without its spaces. */
function findPhraseMatch(
	phrases: Phrases,
	compactQuery: string,
): { weight: number; terms: string[] } | undefined {
	const initial = compactQuery.charAt(0)
	const isMatch = (phrase: string): boolean =>
		phrase.startsWith(initial) && phrase.replaceAll(' ', '') === compactQuery
	for (const field of ['names', 'keywords'] as const) {
		const phrase = phrases[field].find(isMatch)
		if (phrase) return { weight: PHRASE_WEIGHTS[field], terms: phrase.split(' ') }
	}
	return undefined
}

function rankCandidates(candidates: readonly Candidate[], requiredCoverage: number): SearchHit[] {
	const minPartialScore = Math.max(...candidates.map(({ score }) => score)) * MIN_PARTIAL_SCORE_RATIO
	return candidates
		.filter(({ coverage, score }) => coverage >= requiredCoverage || score > minPartialScore)
		.sort((left, right) => right.score - left.score)
}

/** One index over all languages. The current language only changes the ranking. */
export class SearchIndex {
	private readonly data: IndexData
	private readonly engine: MiniSearch
	private readonly vocabulary: Vocabulary

	constructor(data: IndexData) {
		this.data = data
		this.engine = MiniSearch.loadJSON(data.engine, ENGINE_OPTIONS)
		this.vocabulary = new Vocabulary(data.words)
	}

	findHits(query: string, language: Language): SearchHit[] {
		const terms = parseQuery(query)
		const phrase = compactText(query.slice(0, MAX_QUERY_LENGTH))
		const significantPhrase = terms.join('')

		const candidates = new Map<string, Candidate>()
		for (const term of terms)
			addHits(candidates, this.findTermHits(term, language, terms.length === 1), getTermWeight(term))
		const maxTermCoverage = Math.max(...Array.from(candidates.values(), ({ coverage }) => coverage))
		// The compact phrase finds a word typed with extra spaces, such as `q sofa`.
		if (!terms.includes(phrase)) addHits(candidates, this.runQuery(phrase, language), 1)

		for (const [id, candidate] of candidates) {
			const phrases = requireValue(this.data.phrasesById[id])
			const phraseMatch =
				findPhraseMatch(phrases, phrase) ??
				(significantPhrase === phrase ? undefined : findPhraseMatch(phrases, significantPhrase))
			candidate.score *= candidate.coverage
			if (!phraseMatch) continue
			candidate.score *= phraseMatch.weight
			candidate.terms.push(...phraseMatch.terms)
		}
		return rankCandidates([...candidates.values()], maxTermCoverage)
	}

	/** Returns the hits of the strictest query for `term` that has any. */
	private findTermHits(term: string, language: Language, isOnlyTerm: boolean): ScoredHit[] {
		// One letter starts a word in nearly every document, so it matches only the start of a name.
		if (term.length === 1 && isOnlyTerm)
			return this.runQuery(
				{ queries: this.data.firstNameWords.filter((word) => word.startsWith(term)), fields: NAME_FIELDS },
				language,
			)
		for (const query of this.vocabulary.generateQueries(term)) {
			const hits = this.runQuery(query, language)
			if (hits.length > 0) return hits
		}
		return []
	}

	private runQuery(query: Query, language: Language): ScoredHit[] {
		const results = this.engine.search(query, { boost: FIELD_BOOSTS[language], bm25: BM25_PARAMETERS })
		// MiniSearch multiplies by the count of matched query terms, which here are variants of one term.
		return results.map(({ id, score, terms, queryTerms }) => ({
			id,
			score: score / queryTerms.length,
			terms,
		}))
	}
}
