import { createStore, type StoreApi } from 'zustand'
import { searchCalculators } from '@/content/calculators/search'
import type { Language } from '@/lib/language/language'
import type { SearchHit } from '@/lib/search/search-index'

/** Gives the hidden result list rows to mount before the first keystroke. */
const WARM_UP_QUERY = 'c'

export interface SearchState {
	query: string
	/** Not shown while the query is blank. */
	hits: readonly SearchHit[]
	isExpanded: boolean
}

export type SearchStore = StoreApi<SearchState>

export function createSearchStore(): SearchStore {
	return createStore<SearchState>(() => ({ query: '', hits: [], isExpanded: false }))
}

export function selectIsSearching({ query }: Pick<SearchState, 'query'>): boolean {
	return query.trim() !== ''
}

export function setQuery(store: SearchStore, query: string, language: Language): void {
	const hits = searchCalculators(selectIsSearching({ query }) ? query : WARM_UP_QUERY, language)
	store.setState({ query, hits, isExpanded: false })
}
