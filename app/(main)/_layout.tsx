export { MainNavigator as default } from '@/components/shell/MainNavigator'
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen'

/** Back from a deep link leads to the tabs. */
export const unstable_settings = { anchor: '(tabs)' }
