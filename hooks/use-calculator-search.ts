import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { requireValue } from '@/lib/calculation/require-value'
import type { SearchState, SearchStore } from '@/stores/search'

export const SearchContext = createContext<SearchStore | undefined>(undefined)

export function useSearchStore(): SearchStore {
	return requireValue(use(SearchContext))
}

export function useSearch<Selection>(selector: (state: SearchState) => Selection): Selection {
	return useStore(useSearchStore(), selector)
}
