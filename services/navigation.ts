import { router } from 'expo-router'

export function goHome(): void {
	router.dismissTo('/')
}

export function goBack(): void {
	if (router.canGoBack()) router.back()
	else router.replace('/')
}
