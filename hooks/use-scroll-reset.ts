import { useEffect, useRef, type RefObject } from 'react'
import type { ScrollViewProps } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

interface ScrollReset {
	scrollRef: RefObject<KeyboardAwareScrollViewRef | null>
	onScroll: ScrollViewProps['onScroll']
}

/** Returns a scroll view to its top when `contentKey` changes. One that is there already is left alone. */
export function useScrollReset(contentKey: unknown): ScrollReset {
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
	const isScrolledRef = useRef(false)

	useEffect(() => {
		if (isScrolledRef.current) scrollRef.current?.scrollTo({ y: 0, animated: false })
	}, [contentKey])

	return {
		scrollRef,
		onScroll({ nativeEvent }) {
			isScrolledRef.current = nativeEvent.contentOffset.y > 0
		},
	}
}
