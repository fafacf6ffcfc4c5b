import { useEffect, useState } from 'react'
import { selectLanguage } from '@/lib/language/language'
import type { Services } from '@/services/services'
import { loadStores, type Stores } from '@/stores/stores'

/** Returns undefined until every record has been read. */
export function useLoadedStores({ repository, system }: Services): Stores | undefined {
	const [stores, setStores] = useState<Stores>()
	useEffect(() => {
		void loadStores(repository, selectLanguage(system.getLanguageCodes())).then(setStores)
	}, [repository, system])
	return stores
}
