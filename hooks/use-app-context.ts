import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { requireValue } from '@/lib/calculation/require-value'
import type { Services } from '@/services/services'
import type { Settings } from '@/stores/settings'
import type { Stores } from '@/stores/stores'

export const ServicesContext = createContext<Services | undefined>(undefined)
export const StoresContext = createContext<Stores | undefined>(undefined)

export function useServices(): Services {
	return requireValue(use(ServicesContext))
}

export function useStores(): Stores {
	return requireValue(use(StoresContext))
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
	return useStore(useStores().settings, (settings) => settings[key])
}

export function useIsPro(): boolean {
	return useStore(useStores().entitlement, ({ proActive }) => proActive)
}
