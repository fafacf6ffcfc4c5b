import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand'
import { persist, type PersistStorage } from 'zustand/middleware'
import type { Repository } from '@/services/repository'

export const STORAGE_VERSION = 1

export interface StorageOptions {
	repository: Repository
	/** Called when a change stays in memory only. */
	onSaveFailure: () => void
}

type RecordSchema<State> = v.GenericSchema<unknown, State>

const envelopeSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.object({ version: v.number(), state: v.optional(v.unknown()) }),
)

/** A list that drops its invalid rows and keeps the others. */
export function createListSchema<Row>(rowSchema: RecordSchema<Row>): RecordSchema<Row[]> {
	const parseValidRows = (rows: unknown[]): Row[] =>
		rows
			.map((row) => v.safeParse(rowSchema, row))
			.flatMap((parsed) => (parsed.success ? [parsed.output] : []))
	return v.pipe(v.array(v.unknown()), v.transform(parseValidRows))
}

function createStorage<State>(
	schema: RecordSchema<State>,
	{ repository, onSaveFailure }: StorageOptions,
): PersistStorage<State> {
	// Stays false after a failed read and for a newer format, so that defaults never replace a stored value.
	let isWritable = false

	return {
		async getItem(key) {
			const envelope = v.safeParse(envelopeSchema, await repository.readRecord(key))
			isWritable = !envelope.success || envelope.output.version <= STORAGE_VERSION
			if (!envelope.success) return null

			const state = v.safeParse(schema, envelope.output.state)
			return state.success ? { state: state.output, version: STORAGE_VERSION } : null
		},
		setItem(key, envelope) {
			if (isWritable) repository.writeRecord(key, JSON.stringify(envelope)).catch(onSaveFailure)
			else onSaveFailure()
		},
		removeItem(key) {
			throw new Error(`Record "${key}" cannot be removed; write its empty state instead`)
		},
	}
}

/** Resolves once the read has ended, with `defaults` if it failed or found nothing valid. */
export async function loadPersistedStore<State>(
	key: string,
	schema: RecordSchema<State>,
	defaults: NoInfer<State>,
	options: StorageOptions,
): Promise<StoreApi<State>> {
	const storage = createStorage(schema, options)
	const store = createStore<State>()(
		persist(() => defaults, { name: key, version: STORAGE_VERSION, storage, skipHydration: true }),
	)
	await store.persist.rehydrate()
	return store
}
