import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { useIsPro } from '@/hooks/use-app-context'
import { useQuota } from '@/hooks/use-quota'
import { DAILY_LIMIT } from '@/lib/quota/quota'

export function PlanPill(): ReactNode {
	const { t } = useLingui()
	const isPro = useIsPro()
	const { remainingCount, isEmergencyActive } = useQuota()
	if (isPro) return <Pill label="Pro" isSmall />
	if (isEmergencyActive) return <Pill tone="moderate" label={t`Emergency access`} isSmall />
	return <Pill tone="neutral" label={t`${remainingCount} of ${DAILY_LIMIT} left today`} isSmall />
}

export function QuotaNote(): ReactNode {
	const { t } = useLingui()
	const isPro = useIsPro()
	const { remainingCount, isEmergencyActive } = useQuota()
	if (isPro) return null
	return (
		<Text variant="caption" tone="neutral" isCentered>
			{isEmergencyActive
				? t`Emergency access until midnight`
				: t`${remainingCount} of ${DAILY_LIMIT} free calculations left today`}
		</Text>
	)
}
