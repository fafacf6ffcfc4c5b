import { screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { AppProviders } from '@/components/shell/AppProviders'
import { installFakeBackButton } from './fake-back-button'
import { createFakeServices, PURCHASE, type BillingOutcome } from './fake-services'
import { runAction } from './interactions'
import { MemoryRepository } from './memory-repository'

interface StoredData {
	/** Changes to the settings of an onboarded user. */
	settings?: object
	isPro?: boolean
	/** Further stored states by storage key. */
	states?: Record<string, object>
}

interface AppOptions extends StoredData {
	url?: string
	/** Replaces `settings`, `isPro` and `states`. An empty repository is a fresh install. */
	repository?: MemoryRepository
	now?: string
	languageCodes?: string[]
}

function createRepository({ settings, isPro, states = {} }: StoredData) {
	const repository = new MemoryRepository()
	repository.setState('gradus.settings', { onboarded: true, ...settings })
	if (isPro) repository.setState('gradus.entitlement', { proActive: true, ...PURCHASE })
	for (const [key, state] of Object.entries(states)) repository.setState(key, state)
	return repository
}

/** Starts the whole app on fake services. Returns them, with the actions that happen outside the app. */
export async function renderApp(options: AppOptions = {}) {
	const { url = '/', repository = createRepository(options), now, languageCodes } = options
	const services = createFakeServices({ repository, now, languageCodes })
	const pressBackButton = installFakeBackButton()
	const { getPathname } = renderRouter('./app', {
		initialUrl: url,
		wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
	})
	await runAction(() => {})

	return {
		...services,
		getPathname,
		/** Resolves with false if the press closes the app. */
		async pressBackButton() {
			let isHandled = false
			await runAction(() => (isHandled = pressBackButton()))
			return isHandled
		},
		settleBilling: (outcome: BillingOutcome) => runAction(() => services.billing.settleRequest(outcome)),
		async changeTime(timestamp: string, timeZone?: string) {
			services.clock.setNow(timestamp, timeZone)
			await runAction(services.clock.notifyListeners)
		},
		/** Quits the app and starts it again on the same storage. */
		restartApp() {
			screen.unmount()
			return renderApp({ repository, now, languageCodes })
		},
	}
}

export function renderCalculator(calculatorId: string, options: AppOptions = {}) {
	return renderApp({ url: `/calculator/${calculatorId}`, ...options })
}
