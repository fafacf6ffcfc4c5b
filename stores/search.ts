import { createStore, type StoreApi } from 'zustand'
import { searchCalculators } from '@/content/calculators/search'
import { SUGGESTED_IDS } from '@/content/calculators/suggestions'
import type { Language } from '@/lib/language/language'
import type { SearchHit } from '@/lib/search/search-index'

const SUGGESTIONS: readonly SearchHit[] = SUGGESTED_IDS.map((id) => ({ id, terms: [] }))

export interface SearchState {
	/** Whether the hits are shown in place of the categories. */
	isOpen: boolean
	query: string
	/** The suggestions while the query is blank. */
	hits: readonly SearchHit[]
	isExpanded: boolean
}

export type SearchStore = StoreApi<SearchState>

export function createSearchStore(): SearchStore {
	return createStore<SearchState>(() => ({ isOpen: false, query: '', hits: SUGGESTIONS, isExpanded: false }))
}

export function selectHasQuery({ query }: Pick<SearchState, 'query'>): boolean {
	return query.trim() !== ''
}

export function setQuery(store: SearchStore, query: string, language: Language): void {
	const hits = selectHasQuery({ query }) ? searchCalculators(query, language) : SUGGESTIONS
	store.setState({ isOpen: true, query, hits, isExpanded: false })
}

export function closeSearch(store: SearchStore): void {
	store.setState(store.getInitialState())
}
