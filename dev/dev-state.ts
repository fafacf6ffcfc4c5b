import { create } from 'zustand'
import type { Direction } from '@/lib/language/language'

export const BILLING_OUTCOMES = ['success', 'cancelled', 'unavailable', 'refunded'] as const

interface DevState {
	billingOutcome: (typeof BILLING_OUTCOMES)[number]
	/** Days that the clock runs ahead. */
	dayOffset: number
	/** Changing it mounts the app anew, as a restart would. */
	launchCount: number
	/** What the app last set on the platform. */
	direction: Direction
}

export const useDevState = create<DevState>(() => ({
	billingOutcome: 'success',
	dayOffset: 0,
	launchCount: 0,
	direction: 'ltr',
}))
