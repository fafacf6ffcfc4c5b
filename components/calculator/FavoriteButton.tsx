import { useLingui } from '@lingui/react/macro'
import Star from 'lucide-react-native/icons/star'
import { useState, type ReactNode } from 'react'
import { ProOffer } from '@/components/pro/ProOffer'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Sheet } from '@/components/ui/Sheet'
import { useIsPro } from '@/hooks/use-app-context'
import { useFavorites } from '@/hooks/use-favorites'

export function FavoriteButton({ calculatorId }: { calculatorId: string }): ReactNode {
	const { t } = useLingui()
	const isPro = useIsPro()
	const { favoriteIds, toggleFavorite } = useFavorites()
	const [isOfferOpen, setIsOfferOpen] = useState(false)
	const isFavorite = favoriteIds.includes(calculatorId)
	const isStarred = isPro && isFavorite

	function addAfterUnlock(): void {
		setIsOfferOpen(false)
		if (!isFavorite) toggleFavorite(calculatorId)
	}

	return (
		<>
			<IconButton
				icon={Star}
				isFilled={isStarred}
				label={isStarred ? t`Remove from favourites` : t`Add to favourites`}
				onPress={() => (isPro ? toggleFavorite(calculatorId) : setIsOfferOpen(true))}
			/>
			{isOfferOpen && (
				<Sheet title={t`Favourites are part of Pro`} onClose={() => setIsOfferOpen(false)}>
					<ProOffer onUnlock={addAfterUnlock} />
					<Button variant="plain" label={t`Close`} onPress={() => setIsOfferOpen(false)} />
				</Sheet>
			)}
		</>
	)
}
