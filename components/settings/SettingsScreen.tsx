import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import CirclePlus from 'lucide-react-native/icons/circle-plus'
import Info from 'lucide-react-native/icons/info'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactNode } from 'react'
import { ProOffer } from '@/components/pro/ProOffer'
import { QuotaNote } from '@/components/pro/QuotaStatus'
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint'
import { ListCard } from '@/components/ui/Card'
import { TabHeader } from '@/components/ui/Header'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { useFeedbackMail } from '@/hooks/use-feedback-mail'
import { Preferences } from './Preferences'

export function SettingsScreen(): ReactNode {
	const { t } = useLingui()
	const { sendFeedback, requestCalculator } = useFeedbackMail()
	return (
		<Screen header={<TabHeader title={t`Settings`} />}>
			<Preferences />
			<Section title={t`Purchase`}>
				<ProOffer />
				<QuotaNote />
			</Section>
			<AfterFirstPaint>
				<Section title={t`Help`}>
					<ListCard>
						<ListRow leading={<Icon icon={Mail} />} title={t`Send feedback`} onPress={sendFeedback} />
						<ListRow
							leading={<Icon icon={CirclePlus} />}
							title={t`Request a calculator`}
							onPress={() => requestCalculator()}
						/>
						<ListRow
							leading={<Icon icon={Info} />}
							title={t`About and disclaimer`}
							onPress={() => router.navigate('/about')}
						/>
					</ListCard>
				</Section>
			</AfterFirstPaint>
		</Screen>
	)
}
