import { useDeferredValue } from 'react'

/** Returns the first `initialCount` items for the first paint, and all of them right after it. */
export function useProgressiveList<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
	const isComplete = useDeferredValue(true, items.length <= initialCount)
	return isComplete ? items : items.slice(0, initialCount)
}
