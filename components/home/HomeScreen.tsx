import { useLingui } from '@lingui/react/macro'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FormWarmUp } from '@/components/calculator/FormWarmUp'
import { PlanPill } from '@/components/pro/QuotaStatus'
import { TabHeader } from '@/components/ui/Header'
import { Column } from '@/components/ui/Layout'
import { Logo } from '@/components/ui/Logo'
import { Screen, ScrollReset } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { useIsPro } from '@/hooks/use-app-context'
import { useBackButton } from '@/hooks/use-back-button'
import { SearchContext, useSearch, useSearchIndexing, useSearchStore } from '@/hooks/use-calculator-search'
import { useLanguage } from '@/hooks/use-language'
import { createSearchStore, selectIsSearching, setQuery } from '@/stores/search'
import { CategoryGrid } from './CategoryGrid'
import { FavoritesRow } from './FavoritesRow'
import { SearchResults } from './SearchResults'

function QueryField(): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const search = useSearchStore()
	const query = useSearch((state) => state.query)
	useBackButton(query === '' ? undefined : () => setQuery(search, '', language))
	return (
		<>
			<SearchField
				placeholder={t`Score, condition or symptom`}
				query={query}
				onChange={(text) => setQuery(search, text, language)}
			/>
			<ScrollReset trigger={query} />
		</>
	)
}

/** Hidden content stays mounted, so that neither the first keystroke nor clearing the search builds a list. */
function Pane({ isForSearch, children }: { isForSearch: boolean; children: ReactNode }): ReactNode {
	const isHidden = useSearch(selectIsSearching) !== isForSearch
	return (
		<Column gap="m" style={isHidden && styles.hidden}>
			{children}
		</Column>
	)
}

export function HomeScreen(): ReactNode {
	const isPro = useIsPro()
	const language = useLanguage()
	const isIndexed = useSearchIndexing()
	const [search] = useState(createSearchStore)

	useEffect(() => {
		if (isIndexed) setQuery(search, search.getState().query, language)
	}, [isIndexed, language, search])

	const header = (
		<>
			<TabHeader title="Gradus" leading={<Logo size={34} />}>
				<PlanPill />
			</TabHeader>
			<QueryField />
		</>
	)
	return (
		<SearchContext value={search}>
			<Screen header={header}>
				<Pane isForSearch>
					<SearchResults />
				</Pane>
				<Pane isForSearch={false}>
					{isPro && <FavoritesRow />}
					<CategoryGrid />
				</Pane>
				{isIndexed && <FormWarmUp />}
			</Screen>
		</SearchContext>
	)
}

const styles = StyleSheet.create({
	hidden: { display: 'none' },
})
