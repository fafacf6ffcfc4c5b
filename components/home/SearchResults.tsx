import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import SearchX from 'lucide-react-native/icons/search-x'
import { memo, useDeferredValue, type ReactNode } from 'react'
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

const HitCount = memo(function HitCount({ count }: { count: number }): ReactNode {
	const { t } = useLingui()
	const text =
		count === 0
			? t`No calculator found`
			: t`${plural(count, { one: `${count} calculator`, other: `${count} calculators` })}`
	useAnnouncement(text)
	return count > 0 && <SectionLabel>{text}</SectionLabel>
})

function HitHeading(): ReactNode {
	const { t } = useLingui()
	const count = useDeferredValue(
		useSearch((state) => (selectHasQuery(state) ? state.hits.length : undefined)),
	)
	return count === undefined ? <SectionLabel>{t`Suggestions`}</SectionLabel> : <HitCount count={count} />
}

function ShowAllButton(): ReactNode {
	const { t } = useLingui()
	const search = useSearchStore()
	const hasMoreHits = useDeferredValue(useSearch((state) => state.hits.length > selectRowCount(state)))
	return (
		hasMoreHits && (
			<Button variant="secondary" label={t`Show all`} onPress={() => search.setState({ isExpanded: true })} />
		)
	)
}

/** A keystroke paints the rows first. The heading and the button follow. */
export function SearchResults(): ReactNode {
	const { t } = useLingui()
	const search = useSearchStore()
	const { requestCalculator } = useFeedbackMail()
	const rowCount = useSearch(selectRowCount)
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
					<ShowAllButton />
					<Button variant="plain" {...requestAction} />
				</>
			)}
		</>
	)
}
