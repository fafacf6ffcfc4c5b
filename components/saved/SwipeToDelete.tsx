import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { useDirection } from '@/hooks/use-language'
import { createThemedStyles } from '@/hooks/use-theme'
import { MOTION_DURATION_MS, spacing } from '@/styles/tokens'

const ACTIVATION_DISTANCE = 10
const DELETE_DISTANCE = 72

interface SwipeToDeleteProps {
	onDelete: () => void
	children: ReactNode
}

/**
 * A swipe toward the start of the line deletes. The library's Swipeable is slow to mount, and follows
 * I18nManager's direction, which differs from the app's until the next start.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
	const styles = useStyles()
	const sign = useDirection() === 'rtl' ? 1 : -1
	const [isActionMounted, setIsActionMounted] = useState(false)
	const distance = useSharedValue(0)
	const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: sign * distance.get() }] }))

	const swipeGesture = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX(sign * ACTIVATION_DISTANCE)
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onStart(() => setIsActionMounted(true))
		.onChange(({ translationX }) => distance.set(Math.max(0, sign * translationX)))
		.onEnd(({ translationX }, isComplete) => {
			if (isComplete && sign * translationX > DELETE_DISTANCE) onDelete()
			else distance.set(withTiming(0, { duration: MOTION_DURATION_MS }))
		})

	return (
		<View>
			{isActionMounted && (
				<View style={[StyleSheet.absoluteFill, styles.action]}>
					<Icon icon={Trash} tone="onAccent" />
				</View>
			)}
			<GestureDetector gesture={swipeGesture} touchAction="pan-y">
				<Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
			</GestureDetector>
		</View>
	)
}

const useStyles = createThemedStyles((palette) => ({
	row: { backgroundColor: palette.surface },
	action: {
		alignItems: 'flex-end',
		justifyContent: 'center',
		paddingHorizontal: spacing.xl,
		backgroundColor: palette.tones.critical.text,
	},
}))
