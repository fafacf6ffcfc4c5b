import { useLingui } from '@lingui/react/macro'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint'
import { EmptyState } from '@/components/ui/EmptyState'
import { TabHeader } from '@/components/ui/Header'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { commonQuantities, convertibleQuantities, quantityAliases } from '@/content/converter'
import { useBackButton } from '@/hooks/use-back-button'
import { useLanguage } from '@/hooks/use-language'
import { sortByName } from '@/lib/language/sort'
import { filterByQuery } from '@/lib/search/query'
import type { Quantity } from '@/lib/units/quantity'
import { ConversionCard } from './ConversionCard'
import { QuantityList } from './QuantityList'

const CONVERTED_VALUE_CLEARANCE = 170

function listSearchTexts({ id, name, units }: Quantity): string[] {
	return [
		...Object.values(name),
		...Object.values(quantityAliases[id] ?? {}),
		...units.map((unit) => unit.id),
	]
}

export function ConverterScreen(): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const [quantity, setQuantity] = useState(commonQuantities[0])
	const [query, setQuery] = useState('')
	const isSearching = query.trim() !== ''
	const matches = sortByName(
		filterByQuery(convertibleQuantities, listSearchTexts, query),
		({ name }) => name,
		language,
	)
	useBackButton(isSearching ? () => setQuery('') : undefined)

	function selectQuantity(newQuantity: Quantity): void {
		Keyboard.dismiss()
		setQuantity(newQuantity)
		setQuery('')
	}

	const header = (
		<>
			<TabHeader title={t`Convert`} />
			<SearchField placeholder={t`Lab value or measurement`} query={query} onChange={setQuery} />
		</>
	)
	return (
		<Screen header={header} fieldClearance={CONVERTED_VALUE_CLEARANCE} contentKey={`${quantity.id} ${query}`}>
			{!isSearching && (
				<>
					<ConversionCard key={quantity.id} quantity={quantity} />
					<QuantityList
						title={t`Common quantities`}
						quantities={commonQuantities.filter((common) => common !== quantity)}
						onSelect={selectQuantity}
					/>
				</>
			)}
			{matches.length > 0 ? (
				<AfterFirstPaint>
					<QuantityList
						title={isSearching ? undefined : t`All quantities`}
						quantities={matches}
						onSelect={selectQuantity}
					/>
				</AfterFirstPaint>
			) : (
				<EmptyState
					icon={SearchX}
					title={t`No quantity found`}
					message={t`Try its full name or one of its units.`}
					action={{ label: t`Show all`, onPress: () => setQuery('') }}
				/>
			)}
		</Screen>
	)
}
