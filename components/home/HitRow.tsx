import { memo, type ReactNode } from 'react'
import { Text as NativeText } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { findCategoryId } from '@/content/calculators/registry'
import { findSummary } from '@/content/calculators/summaries'
import { useSearch, useSearchStore } from '@/hooks/use-calculator-search'
import { useLanguage } from '@/hooks/use-language'
import { useOpenCalculator } from '@/hooks/use-open-calculator'
import { createThemedStyles } from '@/hooks/use-theme'
import { requireValue } from '@/lib/calculation/require-value'
import type { CalculatorSummary } from '@/lib/calculation/text'
import { isolateValues } from '@/lib/language/bidi'
import type { Language } from '@/lib/language/language'
import { findMatchingPhrase, splitByMatches } from '@/lib/search/highlight'
import { CategoryGlyph, CategoryTile } from './CategoryIcon'

interface HitProps {
	hitIndex: number
}

/** Appends a match in an alias, keyword or measurement, so that the user sees why the row is listed. */
function describeMatch(summary: CalculatorSummary, terms: readonly string[], language: Language): string {
	const purpose = summary.purpose[language]
	const shownPhrases = [summary.name[language], purpose]
	const match = findMatchingPhrase(
		[
			...shownPhrases,
			...summary.aliases[language],
			...summary.keywords[language],
			...summary.measurements[language],
		],
		terms,
	)
	return match && !shownPhrases.includes(match) ? `${purpose} · ${match}` : purpose
}

function HitText({ hitIndex, field }: HitProps & { field: 'name' | 'purpose' }): ReactNode {
	const styles = useStyles()
	const language = useLanguage()
	const hit = useSearch(({ hits }) => hits[hitIndex])
	if (!hit) return null

	const summary = requireValue(findSummary(hit.id))
	const content = field === 'name' ? summary.name[language] : describeMatch(summary, hit.terms, language)
	return splitByMatches(isolateValues(content, language), hit.terms).map((segment, index) =>
		segment.isMatch ? (
			<NativeText key={index} style={styles.match}>
				{segment.text}
			</NativeText>
		) : (
			segment.text
		),
	)
}

function HitGlyph({ hitIndex }: HitProps): ReactNode {
	const categoryId = useSearch(({ hits }) => findCategoryId(hits[hitIndex]?.id ?? ''))
	return categoryId && <CategoryGlyph categoryId={categoryId} />
}

/** The row stays as it is while the user types. Only its text and icon subscribe to the hit at its position. */
export const HitRow = memo(function HitRow({ hitIndex }: HitProps): ReactNode {
	const search = useSearchStore()
	const openCalculator = useOpenCalculator()
	return (
		<ListRow
			title={<HitText hitIndex={hitIndex} field="name" />}
			subtitle={<HitText hitIndex={hitIndex} field="purpose" />}
			leading={
				<CategoryTile>
					<HitGlyph hitIndex={hitIndex} />
				</CategoryTile>
			}
			onPress={() => openCalculator(requireValue(search.getState().hits[hitIndex]).id)}
		/>
	)
})

const useStyles = createThemedStyles((palette) => ({
	match: { color: palette.accent, backgroundColor: palette.accentContainer },
}))
