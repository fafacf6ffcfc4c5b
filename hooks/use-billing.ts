import { useLingui } from '@lingui/react/macro'
import { BillingError } from '@/services/billing'
import { showToast } from '@/services/toast'
import { useServices, useStores } from './use-app-context'
import { useExclusiveTask } from './use-exclusive-task'

type BillingTask = 'purchase' | 'restore'

export interface BillingActions {
	activeTask: BillingTask | undefined
	purchasePro: () => void
	restorePurchase: () => void
}

/** `onUnlock` is called after a purchase or a restore that grants Pro. */
export function useBilling(onUnlock?: () => void): BillingActions {
	const { t } = useLingui()
	const { billing, clock } = useServices()
	const { entitlement } = useStores()
	const { activeTask, runTask } = useExclusiveTask<BillingTask>()

	async function updateEntitlement(task: BillingTask): Promise<void> {
		const wasPro = entitlement.getState().proActive
		try {
			const { active, ...purchase } =
				task === 'purchase' ? { active: true, ...(await billing.purchasePro()) } : await billing.restore()
			entitlement.setState({ ...purchase, proActive: active, verifiedAt: clock.getNow().toISOString() })
		} catch (error) {
			const isCancelled = error instanceof BillingError && error.code === 'cancelled'
			if (!isCancelled) showToast(t`Store unavailable, try again later`)
			return
		}

		if (entitlement.getState().proActive) {
			onUnlock?.()
			// `onUnlock` can close a sheet, which would take a toast shown in this frame with it.
			requestAnimationFrame(() => showToast(t`Gradus Pro is active`))
		} else {
			showToast(
				wasPro ? t`The store reports no active purchase. Your saved data is kept.` : t`No purchase found`,
			)
		}
	}

	return {
		activeTask,
		purchasePro: () => runTask('purchase', () => updateEntitlement('purchase')),
		restorePurchase: () => runTask('restore', () => updateEntitlement('restore')),
	}
}
