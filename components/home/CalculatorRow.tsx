import { memo, type ReactNode } from 'react'
import { StyleSheet, Text as NativeText } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { findCategoryId } from '@/content/calculators/registry'
import { useLanguage } from '@/hooks/use-language'
import { usePalette } from '@/hooks/use-theme'
import type { Calculator } from '@/lib/calculation/calculator'
import { isolateValues } from '@/lib/language/bidi'
import { findMatchingPhrase, splitByMatches } from '@/lib/search/highlight'
import { openCalculator } from '@/services/navigation'
import { CategoryIcon } from './CategoryIcon'

function HighlightedText({ text, terms }: { text: string; terms: readonly string[] }): ReactNode {
	const { accent, accentContainer } = usePalette()
	return splitByMatches(isolateValues(text, useLanguage()), terms).map((segment, index) =>
		segment.isMatch ? (
			<NativeText key={index} style={{ color: accent, backgroundColor: accentContainer }}>
				{segment.text}
			</NativeText>
		) : (
			segment.text
		),
	)
}

interface CalculatorRowProps {
	calculator: Calculator
	/** Normalized words to highlight. */
	matchedTerms?: readonly string[]
	trailing?: ReactNode
}

export const CalculatorRow = memo(function CalculatorRow({
	calculator,
	matchedTerms = [],
	trailing,
}: CalculatorRowProps): ReactNode {
	const language = useLanguage()
	const categoryId = findCategoryId(calculator.id)
	const name = calculator.text.name[language]
	const purpose = calculator.text.purpose[language]

	// A match in an alias or keyword is appended, so that the user sees why the row is listed.
	const { aliases, keywords } = calculator.text
	const matchedPhrase = findMatchingPhrase(
		[name, purpose, ...aliases[language], ...keywords[language]],
		matchedTerms,
	)
	const isMatchHidden = matchedPhrase !== undefined && ![name, purpose].includes(matchedPhrase)

	return (
		<ListRow
			title={<HighlightedText text={name} terms={matchedTerms} />}
			subtitle={
				<HighlightedText
					text={isMatchHidden ? `${purpose} · ${matchedPhrase}` : purpose}
					terms={matchedTerms}
				/>
			}
			leading={categoryId && <CategoryIcon categoryId={categoryId} />}
			trailing={trailing}
			onPress={() => openCalculator(calculator.id)}
			style={styles.row}
		/>
	)
})

const styles = StyleSheet.create({
	row: { flexGrow: 1, flexShrink: 1 },
})
