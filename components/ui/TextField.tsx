import type { ReactNode, Ref } from 'react'
import { TextInput, View, type TextInputProps, type ViewProps } from 'react-native'
import { useDirection } from '@/hooks/use-language'
import { createThemedStyles, useAppColorScheme, usePalette } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/styles/tokens'

interface FieldFrameProps extends ViewProps {
	isFocused: boolean
	isInvalid?: boolean
}

export function FieldFrame({ isFocused, isInvalid, style, ...props }: FieldFrameProps): ReactNode {
	const styles = useStyles()
	return (
		<View
			style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
			{...props}
		/>
	)
}

export function TextField({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
	const styles = useStyles()
	const palette = usePalette()
	return (
		<TextInput
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			spellCheck={false}
			cursorColor={palette.accent}
			keyboardAppearance={useAppColorScheme()}
			placeholderTextColor={palette.textSecondary}
			style={[styles.input, styles[useDirection()], style]}
			{...props}
		/>
	)
}

const useStyles = createThemedStyles((palette) => ({
	frame: {
		flexDirection: 'row',
		alignItems: 'center',
		padding: 2,
		borderWidth: 1,
		borderColor: palette.inputBorder,
		borderRadius: radius.field + 2,
		backgroundColor: palette.surface,
	},
	focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
	invalid: {
		borderColor: palette.tones.critical.text,
		boxShadow: `0 0 0 1px ${palette.tones.critical.text}`,
	},
	input: {
		flexGrow: 1,
		width: 72,
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: spacing.m,
		paddingVertical: 0,
		fontSize: 17,
		color: palette.text,
		// The frame shows the focus.
		outlineStyle: 'solid',
		outlineWidth: 0,
	},
	// Unlike Text, a TextInput does not follow the layout direction.
	ltr: { fontFamily: 'Inter_400Regular', textAlign: 'left' },
	rtl: { fontFamily: 'Rubik_400Regular', textAlign: 'right' },
}))
