// Must be the first import, for Fast Refresh in the browser.
import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { useMemo, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { enableScreens } from 'react-native-screens'
import { App } from '@/App'
import { deviceServices, type Services } from '@/services/services'
import { applyFontScale } from './browser-font-scale'
import { browserServices } from './browser-services'
import { useDevState } from './dev-state'
import { DevPanel } from './DevPanel'
import { fakeBilling } from './fake-billing'
import { shiftedClock } from './shifted-clock'

const services: Services = {
	...deviceServices,
	...(Platform.OS === 'web' && browserServices),
	billing: fakeBilling,
	clock: shiftedClock,
}

// A phone detaches inactive tabs by default. A browser would keep them laid out and focusable.
enableScreens()

const fontScale = Platform.OS === 'web' ? Number(sessionStorage.getItem('fontScale')) : 1
if (fontScale > 1) applyFontScale(fontScale)

function DevRoot(): ReactNode {
	const { direction, launchCount } = useDevState()
	const app = useMemo(() => <App key={launchCount} services={services} />, [launchCount])
	// react-native-web resolves start and end styles by the `dir` prop, which a phone ignores.
	const browserProps = { dir: direction }
	return (
		<View style={styles.root}>
			<View style={styles.root} {...browserProps}>
				{app}
			</View>
			<DevPanel />
		</View>
	)
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } })

registerRootComponent(DevRoot)
