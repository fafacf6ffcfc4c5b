import type { ReactNode } from 'react'
import { ListCard } from '@/components/ui/Card'
import { Header } from '@/components/ui/Header'
import { Screen } from '@/components/ui/Screen'
import { listCalculatorIds } from '@/content/calculators/registry'
import { listSummaries } from '@/content/calculators/summaries'
import type { Category } from '@/content/categories'
import { useLanguage } from '@/hooks/use-language'
import { useProgressiveList } from '@/hooks/use-progressive-list'
import { sortByName } from '@/lib/language/sort'
import { CalculatorRow } from './CalculatorRow'

const FIRST_PAINT_ROW_COUNT = 9

export function CategoryScreen({ category }: { category: Category }): ReactNode {
	const language = useLanguage()
	const summaries = sortByName(listSummaries(listCalculatorIds(category.id)), ({ name }) => name, language)
	const rows = useProgressiveList(summaries, FIRST_PAINT_ROW_COUNT)
	return (
		<Screen header={<Header title={category.name[language]} />}>
			<ListCard>
				{rows.map((summary) => (
					<CalculatorRow key={summary.id} summary={summary} />
				))}
			</ListCard>
		</Screen>
	)
}
