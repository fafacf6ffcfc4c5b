import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, type ReactNode } from 'react'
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

/** The rows that fit above the keyboard. The others follow when typing leaves time for them. */
const URGENT_ROW_COUNT = 5
const MAX_ROW_COUNT = 25

export function SearchResults({ query }: { query: string }): ReactNode {
	const { t } = useLingui()
	const { requestCalculator } = useFeedbackMail()
	const hits = useCalculatorSearch(query).slice(0, MAX_ROW_COUNT)
	const rowCount = useDeferredValue(query, '') === query ? MAX_ROW_COUNT : URGENT_ROW_COUNT
	const requestAction = { label: t`Request a calculator`, onPress: () => requestCalculator(query) }

	const count = hits.length
	const title =
		count === 0
			? t`No calculator found`
			: t`${plural(count, { one: `${count} calculator`, other: `${count} calculators` })}`
	useAnnouncement(title)

	if (count === 0) {
		return (
			<EmptyState
				icon={SearchX}
				title={title}
				message={t`Try a condition, a symptom or an abbreviation.`}
				action={requestAction}
			/>
		)
	}
	return (
		<Section title={title}>
			<ListCard>
				{hits.slice(0, rowCount).map(({ id, terms }, index) => (
					// Keyed by position: updating a row is faster than mounting one.
					<CalculatorRow key={index} calculator={requireValue(findCalculator(id))} matchedTerms={terms} />
				))}
			</ListCard>
			<Button variant="plain" {...requestAction} />
		</Section>
	)
}
