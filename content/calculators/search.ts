import { findCategory } from '@/content/categories'
import type { Calculator } from '@/lib/calculation/calculator'
import { requireValue } from '@/lib/calculation/require-value'
import { mapLanguages, type Language } from '@/lib/language/language'
import { SearchIndex, type SearchDocument, type SearchHit } from '@/lib/search/search-index'
import { findCategoryId, listCalculatorIds, loadCalculators } from './registry'

const index = new SearchIndex()
const unindexedIds = listCalculatorIds()

export function createSearchDocument({ id, text }: Calculator): SearchDocument {
	const category = requireValue(findCategory(findCategoryId(id)))
	const { name, shortName = name } = text
	return {
		id,
		names: mapLanguages((language) => [name[language], shortName[language], ...text.aliases[language]]),
		keywords: text.keywords,
		purpose: mapLanguages((language) => [text.purpose[language]]),
		category: mapLanguages((language) => [category.name[language]]),
	}
}

/** Loads and indexes up to `batchSize` more calculators. Returns whether any remain. */
export function indexCalculators(batchSize: number): boolean {
	for (const calculator of loadCalculators(unindexedIds.splice(0, batchSize))) {
		index.addDocument(createSearchDocument(calculator))
	}
	return unindexedIds.length > 0
}

export function searchCalculators(query: string, language: Language): SearchHit[] {
	indexCalculators(unindexedIds.length)
	return index.findHits(query, language)
}
