import { useDeferredValue } from 'react'

/** Returns false for a component's first paint, and true in an interruptible render right after it. */
export function useIsPainted(): boolean {
	return useDeferredValue(true, false)
}
