import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import Star from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FavoriteButton } from '@/components/calculator/FavoriteButton'
import { CalculatorRow } from '@/components/home/CalculatorRow'
import { ListCard } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { listSummaries } from '@/content/calculators/summaries'
import { useFavorites } from '@/hooks/use-favorites'
import { spacing } from '@/styles/tokens'

export function FavoritesList(): ReactNode {
	const { t } = useLingui()
	const summaries = listSummaries(useFavorites().favoriteIds)
	if (summaries.length === 0) {
		return (
			<EmptyState
				icon={Star}
				title={t`No favourites yet`}
				message={t`Tap the star on a calculator to keep it here and on the home screen.`}
				action={{ label: t`Find a calculator`, onPress: () => router.navigate('/') }}
			/>
		)
	}
	return (
		<ListCard>
			{summaries.map((summary) => (
				<View key={summary.id} style={styles.row}>
					<CalculatorRow summary={summary} trailing={null} />
					<FavoriteButton calculatorId={summary.id} />
				</View>
			))}
		</ListCard>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.s },
})
