import { ErrorScreen } from '@/components/shell/ErrorScreen'

export { MainNavigator as default } from '@/components/shell/MainNavigator'

export const unstable_settings = {
	// Back from a deep link leads to the tabs.
	anchor: '(tabs)',
	// A boundary around the whole navigator would discard its stack, and every open form with it.
	screenErrorBoundary: ErrorScreen,
}
