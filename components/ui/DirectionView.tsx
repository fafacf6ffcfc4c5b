import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useDirection } from '@/hooks/use-language'

/** The root of a native window: the app's, or a modal's. It mirrors the layout for Arabic without a restart. */
export function DirectionView({ children }: { children: ReactNode }): ReactNode {
	return (
		<GestureHandlerRootView style={{ flex: 1, direction: useDirection() }}>{children}</GestureHandlerRootView>
	)
}
