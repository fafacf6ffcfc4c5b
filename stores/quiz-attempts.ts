import * as v from 'valibot'
import type { StoreApi } from 'zustand'
import { createListSchema, loadPersistedStore, type StorageOptions } from './persisted-store'

const attemptSchema = v.object({
	quizId: v.string(),
	correct: v.number(),
	total: v.number(),
	finishedAt: v.string(),
})
const attemptsSchema = v.object({ attempts: createListSchema(attemptSchema) })

export type QuizAttempt = v.InferOutput<typeof attemptSchema>

export type QuizAttemptsStore = StoreApi<{ attempts: QuizAttempt[] }>

export function loadQuizAttemptsStore(options: StorageOptions): Promise<QuizAttemptsStore> {
	return loadPersistedStore('gradus.quiz-attempts', attemptsSchema, { attempts: [] }, options)
}

export function saveAttempt(store: QuizAttemptsStore, attempt: QuizAttempt): void {
	store.setState(({ attempts }) => ({ attempts: [...attempts, attempt] }))
}

export function findBestAttempt(attempts: readonly QuizAttempt[], quizId: string): QuizAttempt | undefined {
	return attempts
		.filter((attempt) => attempt.quizId === quizId)
		.sort((left, right) => right.correct - left.correct)[0]
}
