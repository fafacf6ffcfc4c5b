import { createStore, type StoreApi } from 'zustand'
import type { Language } from '@/lib/language/language'
import type { Repository } from '@/services/repository'
import { loadCompassStore, type CompassStore } from './compass'
import { loadEntitlementStore } from './entitlement'
import { loadFavoritesStore, type FavoritesStore } from './favorites'
import { loadHistoryStore, type HistoryStore } from './history'
import type { StorageOptions } from './persisted-store'
import { loadQuizAttemptsStore, type QuizAttemptsStore } from './quiz-attempts'
import { loadEmergencyLedgerStore, loadUsageStore, type QuotaStores } from './quota'
import { loadSettingsStore, type SettingsStore } from './settings'

export interface Stores extends QuotaStores {
	settings: SettingsStore
	history: HistoryStore
	favorites: FavoritesStore
	compass: CompassStore
	quizAttempts: QuizAttemptsStore
	/** Not persisted. */
	saveFailures: StoreApi<{ count: number }>
}

/** Reads every record in parallel. No store exists, so nothing can be written, before its read ends. */
export async function loadStores(repository: Repository, deviceLanguage: Language): Promise<Stores> {
	const saveFailures = createStore(() => ({ count: 0 }))
	const options: StorageOptions = {
		repository,
		onSaveFailure: () => saveFailures.setState(({ count }) => ({ count: count + 1 })),
	}
	const [settings, entitlement, usage, emergencyLedger, history, favorites, compass, quizAttempts] =
		await Promise.all([
			loadSettingsStore(deviceLanguage, options),
			loadEntitlementStore(options),
			loadUsageStore(options),
			loadEmergencyLedgerStore(options),
			loadHistoryStore(options),
			loadFavoritesStore(options),
			loadCompassStore(options),
			loadQuizAttemptsStore(options),
		])
	return {
		settings,
		entitlement,
		usage,
		emergencyLedger,
		history,
		favorites,
		compass,
		quizAttempts,
		saveFailures,
	}
}
