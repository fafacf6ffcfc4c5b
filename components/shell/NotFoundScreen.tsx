import { useLingui } from '@lingui/react/macro'
import Signpost from 'lucide-react-native/icons/signpost'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/ui/EmptyState'
import { Header } from '@/components/ui/Header'
import { Screen } from '@/components/ui/Screen'
import { goHome } from '@/services/navigation'

export function NotFoundScreen(): ReactNode {
	const { t } = useLingui()
	return (
		<Screen header={<Header title="Gradus" />}>
			<EmptyState
				icon={Signpost}
				title={t`Page not found`}
				message={t`This link leads to nothing in this version of Gradus.`}
				action={{ label: t`Find a calculator`, onPress: goHome }}
			/>
		</Screen>
	)
}
