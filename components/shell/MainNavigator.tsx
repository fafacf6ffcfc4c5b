import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

export function MainNavigator(): ReactNode {
	return <Stack screenOptions={{ headerShown: false }} />
}
