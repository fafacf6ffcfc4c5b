import { startTransition, useEffect, useState } from 'react'

/** Becomes true `delayMs` after the mount, in a render that input can interrupt. */
export function useHasElapsed(delayMs: number): boolean {
	const [hasElapsed, setHasElapsed] = useState(false)
	useEffect(() => {
		const timeout = setTimeout(() => startTransition(() => setHasElapsed(true)), delayMs)
		return () => clearTimeout(timeout)
	}, [delayMs])
	return hasElapsed
}
