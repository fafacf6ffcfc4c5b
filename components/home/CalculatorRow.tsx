import { memo, use, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { findCategoryId } from '@/content/calculators/registry'
import { useLanguage } from '@/hooks/use-language'
import type { Calculator } from '@/lib/calculation/calculator'
import type { CalculatorText } from '@/lib/calculation/text'
import { findMatchingPhrase } from '@/lib/search/highlight'
import { openCalculator } from '@/services/navigation'
import { CategoryIcon } from './CategoryIcon'
import { HighlightedText, MatchedTermsContext } from './HighlightedText'

/** Appends a match in an alias or keyword, so that the user sees why the row is listed. */
function Purpose({ text }: { text: CalculatorText }): ReactNode {
	const language = useLanguage()
	const purpose = text.purpose[language]
	const shownPhrases = [text.name[language], purpose]
	const phrases = [...shownPhrases, ...text.aliases[language], ...text.keywords[language]]
	const match = findMatchingPhrase(phrases, use(MatchedTermsContext))
	return <HighlightedText text={match && !shownPhrases.includes(match) ? `${purpose} · ${match}` : purpose} />
}

interface CalculatorRowProps {
	calculator: Calculator
	trailing?: ReactNode
}

export const CalculatorRow = memo(function CalculatorRow({
	calculator: { id, text },
	trailing,
}: CalculatorRowProps): ReactNode {
	const categoryId = findCategoryId(id)
	return (
		<ListRow
			title={<HighlightedText text={text.name[useLanguage()]} />}
			subtitle={<Purpose text={text} />}
			leading={categoryId && <CategoryIcon categoryId={categoryId} />}
			trailing={trailing}
			onPress={() => openCalculator(id)}
			style={styles.row}
		/>
	)
})

const styles = StyleSheet.create({
	row: { flexGrow: 1, flexShrink: 1 },
})
