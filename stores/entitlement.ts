import * as v from 'valibot'
import type { StoreApi } from 'zustand'
import { loadPersistedStore, type StorageOptions } from './persisted-store'

const optionalText = v.fallback(v.optional(v.string()), undefined)

const entitlementSchema = v.object({
	proActive: v.boolean(),
	productId: optionalText,
	transactionId: optionalText,
	verifiedAt: optionalText,
})

export type EntitlementStore = StoreApi<v.InferOutput<typeof entitlementSchema>>

export function loadEntitlementStore(options: StorageOptions): Promise<EntitlementStore> {
	return loadPersistedStore('gradus.entitlement', entitlementSchema, { proActive: false }, options)
}
