import { useLingui } from '@lingui/react/macro'
import { useEffect } from 'react'
import { showToast } from '@/services/toast'
import { useStores } from './use-app-context'

export function useSaveFailureToast(): void {
	const { t } = useLingui()
	const { saveFailures } = useStores()
	useEffect(
		() =>
			saveFailures.subscribe(() =>
				showToast(t`Could not save to this phone. The change lasts until you close Gradus.`),
			),
		[saveFailures, t],
	)
}
