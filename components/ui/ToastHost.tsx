import { useLayoutEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { useIsPainted } from '@/hooks/use-is-painted'
import { ColorSchemeContext, createThemedStyles, useAppColorScheme } from '@/hooks/use-theme'
import type { ToastAction } from '@/services/toast'
import { MAX_CONTENT_WIDTH, radius, spacing } from '@/styles/tokens'
import { Button } from './Button'
import { Text } from './Text'

const VISIBILITY_DURATION_MS = 6000
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 112

type ToastMessageProps = ToastConfigParams<{ action?: ToastAction }>

function ToastMessage({ text1, props: { action }, isVisible, hide }: ToastMessageProps): ReactNode {
	const styles = useStyles()
	function runAction(): void {
		hide()
		action?.onPress()
	}
	return (
		<View aria-hidden={!isVisible} style={styles.toast}>
			<Text variant="secondaryLabel" style={styles.message}>
				{text1}
			</Text>
			{action && <Button variant="plain" label={action.label} isDisabled={!isVisible} onPress={runAction} />}
		</View>
	)
}

const toastConfig = { message: (params: ToastMessageProps) => <ToastMessage {...params} /> }

/** A toast takes the opposite color scheme, to stand out. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactNode {
	const insets = useSafeAreaInsets()
	const colorScheme = useAppColorScheme() === 'dark' ? 'light' : 'dark'

	// The library sends a toast to the host that rendered last, so this one mounts after the others have hidden.
	const isReady = useIsPainted()
	useLayoutEffect(() => Toast.hide(), [])
	if (!isReady) return null

	return (
		<ColorSchemeContext value={colorScheme}>
			<Toast
				type="message"
				config={toastConfig}
				position={position}
				topOffset={insets.top + spacing.m}
				bottomOffset={insets.bottom + BOTTOM_OFFSET}
				visibilityTime={VISIBILITY_DURATION_MS}
			/>
		</ColorSchemeContext>
	)
}

const useStyles = createThemedStyles((palette) => ({
	toast: {
		width: '90%',
		maxWidth: MAX_CONTENT_WIDTH,
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: spacing.l,
		borderRadius: radius.card,
		backgroundColor: palette.surfaceMuted,
	},
	message: { flex: 1, paddingVertical: spacing.l },
}))
