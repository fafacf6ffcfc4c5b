import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import SearchX from 'lucide-react-native/icons/search-x'
import { memo, useDeferredValue, useState, type ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { ListCard } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Section } from '@/components/ui/Section'
import { findCalculator } from '@/content/calculators/registry'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useCalculatorSearch } from '@/hooks/use-calculator-search'
import { useFeedbackMail } from '@/hooks/use-feedback-mail'
import { requireValue } from '@/lib/calculation/require-value'
import { CalculatorRow } from './CalculatorRow'
import { MatchedTermsContext } from './HighlightedText'

/** The rows that fit above the keyboard. The rest follows when typing leaves time for it. */
const URGENT_ROW_COUNT = 4
const INITIAL_ROW_COUNT = 8
/** Gives the list rows to mount while it is hidden. */
const WARM_UP_QUERY = 'c'

interface SearchActionsProps {
	query: string
	/** Undefined while every row is shown. */
	onExpand?: (query: string) => void
}

const SearchActions = memo(function SearchActions({ query, onExpand }: SearchActionsProps): ReactNode {
	const { t } = useLingui()
	const { requestCalculator } = useFeedbackMail()
	return (
		<>
			{onExpand && <Button variant="secondary" label={t`Show all`} onPress={() => onExpand(query)} />}
			<Button variant="plain" label={t`Request a calculator`} onPress={() => requestCalculator(query)} />
		</>
	)
})

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
	const { t } = useLingui()
	const { requestCalculator } = useFeedbackMail()
	const [expandedQuery, setExpandedQuery] = useState<string>()
	const isHidden = query.trim() === ''
	const hits = useCalculatorSearch(isHidden ? WARM_UP_QUERY : query)
	const deferredHits = useDeferredValue(hits)
	const deferredQuery = useDeferredValue(query)
	const rowLimit = deferredQuery === expandedQuery ? Infinity : INITIAL_ROW_COUNT
	const rows = [
		...hits.slice(0, URGENT_ROW_COUNT),
		...deferredHits.slice(URGENT_ROW_COUNT, Math.min(hits.length, rowLimit)),
	]

	const count = hits.length
	const title =
		count === 0
			? t`No calculator found`
			: t`${plural(count, { one: `${count} calculator`, other: `${count} calculators` })}`
	useAnnouncement(isHidden ? undefined : title)

	if (count === 0) {
		return (
			<EmptyState
				icon={SearchX}
				title={title}
				message={t`Try a condition, a symptom or an abbreviation.`}
				action={{ label: t`Request a calculator`, onPress: () => requestCalculator(query) }}
			/>
		)
	}
	return (
		<Section title={title}>
			<ListCard>
				{rows.map(({ id, terms }, index) => (
					// Keyed by position: updating a row is faster than mounting one.
					<MatchedTermsContext key={index} value={terms}>
						<CalculatorRow calculator={requireValue(findCalculator(id))} />
					</MatchedTermsContext>
				))}
			</ListCard>
			<SearchActions
				query={deferredQuery}
				onExpand={deferredHits.length > rowLimit ? setExpandedQuery : undefined}
			/>
		</Section>
	)
})
