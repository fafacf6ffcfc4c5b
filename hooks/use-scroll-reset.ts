import { useMemo, useRef, type RefObject } from 'react'
import type { ScrollViewProps } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

interface ScrollReset {
	scrollRef: RefObject<KeyboardAwareScrollViewRef | null>
	onScroll: ScrollViewProps['onScroll']
	/** Returns the scroll view to its top, unless it is there already. */
	resetScroll: () => void
}

export function useScrollReset(): ScrollReset {
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
	const isScrolledRef = useRef(false)
	return useMemo(
		() => ({
			scrollRef,
			onScroll({ nativeEvent }) {
				isScrolledRef.current = nativeEvent.contentOffset.y > 0
			},
			resetScroll() {
				if (isScrolledRef.current) scrollRef.current?.scrollTo({ y: 0, animated: false })
			},
		}),
		[],
	)
}
