import { I18nProvider } from '@lingui/react'
import { useFonts } from 'expo-font'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { DirectionView } from '@/components/ui/DirectionView'
import { ServicesContext, StoresContext, useServices, useSetting } from '@/hooks/use-app-context'
import { useI18n } from '@/hooks/use-i18n'
import { useLoadedStores } from '@/hooks/use-loaded-stores'
import { ColorSchemeContext } from '@/hooks/use-theme'
import { getDirection } from '@/lib/language/language'
import type { Services } from '@/services/services'
import { fontFiles } from '@/styles/typography'

function SettingsProviders({ children }: { children: ReactNode }): ReactNode {
	const { system } = useServices()
	const i18n = useI18n()
	const language = useSetting('language')
	const theme = useSetting('theme')
	const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'

	useEffect(() => system.setLayoutDirection(getDirection(language)), [language, system])

	return (
		<I18nProvider i18n={i18n}>
			<ColorSchemeContext value={theme === 'system' ? systemColorScheme : theme}>
				<DirectionView>{children}</DirectionView>
			</ColorSchemeContext>
		</I18nProvider>
	)
}

/** Renders nothing, so that the splash screen stays, until the records and fonts are loaded. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
	const stores = useLoadedStores(services)
	const [areFontsLoaded, fontError] = useFonts(fontFiles)
	if (!stores || (!areFontsLoaded && !fontError)) return null

	return (
		<ServicesContext value={services}>
			<StoresContext value={stores}>
				<KeyboardProvider>
					<SettingsProviders>{children}</SettingsProviders>
				</KeyboardProvider>
			</StoresContext>
		</ServicesContext>
	)
}
