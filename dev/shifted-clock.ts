import { addDays } from 'date-fns/addDays'
import { deviceClock, type Clock } from '@/services/clock'
import { useDevState } from './dev-state'

export const shiftedClock: Clock = {
	getNow: () => addDays(deviceClock.getNow(), useDevState.getState().dayOffset),
	subscribe(listener) {
		const unsubscribers = [deviceClock.subscribe(listener), useDevState.subscribe(listener)]
		return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
	},
}
