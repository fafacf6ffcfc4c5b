import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { findCategoryId } from '@/content/calculators/registry'
import { useLanguage } from '@/hooks/use-language'
import { useOpenCalculator } from '@/hooks/use-open-calculator'
import type { CalculatorSummary } from '@/lib/calculation/text'
import { CategoryIcon } from './CategoryIcon'

interface CalculatorRowProps {
	summary: CalculatorSummary
	trailing?: ReactNode
}

export function CalculatorRow({ summary: { id, name, purpose }, trailing }: CalculatorRowProps): ReactNode {
	const language = useLanguage()
	const openCalculator = useOpenCalculator()
	const categoryId = findCategoryId(id)
	return (
		<ListRow
			title={name[language]}
			subtitle={purpose[language]}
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
