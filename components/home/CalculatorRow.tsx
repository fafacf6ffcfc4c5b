import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { findCategoryId } from '@/content/calculators/registry'
import { useLanguage } from '@/hooks/use-language'
import type { Calculator } from '@/lib/calculation/calculator'
import { openCalculator } from '@/services/navigation'
import { CategoryIcon } from './CategoryIcon'

interface CalculatorRowProps {
	calculator: Calculator
	trailing?: ReactNode
}

export function CalculatorRow({ calculator: { id, text }, trailing }: CalculatorRowProps): ReactNode {
	const language = useLanguage()
	const categoryId = findCategoryId(id)
	return (
		<ListRow
			title={text.name[language]}
			subtitle={text.purpose[language]}
			leading={categoryId && <CategoryIcon categoryId={categoryId} />}
			trailing={trailing}
			onPress={() => openCalculator(id)}
			style={styles.row}
		/>
	)
}

const styles = StyleSheet.create({
	row: { flexGrow: 1, flexShrink: 1 },
})
