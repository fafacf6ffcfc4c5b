import { useStore } from 'zustand'
import { toggleFavorite } from '@/stores/favorites'
import { useServices, useStores } from './use-app-context'

interface Favorites {
	favoriteIds: string[]
	toggleFavorite: (calculatorId: string) => void
}

export function useFavorites(): Favorites {
	const store = useStores().favorites
	const { clock } = useServices()
	return {
		favoriteIds: useStore(store).favorites.map(({ calculatorId }) => calculatorId),
		toggleFavorite: (calculatorId) => toggleFavorite(store, calculatorId, clock.getNow()),
	}
}
