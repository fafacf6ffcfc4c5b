import { router } from 'expo-router'

export function goHome(): void {
	router.dismissTo('/')
}

/** Replaces the current screen, which also discards a failed navigator. */
export function restartAtHome(): void {
	router.replace('/')
}

export function goBack(): void {
	if (router.canGoBack()) router.back()
	else restartAtHome()
}

export function openCalculator(calculatorId: string, recordId?: string): void {
	router.navigate({ pathname: `/calculator/${calculatorId}`, params: { recordId } })
}
