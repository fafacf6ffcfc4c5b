import { LinguiContext, useLingui } from '@lingui/react'
import { useDeferredValue, type ReactNode } from 'react'

/** Lets screens that are out of sight during a language switch follow after the visible one. */
export function DeferredLanguage({ children }: { children: ReactNode }): ReactNode {
	return <LinguiContext value={useDeferredValue(useLingui())}>{children}</LinguiContext>
}
