import { useLingui } from '@lingui/react/macro'
import type { ErrorBoundaryProps } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { goHome } from '@/services/navigation'

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
	const { t } = useLingui()
	return (
		<Screen>
			<EmptyState
				icon={TriangleAlert}
				title={t`Something went wrong`}
				message={t`This screen could not be shown. Your saved data is safe.`}
				action={{ label: t`Back to the start`, onPress: goHome }}
			/>
			<Button variant="plain" label={t`Try again`} onPress={retry} />
		</Screen>
	)
}
