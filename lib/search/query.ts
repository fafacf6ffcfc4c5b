import { compactText, tokenizeText } from './normalize'

export const MAX_QUERY_LENGTH = 80
const MAX_TERM_COUNT = 8

/** Words that say nothing about which tool is meant. */
const STOP_WORDS = new Set(
	tokenizeText(`
		an and the of for in to with how what is my calculate calculator score scale
		der die das des den ein eine und für bei mit von nach im wie berechnen rechner skala
		في من على عن مع لدى عند حساب حاسبة مقياس سلم
	`),
)

export function parseQuery(query: string): string[] {
	const terms = [...new Set(tokenizeText(query.slice(0, MAX_QUERY_LENGTH)))]
	const significantTerms = terms.filter((term) => !STOP_WORDS.has(term))
	return (significantTerms.length > 0 ? significantTerms : terms).slice(0, MAX_TERM_COUNT)
}

/** Filters a short list: every term of `query` must occur in one of an item's texts. */
export function filterByQuery<Item>(
	items: readonly Item[],
	getTexts: (item: Item) => string[],
	query: string,
): Item[] {
	const terms = parseQuery(query)
	return items.filter((item) =>
		terms.every((term) => getTexts(item).some((text) => compactText(text).includes(term))),
	)
}
