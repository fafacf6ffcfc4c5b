import { useLingui } from '@lingui/react/macro'
import Lock from 'lucide-react-native/icons/lock'
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { ProOffer } from '@/components/pro/ProOffer'
import { Button } from '@/components/ui/Button'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { EmptyState } from '@/components/ui/EmptyState'
import { TabHeader } from '@/components/ui/Header'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useIsPro, useStores } from '@/hooks/use-app-context'
import { useFavorites } from '@/hooks/use-favorites'
import { FavoritesList } from './FavoritesList'
import { HistoryList } from './HistoryList'

export function SavedScreen(): ReactNode {
	const { t } = useLingui()
	const isPro = useIsPro()
	const { history } = useStores()
	const hasRecords = useStore(history, ({ records }) => records.length > 0)
	const hasFavorites = useFavorites().favoriteIds.length > 0
	const [listName, setListName] = useState<'history' | 'favorites'>('history')
	const [isConfirming, setIsConfirming] = useState(false)

	const list = {
		history: {
			content: <HistoryList />,
			hasData: hasRecords,
			lockedTitle: t`History is part of Pro`,
			benefit: t`Reopen a recent result with its inputs and units.`,
		},
		favorites: {
			content: <FavoritesList />,
			hasData: hasFavorites,
			lockedTitle: t`Favourites are part of Pro`,
			benefit: t`Keep the scores that you use most one tap away.`,
		},
	}[listName]

	const header = (
		<>
			<TabHeader title={t`Saved`}>
				{listName === 'history' && hasRecords && (
					<Button variant="plain" label={t`Clear all`} onPress={() => setIsConfirming(true)} />
				)}
			</TabHeader>
			<SegmentedControl
				label={t`Saved`}
				segments={[
					{ value: 'history', label: t`History` },
					{ value: 'favorites', label: t`Favourites` },
				]}
				columnCount={2}
				selectedValue={listName}
				onSelect={setListName}
			/>
		</>
	)

	return (
		<Screen header={header} contentKey={listName}>
			{isPro ? (
				list.content
			) : (
				<>
					<EmptyState
						icon={Lock}
						title={list.lockedTitle}
						message={list.hasData ? t`Your saved data is kept, and returns with Pro.` : list.benefit}
					/>
					<ProOffer />
				</>
			)}
			{isConfirming && (
				<ConfirmSheet
					title={t`Clear the history?`}
					message={t`This deletes every saved calculation and cannot be undone.`}
					confirmLabel={t`Clear history`}
					onConfirm={() => history.setState({ records: [] })}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Screen>
	)
}
