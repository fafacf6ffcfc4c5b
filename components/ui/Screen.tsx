import { createContext, use, useEffect, useState, type ReactNode, type Ref } from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
	type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useScrollReset } from '@/hooks/use-scroll-reset'
import { createThemedStyles } from '@/hooks/use-theme'
import { MAX_CONTENT_WIDTH, spacing } from '@/styles/tokens'

const ScrollResetContext = createContext(() => {})

/** Returns the enclosing screen to its top when `trigger` changes. */
export function ScrollReset({ trigger }: { trigger: unknown }): ReactNode {
	const resetScroll = use(ScrollResetContext)
	useEffect(() => resetScroll(), [resetScroll, trigger])
	return null
}

interface ScreenProps {
	/** Stays above the scrolled content. */
	header?: ReactNode
	/** Stays below the scrolled content, and above the keyboard. */
	footer?: ReactNode
	/** For content with text fields: the height below the focused one that stays above the keyboard. */
	fieldClearance?: number
	formScrollRef?: Ref<KeyboardAwareScrollViewRef>
	/** The content starts at the top again when this changes. */
	contentKey?: string | number
	children: ReactNode
}

export function Screen({
	header,
	footer,
	fieldClearance,
	formScrollRef,
	contentKey,
	children,
}: ScreenProps): ReactNode {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	const [footerHeight, setFooterHeight] = useState(0)
	const { scrollRef, onScroll, resetScroll } = useScrollReset()

	const scrollProps: ScrollViewProps = {
		children,
		onScroll,
		keyboardShouldPersistTaps: 'handled',
		contentContainerStyle: [
			styles.column,
			styles.content,
			{ paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
		],
	}
	const footerBar = footer && (
		<View style={[styles.footer, { paddingBottom: insets.bottom }]}>
			<View style={[styles.column, styles.footerContent]}>{footer}</View>
		</View>
	)

	return (
		<ScrollResetContext value={resetScroll}>
			<ScrollReset trigger={contentKey} />
			<View
				style={[
					styles.screen,
					{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
				]}
			>
				<View style={[styles.column, styles.header]}>{header}</View>
				{fieldClearance ? (
					<KeyboardAwareScrollView
						ref={formScrollRef ?? scrollRef}
						// The default mode scrolls back while the keyboard closes, which cancels the scroll to a result.
						mode="layout"
						disableScrollOnKeyboardHide
						bottomOffset={footerHeight + fieldClearance}
						{...scrollProps}
					/>
				) : (
					<ScrollView
						ref={formScrollRef ?? scrollRef}
						keyboardDismissMode="on-drag"
						automaticallyAdjustKeyboardInsets
						{...scrollProps}
					/>
				)}
				{fieldClearance ? (
					<KeyboardStickyView
						offset={{ opened: insets.bottom }}
						onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
					>
						{footerBar}
					</KeyboardStickyView>
				) : (
					footerBar
				)}
			</View>
		</ScrollResetContext>
	)
}

const useStyles = createThemedStyles((palette) => ({
	screen: { flex: 1, backgroundColor: palette.background },
	column: {
		width: '100%',
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: 'center',
		paddingHorizontal: spacing.screen,
	},
	header: { gap: spacing.s, paddingBottom: spacing.s },
	content: { gap: spacing.m, paddingTop: spacing.s },
	footer: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.border },
	footerContent: { gap: spacing.s, paddingVertical: spacing.m },
}))
