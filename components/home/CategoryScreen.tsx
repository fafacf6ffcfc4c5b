import type { ReactNode } from 'react'
import { ListCard } from '@/components/ui/Card'
import { Header } from '@/components/ui/Header'
import { Screen } from '@/components/ui/Screen'
import { listCalculatorIds, loadCalculators } from '@/content/calculators/registry'
import type { Category } from '@/content/categories'
import { useLanguage } from '@/hooks/use-language'
import { sortByName } from '@/lib/language/sort'
import { CalculatorRow } from './CalculatorRow'

export function CategoryScreen({ category }: { category: Category }): ReactNode {
	const language = useLanguage()
	const calculators = sortByName(
		loadCalculators(listCalculatorIds(category.id)),
		({ text }) => text.name,
		language,
	)
	return (
		<Screen header={<Header title={category.name[language]} />}>
			<ListCard>
				{calculators.map((calculator) => (
					<CalculatorRow key={calculator.id} calculator={calculator} />
				))}
			</ListCard>
		</Screen>
	)
}
