import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { ListCard } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { SectionLabel } from '@/components/ui/Section'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useSearch, useSearchStore } from '@/hooks/use-calculator-search'
import { useFeedbackMail } from '@/hooks/use-feedback-mail'
import { selectHasQuery, type SearchState } from '@/stores/search'
import { HitRow } from './HitRow'

/** About one screen. */
const INITIAL_ROW_COUNT = 6

function selectRowCount({ hits, isExpanded }: SearchState): number {
	return isExpanded ? hits.length : Math.min(hits.length, INITIAL_ROW_COUNT)
}

function HitHeading(): ReactNode {
	const { t } = useLingui()
	const count = useSearch(({ hits }) => hits.length)
	const hasQuery = useSearch(selectHasQuery)
	const text =
		count === 0
			? t`No calculator found`
			: t`${plural(count, { one: `${count} calculator`, other: `${count} calculators` })}`
	useAnnouncement(hasQuery ? text : undefined)
	return count > 0 && <SectionLabel>{hasQuery ? text : t`Suggestions`}</SectionLabel>
}

export function SearchResults(): ReactNode {
	const { t } = useLingui()
	const search = useSearchStore()
	const { requestCalculator } = useFeedbackMail()
	const rowCount = useSearch(selectRowCount)
	const hasMoreHits = useSearch((state) => state.hits.length > selectRowCount(state))
	const requestAction = {
		label: t`Request a calculator`,
		onPress: () => requestCalculator(search.getState().query),
	}

	return (
		<>
			<HitHeading />
			{rowCount === 0 ? (
				<EmptyState
					icon={SearchX}
					title={t`No calculator found`}
					message={t`Try a condition, a symptom or an abbreviation.`}
					action={requestAction}
				/>
			) : (
				<>
					<ListCard>
						{Array.from({ length: rowCount }, (_, hitIndex) => (
							<HitRow key={hitIndex} hitIndex={hitIndex} />
						))}
					</ListCard>
					{hasMoreHits && (
						<Button
							variant="secondary"
							label={t`Show all`}
							onPress={() => search.setState({ isExpanded: true })}
						/>
					)}
					<Button variant="plain" {...requestAction} />
				</>
			)}
		</>
	)
}
