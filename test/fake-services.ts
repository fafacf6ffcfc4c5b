import { TZDate } from '@date-fns/tz'
import { BillingError } from '@/services/billing'
import { deviceSystem } from '@/services/system'
import { MemoryRepository } from './memory-repository'

export const PURCHASE = { productId: 'gradus.pro', transactionId: 'transaction-1' }

export type BillingOutcome = 'success' | 'cancelled' | 'unavailable' | 'refunded'

/** Each request stays pending until the test calls `settleRequest`. */
function createFakeBilling() {
	let resolveOutcome: (outcome: BillingOutcome) => void

	async function requestOutcome() {
		const outcome = await new Promise<BillingOutcome>((resolve) => (resolveOutcome = resolve))
		if (outcome === 'cancelled' || outcome === 'unavailable') throw new BillingError(outcome)
		return outcome
	}

	return {
		purchasePro: jest.fn(() => requestOutcome().then(() => PURCHASE)),
		restore: jest.fn(async () =>
			(await requestOutcome()) === 'success' ? { active: true, ...PURCHASE } : { active: false },
		),
		settleRequest: (outcome: BillingOutcome) => resolveOutcome(outcome),
	}
}

/** A stopped clock in a time zone that is independent of the test machine's. */
function createFakeClock(timestamp: string) {
	let now = new TZDate(timestamp, 'Europe/Berlin')
	const listeners = new Set<() => void>()
	return {
		getNow: () => now,
		subscribe(listener: () => void) {
			listeners.add(listener)
			return () => listeners.delete(listener)
		},
		setNow(newTimestamp: string, timeZone = now.timeZone) {
			now = new TZDate(newTimestamp, timeZone)
		},
		notifyListeners: () => listeners.forEach((listener) => listener()),
	}
}

export function createFakeServices({
	repository = new MemoryRepository(),
	now = '2027-03-10T10:00:00+01:00',
	languageCodes = ['en'],
} = {}) {
	let idCount = 0
	return {
		repository,
		billing: createFakeBilling(),
		clock: createFakeClock(now),
		mail: { openComposer: jest.fn().mockResolvedValue(undefined) },
		sharing: {
			shareText: jest.fn().mockResolvedValue(undefined),
			shareImage: jest.fn().mockResolvedValue(undefined),
			sharePdf: jest.fn().mockResolvedValue(undefined),
			removeTemporaryFiles: jest.fn().mockResolvedValue(undefined),
		},
		system: {
			createId: () => `id-${++idCount}`,
			getLanguageCodes: () => languageCodes,
			setLayoutDirection: jest.fn(),
			// The real one, so that it competes with the router's listener. See `installFakeBackButton`.
			interceptBackButton: deviceSystem.interceptBackButton,
		},
	}
}
