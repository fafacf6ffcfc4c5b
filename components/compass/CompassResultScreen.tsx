import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { EmptyState } from '@/components/ui/EmptyState'
import { Header } from '@/components/ui/Header'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { useStores } from '@/hooks/use-app-context'
import { Ranking } from './Ranking'

function openTest(): void {
	router.replace('/compass')
}

export function CompassResultScreen(): ReactNode {
	const { t } = useLingui()
	const { compass } = useStores()
	const session = useStore(compass, ({ done }) => done)
	const [isConfirming, setIsConfirming] = useState(false)

	if (!session) {
		return (
			<Screen header={<Header title={t`Your compass`} />}>
				<EmptyState
					icon={Compass}
					title={t`No result saved`}
					message={t`Which specialty fits the way you like to work?`}
					action={{ label: t`Take the test`, onPress: openTest }}
				/>
			</Screen>
		)
	}

	const header = (
		<Header title={t`Your compass`}>
			<IconButton icon={RotateCcw} label={t`Retake`} onPress={openTest} />
			<IconButton icon={Trash} label={t`Delete result`} onPress={() => setIsConfirming(true)} />
		</Header>
	)
	return (
		<Screen header={header}>
			<Ranking user={session} />
			{isConfirming && (
				<ConfirmSheet
					title={t`Delete your result?`}
					message={t`This deletes your answers and the ranking, and cannot be undone.`}
					confirmLabel={t`Delete`}
					onConfirm={() => compass.setState({ done: null })}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Screen>
	)
}
