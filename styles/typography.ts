import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular'
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium'
import { StyleSheet, type TextStyle } from 'react-native'
import type { Direction } from '@/lib/language/language'

export const fontFiles = {
	Inter_400Regular,
	Inter_500Medium,
	Inter_600SemiBold,
	Rubik_400Regular,
	Rubik_500Medium,
}

const MAX_SCALED_FONT_SIZE = 36
const ARABIC_LINE_HEIGHT_FACTOR = 1.2

interface TypeStyle extends TextStyle {
	fontFamily: keyof typeof fontFiles
	fontSize: number
	lineHeight: number
}

const latinStyles = {
	result: { fontFamily: 'Rubik_500Medium', fontSize: 56, lineHeight: 60 },
	title: { fontFamily: 'Rubik_500Medium', fontSize: 30, lineHeight: 36 },
	heading: { fontFamily: 'Rubik_500Medium', fontSize: 22, lineHeight: 28 },
	subheading: { fontFamily: 'Rubik_500Medium', fontSize: 17, lineHeight: 22 },
	strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
	label: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22 },
	body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
	secondaryLabel: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
	secondary: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
	captionLabel: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 17 },
	caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 17 },
	sectionLabel: {
		fontFamily: 'Inter_600SemiBold',
		fontSize: 12,
		lineHeight: 16,
		letterSpacing: 0.8,
		textTransform: 'uppercase',
	},
} satisfies Record<string, TypeStyle>

export type TextVariant = keyof typeof latinStyles

function adaptToArabic({ fontFamily, fontSize, lineHeight }: TypeStyle): TypeStyle {
	return {
		fontFamily: fontFamily === 'Inter_400Regular' ? 'Rubik_400Regular' : 'Rubik_500Medium',
		fontSize,
		lineHeight: Math.round(lineHeight * ARABIC_LINE_HEIGHT_FACTOR),
	}
}

function createTextStyles(direction: Direction): Record<TextVariant, TypeStyle> {
	const styles = Object.entries<TypeStyle>(latinStyles).map(([variant, style]) => [
		variant,
		{ ...(direction === 'rtl' ? adaptToArabic(style) : style), writingDirection: direction },
	])
	return StyleSheet.create(Object.fromEntries(styles))
}

/** Large text grows less with the system's text size, so that its words still fit a phone's width. */
export function getMaxFontScale(fontSize: number): number {
	return Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)
}

export const textStyles = { ltr: createTextStyles('ltr'), rtl: createTextStyles('rtl') }
