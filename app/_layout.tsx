import { ErrorScreen } from '@/components/shell/ErrorScreen'

export { RootNavigator as default } from '@/components/shell/RootNavigator'

export const unstable_settings = {
	// Back from a deep link leads to the tabs.
	anchor: '(tabs)',
	// A boundary around the whole navigator would discard its stack, and every open form with it.
	screenErrorBoundary: ErrorScreen,
}
