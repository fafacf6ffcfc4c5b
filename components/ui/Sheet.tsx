import { useLingui } from '@lingui/react/macro'
import { useEffect, type ReactNode } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from '@/hooks/use-theme'
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, radius, spacing } from '@/styles/tokens'
import { DirectionView } from './DirectionView'
import { Text } from './Text'
import { ToastHost } from './ToastHost'

const DISMISS_DISTANCE = 80

interface SheetProps {
	title: string
	onClose: () => void
	/** Stays below the scrolled content. */
	footer?: ReactNode
	children: ReactNode
}

/** A bottom sheet that is open while it is mounted. The backdrop, a drag and Android's back button close it. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
	const { t } = useLingui()
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	const offset = useSharedValue(useWindowDimensions().height / 2)
	const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

	useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset])

	const dragGesture = Gesture.Pan()
		.runOnJS(true)
		.onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
		.onEnd(({ translationY }) => {
			if (translationY > DISMISS_DISTANCE) onClose()
			else offset.set(withTiming(0, { duration: MOTION_DURATION_MS }))
		})

	return (
		<Modal
			aria-label={title}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			onRequestClose={onClose}
		>
			<DirectionView>
				<View
					style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
					onAccessibilityEscape={onClose}
				>
					<Pressable
						role="button"
						aria-label={t`Dismiss`}
						onPress={onClose}
						style={StyleSheet.absoluteFill}
					/>
					<Animated.View style={[styles.panel, { paddingBottom: insets.bottom + spacing.m }, offsetStyle]}>
						<GestureDetector gesture={dragGesture}>
							<View collapsable={false} style={styles.block}>
								<View style={styles.handle} />
								<Text role="heading" variant="heading">
									{title}
								</Text>
							</View>
						</GestureDetector>
						<ScrollView tabIndex={0} contentContainerStyle={styles.block}>
							{children}
						</ScrollView>
						{footer ? <View style={styles.block}>{footer}</View> : null}
					</Animated.View>
				</View>
				{/* A modal covers the app's own toast. */}
				<ToastHost position="top" />
			</DirectionView>
		</Modal>
	)
}

const useStyles = createThemedStyles((palette) => ({
	backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.backdrop },
	panel: {
		width: '100%',
		maxWidth: MAX_CONTENT_WIDTH,
		flexShrink: 1,
		boxShadow: `0 -1px 0 ${palette.border}`,
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		backgroundColor: palette.surface,
	},
	block: {
		gap: spacing.m,
		paddingHorizontal: spacing.screen,
		paddingTop: spacing.s,
		paddingBottom: spacing.xs,
	},
	handle: {
		alignSelf: 'center',
		width: 38,
		height: 5,
		borderRadius: radius.full,
		backgroundColor: palette.border,
	},
}))
