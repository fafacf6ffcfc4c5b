import type { ReactNode } from 'react'
import { ListCard } from '@/components/ui/Card'
import { Header } from '@/components/ui/Header'
import { Screen } from '@/components/ui/Screen'
import { listCalculatorIds } from '@/content/calculators/registry'
import { listSummaries } from '@/content/calculators/summaries'
import type { Category } from '@/content/categories'
import { useLanguage } from '@/hooks/use-language'
import { sortByName } from '@/lib/language/sort'
import { CalculatorRow } from './CalculatorRow'

export function CategoryScreen({ category }: { category: Category }): ReactNode {
	const language = useLanguage()
	const summaries = sortByName(listSummaries(listCalculatorIds(category.id)), ({ name }) => name, language)
	return (
		<Screen header={<Header title={category.name[language]} />}>
			<ListCard>
				{summaries.map((summary) => (
					<CalculatorRow key={summary.id} summary={summary} />
				))}
			</ListCard>
		</Screen>
	)
}
