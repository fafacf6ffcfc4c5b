import { router, usePathname } from 'expo-router'
import { useEffect, useRef } from 'react'

/** Opens a calculator link that started the app once onboarding, which it was redirected to, has ended. */
export function useDeferredLink(isOnboarded: boolean): void {
	const pathname = usePathname()
	const deferredPathRef = useRef<string>(undefined)

	useEffect(() => {
		if (!isOnboarded && pathname.startsWith('/calculator/')) deferredPathRef.current = pathname
		if (isOnboarded && pathname === '/' && deferredPathRef.current) {
			router.push(deferredPathRef.current)
			deferredPathRef.current = undefined
		}
	}, [isOnboarded, pathname])
}
