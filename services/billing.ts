export interface Purchase {
	productId: string
	transactionId: string
}

export class BillingError extends Error {
	constructor(readonly code: 'unavailable' | 'cancelled') {
		super(code)
	}
}

/** Both methods reject with a `BillingError`. */
export interface Billing {
	purchasePro: () => Promise<Purchase>
	restore: () => Promise<{ active: boolean } & Partial<Purchase>>
}

/** No app store is connected, so every request is unavailable. See docs/release.md. */
export const deviceBilling: Billing = {
	purchasePro: () => Promise.reject(new BillingError('unavailable')),
	restore: () => Promise.reject(new BillingError('unavailable')),
}
