import { startTransition, useEffect, useState } from 'react'

/** Becomes true `delayMs` after the component's first frame, in a render that input can interrupt. */
export function useHasElapsed(delayMs: number): boolean {
	const [hasElapsed, setHasElapsed] = useState(false)
	useEffect(() => {
		let timeout: ReturnType<typeof setTimeout> | undefined
		const frame = requestAnimationFrame(() => {
			timeout = setTimeout(() => startTransition(() => setHasElapsed(true)), delayMs)
		})
		return () => {
			cancelAnimationFrame(frame)
			clearTimeout(timeout)
		}
	}, [delayMs])
	return hasElapsed
}
