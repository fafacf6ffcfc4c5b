import { useLingui } from '@lingui/react/macro'
import Siren from 'lucide-react-native/icons/siren'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useQuota } from '@/hooks/use-quota'
import { DAILY_LIMIT, EMERGENCY_LIMIT } from '@/lib/quota/quota'
import { ProOffer } from './ProOffer'

interface LimitSheetProps {
	onEmergency: () => void
	/** Finishes the pending calculation once the limit no longer applies. */
	onContinue: () => void
	onClose: () => void
}

export function LimitSheet({ onEmergency, onContinue, onClose }: LimitSheetProps): ReactNode {
	const { t } = useLingui()
	const { remainingCount, remainingEmergencyCount } = useQuota()

	if (remainingCount > 0) {
		return (
			<Sheet title={t`A new day has begun`} onClose={onClose}>
				<Text tone="neutral">{t`${remainingCount} of ${DAILY_LIMIT} free calculations left today`}</Text>
				<Button label={t`Continue`} onPress={onContinue} />
			</Sheet>
		)
	}
	return (
		<Sheet
			title={t`You have used ${DAILY_LIMIT} of ${DAILY_LIMIT} free calculations today`}
			onClose={onClose}
		>
			<Text
				variant="secondary"
				tone="neutral"
			>{t`The count starts again at midnight. Your entries are kept.`}</Text>
			{remainingEmergencyCount > 0 && (
				<Touchable onPress={onEmergency}>
					<Notice
						icon={Siren}
						title={t`Emergency — continue now`}
						message={t`Free for the rest of today · ${remainingEmergencyCount} of ${EMERGENCY_LIMIT} left`}
					/>
				</Touchable>
			)}
			<ProOffer onUnlock={onContinue} />
			<Button variant="plain" label={t`Close`} onPress={onClose} />
		</Sheet>
	)
}
