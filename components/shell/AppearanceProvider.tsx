import { LinguiContext, type I18nContext } from '@lingui/react'
import { useDeferredValue, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSelectedAppearance, type Appearance } from '@/hooks/use-appearance'
import { ColorSchemeContext } from '@/hooks/use-theme'
import { getDirection, mapLanguages } from '@/lib/language/language'
import { createI18n } from '@/locales/i18n'

/** One Lingui instance per language, since two languages are mounted during a switch. */
const linguiContexts = mapLanguages((language): I18nContext => {
	const i18n = createI18n(language)
	return { i18n, _: i18n.t }
})

function AppearanceProvider({
	language,
	colorScheme,
	children,
}: Appearance & { children: ReactNode }): ReactNode {
	return (
		<LinguiContext value={linguiContexts[language]}>
			<ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
		</LinguiContext>
	)
}

/** Applies a switch of language or theme to all mounted screens, in a render that input can interrupt. */
export function DeferredAppearance({ children }: { children: ReactNode }): ReactNode {
	const appearance = useDeferredValue(useSelectedAppearance())
	return <AppearanceProvider {...appearance}>{children}</AppearanceProvider>
}

/** Applies a switch of language or theme at once, for the part of the app that is visible while it is made. */
export function ImmediateAppearance({ flex, children }: { flex?: number; children: ReactNode }): ReactNode {
	const appearance = useSelectedAppearance()
	return (
		<AppearanceProvider {...appearance}>
			<View style={{ flex, direction: getDirection(appearance.language) }}>{children}</View>
		</AppearanceProvider>
	)
}
