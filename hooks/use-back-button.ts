import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useServices } from './use-app-context'

/** While this screen is focused and `onPress` is defined, Android's back button calls it. */
export function useBackButton(onPress: (() => void) | undefined): void {
	const { system } = useServices()
	useFocusEffect(useCallback(() => onPress && system.interceptBackButton(onPress), [onPress, system]))
}
