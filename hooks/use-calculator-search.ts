import { useEffect, useMemo } from 'react'
import { indexCalculators, searchCalculators } from '@/content/calculators/search'
import type { SearchHit } from '@/lib/search/search-index'
import { useLanguage } from './use-language'

/** Small enough that a batch never delays a tap noticeably. */
const INDEX_BATCH_SIZE = 6

/** Builds the search index in batches, after the first paint. */
export function useSearchIndexing(): void {
	useEffect(() => {
		let timeout: ReturnType<typeof setTimeout> | undefined
		const scheduleBatch = (): void => {
			timeout = setTimeout(() => {
				if (indexCalculators(INDEX_BATCH_SIZE)) scheduleBatch()
			})
		}
		const frame = requestAnimationFrame(scheduleBatch)
		return () => {
			cancelAnimationFrame(frame)
			clearTimeout(timeout)
		}
	}, [])
}

export function useCalculatorSearch(query: string): SearchHit[] {
	const language = useLanguage()
	return useMemo(() => searchCalculators(query, language), [query, language])
}
