import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { IconTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { ProgressBar } from '@/components/ui/Progress'
import { Text } from '@/components/ui/Text'
import { COMPASS_STEPS } from '@/content/compass/steps'
import { useStores } from '@/hooks/use-app-context'

export function CompassCard(): ReactNode {
	const { t } = useLingui()
	const { inProgress, done } = useStore(useStores().compass)
	return (
		<Card>
			<Row>
				<IconTile size={52}>
					<Icon icon={Compass} size={28} />
				</IconTile>
				<Column isFlexible>
					<Text role="heading" variant="subheading">{t`Specialty compass`}</Text>
					<Text variant="secondary" tone="neutral">{t`Which specialty fits the way you like to work?`}</Text>
				</Column>
			</Row>
			{inProgress && <ProgressBar current={inProgress.stepIndex} total={COMPASS_STEPS.length} />}
			{(inProgress || !done) && (
				<Button
					label={inProgress ? t`Resume the test` : t`Take the test`}
					onPress={() => router.navigate('/compass')}
				/>
			)}
			{done && (
				<Button
					variant={inProgress ? 'secondary' : 'primary'}
					label={t`See your result`}
					onPress={() => router.navigate('/compass/result')}
				/>
			)}
		</Card>
	)
}
