import { useMemo } from 'react'
import { useColorScheme } from 'react-native'
import type { Language } from '@/lib/language/language'
import { useSetting } from './use-app-context'
import type { ColorScheme } from './use-theme'

export interface Appearance {
	language: Language
	colorScheme: ColorScheme
}

/** Returns the language and color scheme that the settings select. */
export function useSelectedAppearance(): Appearance {
	const language = useSetting('language')
	const theme = useSetting('theme')
	const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
	const colorScheme = theme === 'system' ? systemColorScheme : theme
	return useMemo(() => ({ language, colorScheme }), [language, colorScheme])
}
