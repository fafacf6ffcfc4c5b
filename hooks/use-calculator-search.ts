import { createContext, use, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { indexCalculators } from '@/content/calculators/search'
import { requireValue } from '@/lib/calculation/require-value'
import type { SearchState, SearchStore } from '@/stores/search'

/** Small enough that a batch never delays a tap noticeably. */
const INDEX_BATCH_SIZE = 8

/** Builds the search index in batches, after the first paint. Returns whether it is complete. */
export function useSearchIndexing(): boolean {
	const [isComplete, setIsComplete] = useState(false)
	useEffect(() => {
		let timeout: ReturnType<typeof setTimeout> | undefined
		const scheduleBatch = (): void => {
			timeout = setTimeout(() => {
				if (indexCalculators(INDEX_BATCH_SIZE)) scheduleBatch()
				else setIsComplete(true)
			})
		}
		const frame = requestAnimationFrame(scheduleBatch)
		return () => {
			cancelAnimationFrame(frame)
			clearTimeout(timeout)
		}
	}, [])
	return isComplete
}

export const SearchContext = createContext<SearchStore | undefined>(undefined)

export function useSearchStore(): SearchStore {
	return requireValue(use(SearchContext))
}

export function useSearch<Selection>(selector: (state: SearchState) => Selection): Selection {
	return useStore(useSearchStore(), selector)
}
