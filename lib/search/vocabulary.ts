import type { Query } from 'minisearch'
import { listInflections } from './inflections'
import { compactText } from './normalize'
import { listSynonyms } from './synonyms'
import { findTransliterations } from './transliteration'

/** The weight of an inflection, synonym or transliteration, relative to the typed term. */
const VARIANT_WEIGHT = 0.6
const COMPOUND_WEIGHT = 0.4
const MIN_INFIX_LENGTH = 4
const MIN_HEAD_LENGTH = 3
const MIN_TAIL_LENGTH = 2
const MIN_EMBEDDED_WORD_LENGTH = 5
/** A shorter Latin term is an abbreviation, in which another letter means another tool. */
const ONE_EDIT_PATTERN = /.{4}|[\u0600-\u06ff]{3}/
const MIN_TWO_EDIT_LENGTH = 6

function listTranspositions(term: string): string[] {
	return Array.from(
		{ length: term.length - 1 },
		(_, index) => term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
	)
}

function createWeightedQuery(words: readonly string[], weight: number): Query {
	return { queries: [...new Set(words)], boostTerm: () => weight }
}

/** The indexed words. It turns a typed term into queries for the words that the term can mean. */
export class Vocabulary {
	private readonly words: ReadonlySet<string>
	/** The words between spaces. Scanning one string is several times faster than scanning each word. */
	private readonly joinedWords: string

	constructor(words: readonly string[]) {
		this.words = new Set(words)
		this.joinedWords = ` ${words.join(' ')} `
	}

	/** Yields the queries for `term` from the strictest to the most tolerant. */
	*generateQueries(term: string): Generator<Query> {
		yield this.createWordQuery(term)
		if (!ONE_EDIT_PATTERN.test(term)) return
		yield this.createSpellingQuery(term)
		yield* this.generateSplitQueries(term)
		if (term.length >= MIN_TWO_EDIT_LENGTH) yield { queries: [term], fuzzy: 2 }
		yield this.createEmbeddedWordQuery(term)
	}

	/** Matches a correctly spelled `term` as a prefix, inside compounds, inflected or by a synonym. */
	private createWordQuery(term: string): Query {
		const variants = [...listInflections(term), ...listSynonyms(term)].filter(
			(word) => word !== term && this.words.has(word),
		)
		const compounds = term.length >= MIN_INFIX_LENGTH ? this.findCompounds(term) : []
		return {
			combineWith: 'OR',
			queries: [
				{ queries: [term], prefix: true },
				createWeightedQuery(variants, VARIANT_WEIGHT),
				createWeightedQuery(compounds, COMPOUND_WEIGHT),
			],
		}
	}

	/** Matches `term` with one typo, or as a Latin word written in Arabic script. */
	private createSpellingQuery(term: string): Query {
		const variants = [...listTranspositions(term), ...findTransliterations(term, this.words)]
		return { queries: [{ queries: [term], fuzzy: 1 }, createWeightedQuery(variants, VARIANT_WEIGHT)] }
	}

	/** Matches both parts of an unknown compound, or of two words typed without a space. */
	private *generateSplitQueries(term: string): Generator<Query> {
		for (let index = term.length - MIN_TAIL_LENGTH; index >= MIN_HEAD_LENGTH; index--) {
			const parts = [term.slice(0, index), compactText(term.slice(index))]
			if (parts.every((part) => this.hasWordForm(part))) {
				yield { combineWith: 'AND', queries: parts.map((part) => this.createWordQuery(part)) }
			}
		}
	}

	/** Matches the indexed words that occur inside `term`. */
	private createEmbeddedWordQuery(term: string): Query {
		const embeddedWords = [...this.words].filter(
			(word) => word.length >= MIN_EMBEDDED_WORD_LENGTH && term.includes(word),
		)
		return createWeightedQuery(embeddedWords, COMPOUND_WEIGHT)
	}

	/** Returns the words that contain `term` after their first letter. */
	private findCompounds(term: string): string[] {
		const { joinedWords } = this
		const compounds: string[] = []
		for (
			let index = joinedWords.indexOf(term);
			index !== -1;
			index = joinedWords.indexOf(term, index + term.length)
		) {
			const startIndex = joinedWords.lastIndexOf(' ', index) + 1
			if (startIndex < index) compounds.push(joinedWords.slice(startIndex, joinedWords.indexOf(' ', index)))
		}
		return compounds
	}

	private hasWordForm(word: string): boolean {
		return this.words.has(word) || listInflections(word).some((inflection) => this.words.has(inflection))
	}
}
