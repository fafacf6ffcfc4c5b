import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FormWarmUp } from '@/components/calculator/FormWarmUp'
import { Column } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { useIsPro } from '@/hooks/use-app-context'
import { SearchContext, useSearch, useSearchStore } from '@/hooks/use-calculator-search'
import { useHasElapsed } from '@/hooks/use-has-elapsed'
import { createSearchStore, warmUpSearch } from '@/stores/search'
import { CategoryGrid } from './CategoryGrid'
import { FavoritesRow } from './FavoritesRow'
import { HomeHeader } from './HomeHeader'
import { SearchResults } from './SearchResults'

/** Long enough for a paint, and shorter than a user's reaction to it. */
const WARM_UP_DELAY_MS = 50

/** Hidden content stays mounted, so that neither opening nor closing the search builds a list. */
function Pane({ isForSearch, children }: { isForSearch: boolean; children: ReactNode }): ReactNode {
	const isHidden = useSearch(({ isOpen }) => isOpen !== isForSearch)
	return (
		<Column gap="m" style={isHidden && styles.hidden}>
			{children}
		</Column>
	)
}

/** Loads the search first, since the user needs it before a form. */
function WarmUp(): ReactNode {
	const search = useSearchStore()
	useEffect(() => warmUpSearch(search), [search])
	return useHasElapsed(WARM_UP_DELAY_MS) && <FormWarmUp />
}

function SearchPane(): ReactNode {
	const isDue = useHasElapsed(WARM_UP_DELAY_MS)
	const isNeeded = useSearch(({ isOpen }) => isOpen || isDue)
	if (!isNeeded) return null
	return (
		<Pane isForSearch>
			<SearchResults />
			<WarmUp />
		</Pane>
	)
}

export function HomeScreen(): ReactNode {
	const isPro = useIsPro()
	const [search] = useState(createSearchStore)
	return (
		<SearchContext value={search}>
			<Screen header={<HomeHeader />}>
				<SearchPane />
				<Pane isForSearch={false}>
					{isPro && <FavoritesRow />}
					<CategoryGrid />
				</Pane>
			</Screen>
		</SearchContext>
	)
}

const styles = StyleSheet.create({
	hidden: { display: 'none' },
})
