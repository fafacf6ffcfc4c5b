import { AppState } from 'react-native'
import { deviceClock } from './clock'

const ONE_MINUTE_MS = 60_000

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('notifies within a minute while the app stays open', () => {
	const listener = jest.fn()
	deviceClock.subscribe(listener)
	jest.advanceTimersByTime(ONE_MINUTE_MS)
	expect(listener).toHaveBeenCalled()
})

test('notifies when the app returns from the background', () => {
	const listener = jest.fn()
	deviceClock.subscribe(listener)
	const [, changeAppState] = AppState.addEventListener.mock.lastCall
	changeAppState('active')
	expect(listener).toHaveBeenCalledTimes(1)
})

test('stops polling after the unsubscribe function is called', () => {
	const listener = jest.fn()
	const unsubscribe = deviceClock.subscribe(listener)
	unsubscribe()
	jest.advanceTimersByTime(ONE_MINUTE_MS)
	expect(listener).not.toHaveBeenCalled()
})
