import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { countRemaining, EMERGENCY_LIMIT, formatDateKey, getUsage } from '@/lib/quota/quota'
import { useServices, useStores } from './use-app-context'

interface Quota {
	remainingCount: number
	isEmergencyActive: boolean
	remainingEmergencyCount: number
}

/** Returns the local date key, and renders again when it changes. */
export function useToday(): string {
	const { clock } = useServices()
	return useSyncExternalStore(clock.subscribe, () => formatDateKey(clock.getNow()))
}

/** Returns the free tier's state for today. */
export function useQuota(): Quota {
	const stores = useStores()
	const usage = getUsage(useStore(stores.usage).days, useToday())
	const { usesTotal } = useStore(stores.emergencyLedger)
	return {
		remainingCount: countRemaining(usage),
		isEmergencyActive: usage.emergencyActive,
		remainingEmergencyCount: EMERGENCY_LIMIT - usesTotal,
	}
}
