import { createStore, type StoreApi } from 'zustand'
import { searchCalculators } from '@/content/calculators/search'
import { SUGGESTED_IDS } from '@/content/calculators/suggestions'
import type { Language } from '@/lib/language/language'
import type { SearchHit } from '@/lib/search/search-index'

/** A single letter and a longer term take different paths through the index. */
const WARM_UP_QUERIES = ['c', 'co']
const SUGGESTIONS: readonly SearchHit[] = SUGGESTED_IDS.map((id) => ({ id, terms: [] }))

export interface SearchState {
	/** Whether the hits are shown in place of the categories. */
	isOpen: boolean
	query: string
	/** The suggestions while the search is open with a blank query. */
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

export function openSearch(store: SearchStore): void {
	if (!store.getState().isOpen) store.setState({ isOpen: true, hits: SUGGESTIONS })
}

export function closeSearch(store: SearchStore): void {
	store.setState({ isOpen: false, query: '', isExpanded: false })
}

/** Loads the index and renders hits into the hidden list, so that the first keystroke loads nothing. */
export function warmUpSearch(store: SearchStore): void {
	const hits = WARM_UP_QUERIES.flatMap((query) => searchCalculators(query, 'en'))
	if (!store.getState().isOpen) store.setState({ hits })
}
