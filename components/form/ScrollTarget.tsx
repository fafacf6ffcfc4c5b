import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { spacing } from '@/styles/tokens'

/** Scrolls its content into view when it appears and whenever `trigger` changes, unless that is undefined. */
export function ScrollTarget({ trigger, children }: { trigger: unknown; children: ReactNode }): ReactNode {
	const { scrollToView } = useFormNavigation()
	const viewRef = useRef<View>(null)

	useEffect(() => {
		if (trigger === undefined) return
		// The native scroll view learns its new content size one frame later.
		const frame = requestAnimationFrame(() => scrollToView(viewRef.current))
		return () => cancelAnimationFrame(frame)
	}, [trigger, scrollToView])

	return (
		<View ref={viewRef} collapsable={false} style={styles.target}>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	target: { gap: spacing.m, paddingTop: spacing.xs },
})
