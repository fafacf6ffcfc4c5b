import * as v from 'valibot'
import type { StoreApi } from 'zustand'
import { MODES, type Mode } from '@/lib/calculation/text'
import { LANGUAGES, type Language } from '@/lib/language/language'
import { UNIT_SYSTEMS, type UnitPreferences, type UnitSystem } from '@/lib/units/quantity'
import { loadPersistedStore, type StorageOptions } from './persisted-store'

const THEMES = ['system', 'light', 'dark'] as const

export interface Settings extends UnitPreferences {
	language: Language
	theme: (typeof THEMES)[number]
	mode: Mode
	onboarded: boolean
}

export type SettingsStore = StoreApi<Settings>

export function loadSettingsStore(deviceLanguage: Language, options: StorageOptions): Promise<SettingsStore> {
	// An invalid field costs only itself.
	const schema = v.object({
		language: v.fallback(v.picklist(LANGUAGES), deviceLanguage),
		theme: v.fallback(v.picklist(THEMES), 'system'),
		mode: v.fallback(v.picklist(MODES), 'physician'),
		defaultUnits: v.fallback(v.picklist(UNIT_SYSTEMS), 'si'),
		rememberedUnits: v.fallback(v.record(v.string(), v.string()), {}),
		onboarded: v.fallback(v.boolean(), false),
	})
	return loadPersistedStore<Settings>('gradus.settings', schema, v.parse(schema, {}), options)
}

export function rememberUnit(store: SettingsStore, quantityId: string, unitId: string): void {
	store.setState(({ rememberedUnits }) => ({ rememberedUnits: { ...rememberedUnits, [quantityId]: unitId } }))
}

export function setDefaultUnits(store: SettingsStore, defaultUnits: UnitSystem): void {
	if (defaultUnits !== store.getState().defaultUnits) store.setState({ defaultUnits, rememberedUnits: {} })
}
