import { useLingui } from '@lingui/react/macro'
import Check from 'lucide-react-native/icons/check'
import Compass from 'lucide-react-native/icons/compass'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { BulletList } from '@/components/ui/BulletList'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Header } from '@/components/ui/Header'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { QUESTIONS, SUBJECTS } from '@/content/compass'
import { useServices, useStores } from '@/hooks/use-app-context'
import { startSession } from '@/stores/compass'

export function OrientationNotice(): ReactNode {
	const { t } = useLingui()
	return (
		<Notice
			icon={Info}
			tone="neutral"
			message={t`The compass is an orientation aid. Its specialty profiles are model-written estimates, not survey data.`}
		/>
	)
}

export function CompassIntroduction(): ReactNode {
	const { t } = useLingui()
	const { compass } = useStores()
	const { clock, system } = useServices()
	const questionCount = QUESTIONS.length
	const subjectCount = SUBJECTS.length
	return (
		<Screen
			header={<Header title={t`Specialty compass`} />}
			footer={
				<Button label={t`Start`} onPress={() => startSession(compass, system.createId(), clock.getNow())} />
			}
		>
			<EmptyState
				icon={Compass}
				title={t`Find your direction`}
				message={t`Answer as you are, not as you think a doctor should be. Every answer is saved, so you can stop at any time.`}
			/>
			<Card>
				<BulletList
					icon={Check}
					items={[
						t`${questionCount} statements about the working day`,
						t`${subjectCount} subjects to rate`,
						t`Your no-gos and must-haves`,
					]}
				/>
			</Card>
			<OrientationNotice />
		</Screen>
	)
}
