import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { useServices } from './use-app-context'

/** While this screen is focused and `onPress` is defined, Android's back button calls it. */
export function useBackButton(onPress: (() => void) | undefined): void {
	const { system } = useServices()
	const isFocused = useIsFocused()
	useEffect(
		() => (isFocused && onPress ? system.interceptBackButton(onPress) : undefined),
		[isFocused, onPress, system],
	)
}
