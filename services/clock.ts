import { AppState } from 'react-native'

const POLL_INTERVAL_MS = 15_000

export interface Clock {
	getNow: () => Date
	/** Calls `listener` whenever the local date may have changed. Returns the unsubscribe function. */
	subscribe: (listener: () => void) => () => void
}

export const deviceClock: Clock = {
	getNow: () => new Date(),
	subscribe(listener) {
		const interval = setInterval(listener, POLL_INTERVAL_MS)
		const subscription = AppState.addEventListener('change', listener)
		return () => {
			clearInterval(interval)
			subscription.remove()
		}
	},
}
