import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { darkPalette, lightPalette, type Palette } from '@/styles/palettes'

export type ColorScheme = 'light' | 'dark'

export const ColorSchemeContext = createContext<ColorScheme>('light')

export function useAppColorScheme(): ColorScheme {
	return use(ColorSchemeContext)
}

export function usePalette(): Palette {
	return useAppColorScheme() === 'dark' ? darkPalette : lightPalette
}

/** Returns a hook that gives the style sheet for the current palette, created once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	defineStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
	const styleSheets = new Map<Palette, Styles>()
	return function useStyles() {
		const palette = usePalette()
		const styleSheet = styleSheets.get(palette) ?? StyleSheet.create(defineStyles(palette))
		styleSheets.set(palette, styleSheet)
		return styleSheet
	}
}
