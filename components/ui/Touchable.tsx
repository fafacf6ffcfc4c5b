import type { ReactNode } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/styles/tokens'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
	style?: StyleProp<ViewStyle>
	children?: ReactNode
}

/** The base of everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
	return (
		<Pressable
			role="button"
			style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({
	base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
	pressed: { opacity: 0.6 },
})
