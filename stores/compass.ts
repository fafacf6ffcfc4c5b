import * as v from 'valibot'
import type { StoreApi } from 'zustand'
import type { UserProfile } from '@/lib/compass/profile'
import { RATINGS } from '@/lib/compass/ratings'
import { loadPersistedStore, type StorageOptions } from './persisted-store'

/** The ranking is not stored: it is a pure function of the answers. */
export interface CompassSession extends UserProfile {
	id: string
	/** Position in the sequence of questions, subjects and trait pickers. */
	stepIndex: number
	updatedAt: string
}

export interface CompassState {
	inProgress: CompassSession | null
	/** Kept during a retake, until the new session is finished. */
	done: CompassSession | null
}

export type CompassStore = StoreApi<CompassState>

const ratingsSchema = v.record(v.string(), v.picklist(RATINGS))
const sessionSchema = v.object({
	id: v.string(),
	stepIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
	answers: ratingsSchema,
	subjectRatings: ratingsSchema,
	noGos: v.array(v.string()),
	mustHaves: v.array(v.string()),
	updatedAt: v.string(),
})
const optionalSessionSchema = v.fallback(v.nullable(sessionSchema), null)
const compassSchema = v.object({ inProgress: optionalSessionSchema, done: optionalSessionSchema })

export function loadCompassStore(options: StorageOptions): Promise<CompassStore> {
	return loadPersistedStore<CompassState>(
		'gradus.compass',
		compassSchema,
		{ inProgress: null, done: null },
		options,
	)
}

export function startSession(store: CompassStore, id: string, now: Date): void {
	const emptyProfile = { answers: {}, subjectRatings: {}, noGos: [], mustHaves: [] }
	store.setState({ inProgress: { ...emptyProfile, id, stepIndex: 0, updatedAt: now.toISOString() } })
}

export function updateSession(store: CompassStore, changes: Partial<CompassSession>, now: Date): void {
	const { inProgress } = store.getState()
	if (inProgress) store.setState({ inProgress: { ...inProgress, ...changes, updatedAt: now.toISOString() } })
}

export function finishSession(store: CompassStore): void {
	const { inProgress } = store.getState()
	if (inProgress) store.setState({ inProgress: null, done: inProgress })
}
