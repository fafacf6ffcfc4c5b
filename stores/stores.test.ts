import storageV1 from '@/test/fixtures/storage-v1.json'
import { MemoryRepository } from '@/test/memory-repository'
import { createFaultyRepository, STORAGE_FAULTS, STORAGE_KEYS } from '@/test/storage-faults'
import { loadStores } from './stores'

/** The store of each key, with a valid change to its state. */
const STORE_CASES = [
	{ key: 'gradus.settings', name: 'settings', change: { theme: 'light' } },
	{ key: 'gradus.entitlement', name: 'entitlement', change: { verifiedAt: '2027-04-01T00:00:00.000Z' } },
	{
		key: 'gradus.daily-usage',
		name: 'usage',
		change: { days: [{ date: '2027-04-01', completedCount: 1, emergencyActive: false }] },
	},
	{ key: 'gradus.emergency-ledger', name: 'emergencyLedger', change: { usesTotal: 2 } },
	{
		key: 'gradus.history',
		name: 'history',
		change: { records: storageV1['gradus.history'].state.records.slice(1) },
	},
	{
		key: 'gradus.favorites',
		name: 'favorites',
		change: { favorites: [{ calculatorId: 'bmi', addedAt: '2027-04-01T00:00:00.000Z' }] },
	},
	{ key: 'gradus.compass', name: 'compass', change: { done: storageV1['gradus.compass'].state.inProgress } },
	{
		key: 'gradus.quiz-attempts',
		name: 'quizAttempts',
		change: { attempts: storageV1['gradus.quiz-attempts'].state.attempts.slice(1) },
	},
]

function flushPromises() {
	return new Promise((resolve) => setImmediate(resolve))
}

function getStates(stores) {
	return Object.fromEntries(STORE_CASES.map(({ key, name }) => [key, stores[name].getState()]))
}

const FIXTURE_STATES = Object.fromEntries(STORAGE_KEYS.map((key) => [key, storageV1[key].state]))

/** Loads the fixture with `changes` merged into the state of `key`, and returns the loaded state. */
async function loadChangedState(key, changes) {
	const repository = new MemoryRepository(storageV1)
	repository.setState(key, { ...FIXTURE_STATES[key], ...changes })
	return getStates(await loadStores(repository, 'en'))[key]
}

describe('storage format version 1', () => {
	// Installed apps hold this format. When it changes, add a migration and a new fixture, and keep this one.
	test('opens whole', async () => {
		const stores = await loadStores(new MemoryRepository(storageV1), 'en')
		expect(getStates(stores)).toEqual(FIXTURE_STATES)
	})

	test('has every key that the app reads', async () => {
		const repository = new MemoryRepository()
		const readRecord = jest.spyOn(repository, 'readRecord')
		await loadStores(repository, 'en')
		expect(new Set(readRecord.mock.calls.flat())).toEqual(new Set(STORAGE_KEYS))
	})
})

test('loading a fresh install writes nothing', async () => {
	const repository = new MemoryRepository()
	await loadStores(repository, 'en')
	expect(repository.writtenKeys).toEqual([])
})

describe.each(STORE_CASES)('$key', ({ key, name, change }) => {
	async function loadAndChange(repository) {
		const stores = await loadStores(repository, 'en')
		stores[name].setState(change)
		await flushPromises()
		return stores
	}

	test('a change is written to this key only, with its format version', async () => {
		const repository = new MemoryRepository(storageV1)
		await loadAndChange(repository)
		expect(repository.writtenKeys).toEqual([key])
		expect(JSON.parse(repository.records.get(key))).toMatchObject({ version: 1, state: change })
	})

	test.each(Object.keys(STORAGE_FAULTS))('%s costs no other record', async (fault) => {
		const stores = await loadStores(createFaultyRepository(fault, key), 'en')
		expect(getStates(stores)).toEqual({ ...FIXTURE_STATES, [key]: expect.any(Object) })
	})

	test.each(Object.keys(STORAGE_FAULTS))('%s causes no write during loading', async (fault) => {
		const repository = createFaultyRepository(fault, key)
		const { saveFailures } = await loadStores(repository, 'en')
		await flushPromises()
		expect(repository.writtenKeys).toEqual([])
		expect(saveFailures.getState().count).toBe(0)
	})

	test.each(['corrupt JSON', 'a wrong shape', 'a failed read'])('%s gives the defaults', async (fault) => {
		const freshStores = await loadStores(new MemoryRepository(), 'en')
		const stores = await loadStores(createFaultyRepository(fault, key), 'en')
		expect(stores[name].getState()).toEqual(freshStores[name].getState())
	})

	test.each(['corrupt JSON', 'a wrong shape'])('%s is replaced by the next change', async (fault) => {
		const repository = createFaultyRepository(fault, key)
		await loadAndChange(repository)
		const stores = await loadStores(repository, 'en')
		expect(stores[name].getState()).toMatchObject(change)
	})

	describe.each(['a failed read', 'a failed write', 'a newer format version'])('after %s', (fault) => {
		test('a change leaves the stored value as it is', async () => {
			const repository = createFaultyRepository(fault, key)
			const storedJson = repository.records.get(key)
			await loadAndChange(repository)
			expect(repository.records.get(key)).toBe(storedJson)
		})

		test('a change applies in memory and is reported as not saved', async () => {
			const stores = await loadAndChange(createFaultyRepository(fault, key))
			expect(stores[name].getState()).toMatchObject(change)
			expect(stores.saveFailures.getState().count).toBe(1)
		})
	})

	test('a newer format version still gives the known fields', async () => {
		const stores = await loadStores(createFaultyRepository('a newer format version', key), 'en')
		expect(stores[name].getState()).toEqual(FIXTURE_STATES[key])
	})

	test('a change whose write failed is saved with the next write', async () => {
		const repository = createFaultyRepository('a failed write', key)
		const stores = await loadAndChange(repository)
		repository.unwritableKeys.clear()
		stores[name].setState({})
		expect(repository.getState(key)).toMatchObject(change)
	})

	test('a slow read delays the stores, and loses nothing', async () => {
		const repository = new MemoryRepository(storageV1)
		const finishRead = repository.delayRead(key)
		const loading = loadStores(repository, 'en')
		expect(await Promise.race([loading, flushPromises()])).toBeUndefined()
		finishRead()
		expect(getStates(await loading)).toEqual(FIXTURE_STATES)
		expect(repository.writtenKeys).toEqual([])
	})
})

describe('a corrupt part of a record costs only itself', () => {
	test.each([
		['gradus.history', 'records'],
		['gradus.favorites', 'favorites'],
		['gradus.daily-usage', 'days'],
		['gradus.quiz-attempts', 'attempts'],
	])('a row of %s', async (key, listName) => {
		const [firstRow, secondRow] = FIXTURE_STATES[key][listName]
		const state = await loadChangedState(key, { [listName]: [firstRow, null, { id: 7 }, secondRow] })
		expect(state[listName]).toEqual([firstRow, secondRow])
	})

	test.each([
		['gradus.settings', 'theme', 'system'],
		['gradus.entitlement', 'verifiedAt', undefined],
		['gradus.emergency-ledger', 'lastUsedDate', undefined],
		['gradus.compass', 'inProgress', null],
	])('in %s, the field %s', async (key, fieldName, expectedValue) => {
		const state = await loadChangedState(key, { [fieldName]: 42 })
		expect(state).toEqual({ ...FIXTURE_STATES[key], [fieldName]: expectedValue })
	})
})
