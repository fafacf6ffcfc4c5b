import indexData from '@/content/generated/search-index.json'
import type { Language } from '@/lib/language/language'
import { SearchIndex, type SearchHit } from '@/lib/search/search-index'

const index = new SearchIndex(indexData)

export function searchCalculators(query: string, language: Language): SearchHit[] {
	return index.findHits(query, language)
}
