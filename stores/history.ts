import * as v from 'valibot'
import type { StoreApi } from 'zustand'
import { MODES } from '@/lib/calculation/text'
import { HISTORY_LIMIT, type CalculationRecord } from '@/lib/history/history'
import { createListSchema, loadPersistedStore, type StorageOptions } from './persisted-store'

const numberEntrySchema = v.object({ text: v.string(), unit: v.string(), displayUnit: v.string() })
const recordSchema = v.object({
	id: v.string(),
	calculatorId: v.string(),
	entries: v.record(v.string(), v.union([v.boolean(), v.string(), v.null(), numberEntrySchema])),
	resultValue: v.union([v.number(), v.string()]),
	resultLabelKey: v.string(),
	mode: v.picklist(MODES),
	createdAt: v.pipe(v.string(), v.isoTimestamp()),
})
const historySchema = v.object({ records: createListSchema<CalculationRecord>(recordSchema) })

/** Newest first. */
export type HistoryStore = StoreApi<{ records: CalculationRecord[] }>

export function loadHistoryStore(options: StorageOptions): Promise<HistoryStore> {
	return loadPersistedStore('gradus.history', historySchema, { records: [] }, options)
}

export function insertRecord(store: HistoryStore, record: CalculationRecord, index = 0): void {
	const otherRecords = store.getState().records.filter(({ id }) => id !== record.id)
	store.setState({ records: otherRecords.toSpliced(index, 0, record).slice(0, HISTORY_LIMIT) })
}

/** Returns the function that undoes the deletion. */
export function deleteRecord(store: HistoryStore, record: CalculationRecord): () => void {
	store.setState(({ records }) => ({ records: records.filter(({ id }) => id !== record.id) }))
	return () => {
		const newerRecords = store.getState().records.filter(({ createdAt }) => createdAt > record.createdAt)
		insertRecord(store, record, newerRecords.length)
	}
}
