import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { useLanguage } from '@/hooks/use-language'
import { createThemedStyles } from '@/hooks/use-theme'
import { isolateValues } from '@/lib/language/bidi'
import { getDirection } from '@/lib/language/language'
import type { Tone } from '@/styles/palettes'
import { textStyles, type TextVariant } from '@/styles/typography'

/** Display sizes are legible already, and would not fit a phone at twice their size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	result: 1.2,
	title: 1.3,
	heading: 1.5,
	subheading: 1.5,
}

export type TextTone = Tone | 'default' | 'onAccent'

export interface TextProps extends NativeTextProps {
	variant?: TextVariant
	tone?: TextTone
	isCentered?: boolean
}

export function Text({
	variant = 'body',
	tone = 'default',
	isCentered,
	style,
	children,
	...props
}: TextProps): ReactNode {
	const styles = useStyles()
	const language = useLanguage()
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			style={[
				styles.base,
				textStyles[getDirection(language)][variant],
				styles[tone],
				isCentered && styles.centered,
				style,
			]}
			{...props}
		>
			{typeof children === 'string' ? isolateValues(children, language) : children}
		</NativeText>
	)
}

const useStyles = createThemedStyles(({ text, onAccent, tones }) => ({
	base: { flexShrink: 1 },
	centered: { textAlign: 'center' },
	default: { color: text },
	onAccent: { color: onAccent },
	neutral: { color: tones.neutral.text },
	accent: { color: tones.accent.text },
	low: { color: tones.low.text },
	moderate: { color: tones.moderate.text },
	high: { color: tones.high.text },
	critical: { color: tones.critical.text },
}))
