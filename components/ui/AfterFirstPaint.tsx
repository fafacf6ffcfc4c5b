import type { ReactNode } from 'react'
import { useIsPainted } from '@/hooks/use-is-painted'

/** Keeps secondary content, or content below the fold, from delaying a screen's first paint. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
	return useIsPainted() && children
}
