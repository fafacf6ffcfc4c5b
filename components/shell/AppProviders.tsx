import { useFonts } from 'expo-font'
import type { ReactNode } from 'react'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { DirectionView } from '@/components/ui/DirectionView'
import { ServicesContext, StoresContext } from '@/hooks/use-app-context'
import { useLoadedStores } from '@/hooks/use-loaded-stores'
import type { Services } from '@/services/services'
import { fontFiles } from '@/styles/typography'
import { DeferredAppearance } from './AppearanceProvider'

/** Renders nothing, so that the splash screen stays, until the records and fonts are loaded. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
	const stores = useLoadedStores(services)
	const [areFontsLoaded, fontError] = useFonts(fontFiles)
	if (!stores || (!areFontsLoaded && !fontError)) return null

	return (
		<ServicesContext value={services}>
			<StoresContext value={stores}>
				<KeyboardProvider>
					<DeferredAppearance>
						<DirectionView>{children}</DirectionView>
					</DeferredAppearance>
				</KeyboardProvider>
			</StoresContext>
		</ServicesContext>
	)
}
