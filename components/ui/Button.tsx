import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { createThemedStyles, usePalette } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/styles/tokens'
import { Text, type TextTone } from './Text'
import { Touchable } from './Touchable'

const LABEL_TONES = {
	primary: 'onAccent',
	secondary: 'default',
	danger: 'critical',
	plain: 'accent',
} satisfies Record<string, TextTone>

interface ButtonProps {
	label: string
	onPress: () => void
	variant?: keyof typeof LABEL_TONES
	isDisabled?: boolean
	isBusy?: boolean
	isFlexible?: boolean
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	isDisabled,
	isBusy,
	isFlexible,
}: ButtonProps): ReactNode {
	const styles = useStyles()
	const palette = usePalette()
	const isInactive = Boolean(isDisabled || isBusy)
	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			disabled={isInactive}
			onPress={() => onPress()}
			style={[
				styles.base,
				styles[variant],
				isInactive && variant !== 'plain' && styles.inactive,
				isFlexible && styles.flexible,
			]}
		>
			{isBusy && <ActivityIndicator aria-hidden color={palette.textSecondary} />}
			<Text
				variant={variant === 'plain' ? 'label' : 'strong'}
				tone={isInactive ? 'neutral' : LABEL_TONES[variant]}
				isCentered
			>
				{label}
			</Text>
		</Touchable>
	)
}

const useStyles = createThemedStyles((palette) => ({
	base: {
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: spacing.s,
		paddingHorizontal: spacing.screen,
		paddingVertical: spacing.s,
		borderRadius: radius.card,
	},
	primary: { backgroundColor: palette.accent },
	secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
	danger: { backgroundColor: palette.tones.critical.container },
	plain: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingHorizontal: spacing.s },
	inactive: { backgroundColor: palette.surfaceMuted },
	flexible: { flexGrow: 1, flexShrink: 1 },
}))
