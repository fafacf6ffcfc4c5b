import { useEffect, useMemo, useState } from 'react'
import { indexCalculators, searchCalculators } from '@/content/calculators/search'
import type { SearchHit } from '@/lib/search/search-index'
import { useLanguage } from './use-language'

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

export function useCalculatorSearch(query: string): SearchHit[] {
	const language = useLanguage()
	return useMemo(() => searchCalculators(query, language), [query, language])
}
