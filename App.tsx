import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { AppProviders } from '@/components/shell/AppProviders'
import type { Services } from '@/services/services'

void preventAutoHideAsync()

const routeContext = require.context('./app')

export function App({ services }: { services: Services }): ReactNode {
	return (
		<AppProviders services={services}>
			<ExpoRoot context={routeContext} />
		</AppProviders>
	)
}
