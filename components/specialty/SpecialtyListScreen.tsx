import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactNode } from 'react'
import { ListCard } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Header } from '@/components/ui/Header'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { specialties } from '@/content/specialties'
import { useLanguage } from '@/hooks/use-language'
import { useProgressiveList } from '@/hooks/use-progressive-list'
import { sortByName } from '@/lib/language/sort'
import { filterByQuery } from '@/lib/search/query'

const FIRST_PAINT_ROW_COUNT = 11

export function SpecialtyListScreen(): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const [query, setQuery] = useState('')
	const matches = filterByQuery(specialties, ({ name }) => Object.values(name), query)
	const rows = useProgressiveList(
		sortByName(matches, ({ name }) => name, language),
		FIRST_PAINT_ROW_COUNT,
	)

	const header = (
		<>
			<Header title={t`Training facts`} />
			<SearchField placeholder={t`Search specialties`} query={query} onChange={setQuery} />
		</>
	)
	return (
		<Screen header={header} contentKey={query}>
			{rows.length > 0 ? (
				<ListCard>
					{rows.map(({ id, name, trainingMonths }) => (
						<ListRow
							key={id}
							title={name[language]}
							subtitle={t`Training: ${trainingMonths} months`}
							onPress={() => router.navigate(`/specialties/${id}`)}
						/>
					))}
				</ListCard>
			) : (
				<EmptyState
					icon={SearchX}
					title={t`No specialty found`}
					message={t`The list follows the German specialist titles, which do not include emergency or intensive care medicine.`}
					action={{ label: t`Show all`, onPress: () => setQuery('') }}
				/>
			)}
		</Screen>
	)
}
