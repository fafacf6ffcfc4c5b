import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { useLanguage } from '@/hooks/use-language'
import { createThemedStyles } from '@/hooks/use-theme'
import { isolateValues } from '@/lib/language/bidi'
import { getDirection } from '@/lib/language/language'
import type { Tone } from '@/styles/palettes'
import { getMaxFontScale, textStyles, type TextVariant } from '@/styles/typography'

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
	const typeStyle = textStyles[getDirection(language)][variant]
	return (
		<NativeText
			maxFontSizeMultiplier={getMaxFontScale(typeStyle.fontSize)}
			style={[styles.base, typeStyle, styles[tone], isCentered && styles.centered, style]}
			{...props}
		>
			{typeof children === 'string' ? isolateValues(children, language) : children}
		</NativeText>
	)
}

const useStyles = createThemedStyles(({ text, onAccent, tones }) => ({
	base: { flexShrink: 1, minWidth: 0 },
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
