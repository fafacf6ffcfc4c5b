import { useLingui } from '@lingui/react/macro'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { BulletList } from '@/components/ui/BulletList'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Column, Row } from '@/components/ui/Layout'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { useIsPro } from '@/hooks/use-app-context'
import { useBilling } from '@/hooks/use-billing'
import { HISTORY_LIMIT } from '@/lib/history/history'

/** What Pro includes, its purchase status, and Buy and Restore. */
export function ProOffer({ onUnlock }: { onUnlock?: () => void }): ReactNode {
	const { t } = useLingui()
	const isPro = useIsPro()
	const { activeTask, purchasePro, restorePurchase } = useBilling(onUnlock)
	return (
		<Card>
			<Row isWrapping isJustified>
				<Text variant="subheading">Gradus Pro</Text>
				<Pill tone={isPro ? 'low' : 'accent'} label={isPro ? t`Active` : t`One-time purchase`} isSmall />
			</Row>
			<BulletList
				icon={Check}
				items={[
					t`No daily limit`,
					t`Favourites on the home screen`,
					t`Your last ${HISTORY_LIMIT} calculations`,
				]}
			/>
			<Column gap="xs">
				{!isPro && (
					<Button
						label={t`Buy Pro`}
						isBusy={activeTask === 'purchase'}
						isDisabled={activeTask === 'restore'}
						onPress={purchasePro}
					/>
				)}
				<Button
					variant={isPro ? 'secondary' : 'plain'}
					label={t`Restore purchase`}
					isBusy={activeTask === 'restore'}
					isDisabled={activeTask === 'purchase'}
					onPress={restorePurchase}
				/>
			</Column>
		</Card>
	)
}
