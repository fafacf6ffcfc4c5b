import storageV1 from './fixtures/storage-v1.json'
import { MemoryRepository } from './memory-repository'

export const STORAGE_KEYS = Object.keys(storageV1)

export const STORAGE_FAULTS = {
	'corrupt JSON': (repository, key) => repository.records.set(key, repository.records.get(key).slice(0, -9)),
	'a wrong shape': (repository, key) => repository.setState(key, 42),
	'a failed read': (repository, key) => repository.unreadableKeys.add(key),
	'a failed write': (repository, key) => repository.unwritableKeys.add(key),
	'a newer format version': (repository, key) =>
		repository.setState(key, { ...repository.getState(key), addedField: true }, 2),
}

export type StorageFault = keyof typeof STORAGE_FAULTS

/** Returns a repository with the version 1 fixture, and `fault` on `key`. */
export function createFaultyRepository(fault: StorageFault, key: string) {
	const repository = new MemoryRepository(storageV1)
	STORAGE_FAULTS[fault](repository, key)
	return repository
}
