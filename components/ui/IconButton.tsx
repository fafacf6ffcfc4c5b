import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type IconProps } from './Icon'
import { Touchable } from './Touchable'

interface IconButtonProps extends IconProps {
	label: string
	onPress: () => void
}

export function IconButton({ label, onPress, ...iconProps }: IconButtonProps): ReactNode {
	return (
		<Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
			<Icon {...iconProps} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: { alignItems: 'center', justifyContent: 'center' },
})
