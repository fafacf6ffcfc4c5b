import type { Query } from 'minisearch'
import { compactText } from './normalize'

const COMPOUND_WEIGHT = 0.4
const MIN_COMPOUND_PART_LENGTH = 4
const MIN_WORD_LENGTH = 3
/** Edit distance as a share of the term's length. */
const TYPO_TOLERANCE = 0.25
/** A shorter Latin term is an abbreviation, in which another letter means another tool. */
const TYPO_CANDIDATE_PATTERN = /^(.{4,}|[\u0600-\u06ff]{3})$/

function listTranspositions(term: string): string[] {
	return Array.from(
		{ length: term.length - 1 },
		(_, index) => term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
	)
}

/** The indexed words. It turns a typed term into the query for the words that the term can mean. */
export class Vocabulary {
	private readonly words = new Set<string>()

	addWords(words: readonly string[]): void {
		for (const word of words) this.words.add(word)
	}

	/** Matches `term` as a prefix and inside compounds or, if no word contains it, as a misspelling. */
	createTermQuery(term: string): Query {
		const containingWords = [...this.words].filter((word) => word.includes(term))
		if (containingWords.length === 0 && TYPO_CANDIDATE_PATTERN.test(term)) return this.createTypoQuery(term)

		const compounds = containingWords.filter(
			(word) => term.length >= MIN_COMPOUND_PART_LENGTH && !word.startsWith(term),
		)
		return {
			combineWith: 'OR',
			queries: [
				{ queries: [term], prefix: true },
				{ queries: compounds, boostTerm: () => COMPOUND_WEIGHT },
			],
		}
	}

	private createTypoQuery(term: string): Query {
		return {
			combineWith: 'OR',
			queries: [
				{ queries: [term], prefix: true, fuzzy: TYPO_TOLERANCE },
				{ queries: listTranspositions(term) },
				{ queries: this.splitTerm(term), boostTerm: () => COMPOUND_WEIGHT },
			],
		}
	}

	/** Splits a new compound, or two words typed without a space, after the longest known word. */
	private splitTerm(term: string): string[] {
		for (let length = term.length - 1; length >= MIN_WORD_LENGTH; length--) {
			const head = term.slice(0, length)
			const tail = compactText(term.slice(length))
			if (!this.words.has(head)) continue
			if (tail.length > 1 && this.words.has(tail)) return [head, tail]
			if (head.length > MIN_COMPOUND_PART_LENGTH && head.length >= tail.length) return [head]
		}
		return []
	}
}
