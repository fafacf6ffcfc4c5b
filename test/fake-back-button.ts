import { BackHandler } from 'react-native'

/**
 * Replaces Android's back button under both presets. Returns the function that presses it: as on the
 * device, the newest listener runs first, and false means that the app would close.
 */
export function installFakeBackButton() {
	const listeners = new Set<() => unknown>()
	jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
		listeners.add(listener)
		return { remove: () => listeners.delete(listener) }
	})
	return () => [...listeners].reverse().some((listener) => listener())
}
