import * as v from 'valibot'
import type { StoreApi } from 'zustand'
import { EMERGENCY_LIMIT, getUsage, isLimitReached, replaceUsage, type DailyUsage } from '@/lib/quota/quota'
import type { EntitlementStore } from './entitlement'
import { createListSchema, loadPersistedStore, type StorageOptions } from './persisted-store'

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0))
const usageSchema = v.object({
	days: createListSchema(
		v.object({ date: v.string(), completedCount: countSchema, emergencyActive: v.boolean() }),
	),
})
const ledgerSchema = v.object({
	usesTotal: countSchema,
	lastUsedDate: v.fallback(v.optional(v.string()), undefined),
})

export interface QuotaStores {
	usage: StoreApi<{ days: DailyUsage[] }>
	emergencyLedger: StoreApi<v.InferOutput<typeof ledgerSchema>>
	entitlement: EntitlementStore
}

export function loadUsageStore(options: StorageOptions): Promise<QuotaStores['usage']> {
	return loadPersistedStore('gradus.daily-usage', usageSchema, { days: [] }, options)
}

export function loadEmergencyLedgerStore(options: StorageOptions): Promise<QuotaStores['emergencyLedger']> {
	return loadPersistedStore('gradus.emergency-ledger', ledgerSchema, { usesTotal: 0 }, options)
}

/** Counts one calculation on `date`. Returns false, and counts nothing, if the limit blocks it. */
export function consumeCalculation({ usage, entitlement }: QuotaStores, date: string): boolean {
	if (entitlement.getState().proActive) return true

	const { days } = usage.getState()
	const day = getUsage(days, date)
	if (isLimitReached(day)) return false
	usage.setState({ days: replaceUsage(days, { ...day, completedCount: day.completedCount + 1 }) })
	return true
}

/** Spends one emergency use, unless `date` is not blocked or none remains. */
export function activateEmergency({ usage, emergencyLedger }: QuotaStores, date: string): void {
	const { days } = usage.getState()
	const { usesTotal } = emergencyLedger.getState()
	const day = getUsage(days, date)
	if (!isLimitReached(day) || usesTotal >= EMERGENCY_LIMIT) return

	usage.setState({ days: replaceUsage(days, { ...day, emergencyActive: true }) })
	emergencyLedger.setState({ usesTotal: usesTotal + 1, lastUsedDate: date })
}
