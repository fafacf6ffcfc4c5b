import { useLingui } from '@lingui/react/macro'
import { useDeferredValue, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FormWarmUp } from '@/components/calculator/FormWarmUp'
import { PlanPill } from '@/components/pro/QuotaStatus'
import { TabHeader } from '@/components/ui/Header'
import { Column } from '@/components/ui/Layout'
import { Logo } from '@/components/ui/Logo'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { useIsPro } from '@/hooks/use-app-context'
import { useBackButton } from '@/hooks/use-back-button'
import { useSearchIndexing } from '@/hooks/use-calculator-search'
import { CategoryGrid } from './CategoryGrid'
import { FavoritesRow } from './FavoritesRow'
import { SearchResults } from './SearchResults'

const titleBar = (
	<TabHeader title="Gradus" leading={<Logo size={34} />}>
		<PlanPill />
	</TabHeader>
)

export function HomeScreen(): ReactNode {
	const { t } = useLingui()
	const isPro = useIsPro()
	const [query, setQuery] = useState('')
	const isIndexed = useDeferredValue(useSearchIndexing())
	const isSearching = query.trim() !== ''
	useBackButton(isSearching ? () => setQuery('') : undefined)

	const header = (
		<>
			{titleBar}
			<SearchField placeholder={t`Score, condition or symptom`} query={query} onChange={setQuery} />
		</>
	)
	return (
		<Screen header={header} contentKey={query}>
			{/* Both stay mounted, so that neither the first keystroke nor clearing the search builds a list. */}
			<Column style={!isSearching && styles.hidden}>
				{(isSearching || isIndexed) && <SearchResults query={query} />}
			</Column>
			<Column gap="m" style={isSearching && styles.hidden}>
				{isPro && <FavoritesRow />}
				<CategoryGrid />
			</Column>
			{isIndexed && <FormWarmUp />}
		</Screen>
	)
}

const styles = StyleSheet.create({
	hidden: { display: 'none' },
})
