/** The local date at which the fake clock starts. */
export const TODAY = '2027-03-10'

export function createQuotaStates({ completedCount, usesTotal = 0, date = TODAY }) {
	return {
		'gradus.daily-usage': { days: [{ date, completedCount, emergencyActive: false }] },
		'gradus.emergency-ledger': { usesTotal },
	}
}

export const LIMIT_REACHED = createQuotaStates({ completedCount: 5 })

/** By default, a NYHA class II result of 09:30 today. */
export function createRecord(changes = {}) {
	return {
		id: 'record-1',
		calculatorId: 'nyha',
		entries: { limitation: 'ii' },
		resultValue: 'ii',
		resultLabelKey: 'ii',
		mode: 'physician',
		createdAt: `${TODAY}T08:30:00.000Z`,
		...changes,
	}
}

export function createSavedStates({ records = [], favoriteIds = [] }) {
	const addedAt = `${TODAY}T08:00:00.000Z`
	return {
		'gradus.history': { records },
		'gradus.favorites': { favorites: favoriteIds.map((calculatorId) => ({ calculatorId, addedAt })) },
	}
}
