import * as v from 'valibot'
import type { StoreApi } from 'zustand'
import { createListSchema, loadPersistedStore, type StorageOptions } from './persisted-store'

const favoritesSchema = v.object({
	favorites: createListSchema(v.object({ calculatorId: v.string(), addedAt: v.string() })),
})

export type FavoritesStore = StoreApi<v.InferOutput<typeof favoritesSchema>>

export function loadFavoritesStore(options: StorageOptions): Promise<FavoritesStore> {
	return loadPersistedStore('gradus.favorites', favoritesSchema, { favorites: [] }, options)
}

export function toggleFavorite(store: FavoritesStore, calculatorId: string, now: Date): void {
	const { favorites } = store.getState()
	const others = favorites.filter((favorite) => favorite.calculatorId !== calculatorId)
	const wasFavorite = others.length < favorites.length
	store.setState({
		favorites: wasFavorite ? others : [...others, { calculatorId, addedAt: now.toISOString() }],
	})
}
