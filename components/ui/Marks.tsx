import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius } from '@/styles/tokens'
import { Icon } from './Icon'

/** A mark only shows a state. The row around it is the control, so that the whole row can be tapped. */
interface MarkProps {
	isChecked: boolean
}

export function RadioMark({ isChecked }: MarkProps): ReactNode {
	const styles = useStyles()
	return <View style={[styles.radio, isChecked && styles.checkedRadio]} />
}

export function CheckboxMark({ isChecked }: MarkProps): ReactNode {
	const styles = useStyles()
	return (
		<View style={[styles.radio, styles.checkbox, isChecked && styles.filled]}>
			{isChecked && <Icon icon={Check} tone="onAccent" size={16} />}
		</View>
	)
}

export function SwitchMark({ isChecked }: MarkProps): ReactNode {
	const styles = useStyles()
	return (
		<View style={[styles.track, isChecked && [styles.filled, styles.checkedTrack]]}>
			<View style={isChecked ? styles.checkedThumb : styles.thumb} />
		</View>
	)
}

const useStyles = createThemedStyles((palette) => ({
	radio: {
		width: 22,
		height: 22,
		borderRadius: radius.full,
		borderWidth: 1.5,
		borderColor: palette.inputBorder,
	},
	checkedRadio: { borderWidth: 7, borderColor: palette.accent, backgroundColor: palette.onAccent },
	checkbox: { borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
	filled: { backgroundColor: palette.accent, borderColor: palette.accent },
	track: {
		width: 50,
		height: 30,
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: radius.full,
		borderWidth: 1,
		borderColor: palette.inputBorder,
		backgroundColor: palette.surfaceMuted,
	},
	checkedTrack: { justifyContent: 'flex-end' },
	thumb: {
		width: 18,
		height: 18,
		margin: 5,
		borderRadius: radius.full,
		backgroundColor: palette.inputBorder,
	},
	checkedThumb: {
		width: 24,
		height: 24,
		margin: 2,
		borderRadius: radius.full,
		backgroundColor: palette.onAccent,
	},
}))
