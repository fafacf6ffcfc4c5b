import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { I18nManager, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@/components/ui/Icon'
import { useDirection } from '@/hooks/use-language'
import { createThemedStyles } from '@/hooks/use-theme'

const ACTION_WIDTH = 96

/** A swipe toward the start of the line deletes. */
export function SwipeToDelete({
	onDelete,
	children,
}: {
	onDelete: () => void
	children: ReactNode
}): ReactNode {
	const styles = useStyles()
	const direction = useDirection()
	const renderAction = (): ReactNode => (
		<View style={styles.action}>
			<Icon icon={Trash} tone="onAccent" />
		</View>
	)

	// Swipeable measures by I18nManager's direction, which differs from the app's until the next start.
	return (
		<View style={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}>
			<Swipeable
				renderRightActions={direction === 'ltr' ? renderAction : undefined}
				renderLeftActions={direction === 'rtl' ? renderAction : undefined}
				overshootLeft={false}
				overshootRight={false}
				onSwipeableOpen={onDelete}
			>
				<View style={[styles.row, { direction }]}>{children}</View>
			</Swipeable>
		</View>
	)
}

const useStyles = createThemedStyles((palette) => ({
	row: { backgroundColor: palette.surface },
	action: {
		width: ACTION_WIDTH,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: palette.tones.critical.text,
	},
}))
