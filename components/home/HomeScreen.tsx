import { useLingui } from '@lingui/react/macro'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { PlanPill } from '@/components/pro/QuotaStatus'
import { TabHeader } from '@/components/ui/Header'
import { Column } from '@/components/ui/Layout'
import { Logo } from '@/components/ui/Logo'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { useIsPro } from '@/hooks/use-app-context'
import { useBackButton } from '@/hooks/use-back-button'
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
			{isSearching && <SearchResults query={query} />}
			{/* Stays mounted, so that neither the first keystroke nor clearing the search rebuilds it. */}
			<Column gap="m" style={isSearching && styles.hidden}>
				{isPro && <FavoritesRow />}
				<CategoryGrid />
			</Column>
		</Screen>
	)
}

const styles = StyleSheet.create({
	hidden: { display: 'none' },
})
