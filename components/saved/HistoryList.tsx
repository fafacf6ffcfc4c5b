import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import History from 'lucide-react-native/icons/history'
import type { ReactNode } from 'react'
import { ListCard } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useHistoryDays } from '@/hooks/use-history-days'
import { HISTORY_LIMIT } from '@/lib/history/history'
import { HistoryRow } from './HistoryRow'

export function HistoryList(): ReactNode {
	const { t } = useLingui()
	const days = useHistoryDays()
	if (days.length === 0) {
		return (
			<EmptyState
				icon={History}
				title={t`No calculations yet`}
				message={t`Each result is saved here, so that you can reopen it.`}
				action={{ label: t`Find a calculator`, onPress: () => router.navigate('/') }}
			/>
		)
	}
	return (
		<>
			{days.map(([title, items]) => (
				<Section key={title} title={title}>
					<ListCard>
						{items.map((item) => (
							<HistoryRow key={item.record.id} item={item} />
						))}
					</ListCard>
				</Section>
			))}
			<Text
				variant="caption"
				tone="neutral"
				isCentered
			>{t`Your last ${HISTORY_LIMIT} results. Swipe an entry to delete it.`}</Text>
		</>
	)
}
