import { BillingError, type Billing } from '@/services/billing'
import { useDevState } from './dev-state'

const RESPONSE_DELAY_MS = 600
const PURCHASE = { productId: 'gradus.pro', transactionId: 'fake-transaction' }

/** Resolves with whether the purchase stands, or rejects, as the panel's outcome says. */
async function requestStore(): Promise<boolean> {
	await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS))
	const { billingOutcome } = useDevState.getState()
	if (billingOutcome === 'cancelled' || billingOutcome === 'unavailable')
		throw new BillingError(billingOutcome)
	return billingOutcome === 'success'
}

export const fakeBilling: Billing = {
	purchasePro: () => requestStore().then(() => PURCHASE),
	restore: async () => ((await requestStore()) ? { active: true, ...PURCHASE } : { active: false }),
}
