import type { ReactNode } from 'react'
import { ListCard } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { useLanguage } from '@/hooks/use-language'
import { useProgressiveList } from '@/hooks/use-progressive-list'
import { getUnitLabel, type Quantity } from '@/lib/units/quantity'

const FIRST_PAINT_ROW_COUNT = 3

interface QuantityListProps {
	title?: string
	quantities: readonly Quantity[]
	onSelect: (quantity: Quantity) => void
}

export function QuantityList({ title, quantities, onSelect }: QuantityListProps): ReactNode {
	const language = useLanguage()
	return (
		<Section title={title}>
			<ListCard>
				{useProgressiveList(quantities, FIRST_PAINT_ROW_COUNT).map((quantity) => (
					<ListRow
						key={quantity.id}
						title={quantity.name[language]}
						subtitle={quantity.units.map((unit) => getUnitLabel(unit, language)).join(' · ')}
						onPress={() => onSelect(quantity)}
					/>
				))}
			</ListCard>
		</Section>
	)
}
