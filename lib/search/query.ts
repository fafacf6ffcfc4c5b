import { compactText, tokenizeText } from './normalize'

export const MAX_QUERY_LENGTH = 80
const MAX_TERM_COUNT = 8

/** Words that say nothing about which tool is meant. */
const STOP_WORDS = new Set(
	tokenizeText(`
		a an and or the of for in on at to from with how what when which is are am do does should i my me too
		calculate calculation calculator calc score scores scoring scale criteria classification formula tool
		der die das des dem den ein eine und oder für bei beim mit von vom nach im zu zum zur auf wie was ist mein meine
		berechnen berechnung rechner skala kriterien klassifikation einteilung formel verdacht
		في من على عن مع لدى عند عندي هل ما هو هي كم كيف و حساب احسب حاسبة مقياس سلم سكور معايير تصنيف معادلة
	`),
)

/** Words that many unrelated tools share. They only decide between tools that match the other terms. */
const GENERIC_WORDS = new Set(
	tokenizeText(`
		risk stage stages staging grade grading class severity index rule test assessment level patient disease
		acute severe high low after
		risiko stadium stadien grad schweregrad wert werte patienten akut akuter akutes schwere
		خطر خطورة مرحلة مراحل درجة درجات شدة مؤشر نسبة معدل تقييم اختبار تحليل فحص قياس مريض مرض حاد حادة بعد
	`),
)
const GENERIC_WORD_WEIGHT = 0.3

export function getTermWeight(term: string): number {
	return GENERIC_WORDS.has(term) ? GENERIC_WORD_WEIGHT : 1
}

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
