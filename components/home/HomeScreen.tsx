import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FormWarmUp } from '@/components/calculator/FormWarmUp'
import { Column } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { searchCalculators } from '@/content/calculators/search'
import { useIsPro } from '@/hooks/use-app-context'
import { SearchContext, useSearch } from '@/hooks/use-calculator-search'
import { useHasElapsed } from '@/hooks/use-has-elapsed'
import { createSearchStore } from '@/stores/search'
import { CategoryGrid } from './CategoryGrid'
import { FavoritesRow } from './FavoritesRow'
import { HomeHeader } from './HomeHeader'
import { SearchResults } from './SearchResults'

/** After Home's first paint, and before a user can react to it. */
const WARM_UP_DELAY_MS = 50
const WARM_UP_QUERY = 'co'

/** Hidden content stays mounted, so that neither opening nor closing the search builds a list. */
function Pane({ isForSearch, children }: { isForSearch: boolean; children: ReactNode }): ReactNode {
	const isHidden = useSearch(({ isOpen }) => isOpen !== isForSearch)
	return (
		<Column gap="m" style={isHidden && styles.hidden}>
			{children}
		</Column>
	)
}

export function HomeScreen(): ReactNode {
	const isPro = useIsPro()
	const isPainted = useHasElapsed(WARM_UP_DELAY_MS)
	const [search] = useState(createSearchStore)

	// The first query loads the search index.
	useEffect(() => {
		if (isPainted) searchCalculators(WARM_UP_QUERY, 'en')
	}, [isPainted])

	return (
		<SearchContext value={search}>
			<Screen header={<HomeHeader />}>
				<Pane isForSearch>{isPainted && <SearchResults />}</Pane>
				<Pane isForSearch={false}>
					{isPro && <FavoritesRow />}
					<CategoryGrid />
				</Pane>
				{isPainted && <FormWarmUp />}
			</Screen>
		</SearchContext>
	)
}

const styles = StyleSheet.create({
	hidden: { display: 'none' },
})
