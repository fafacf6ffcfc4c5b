import { sumNumbers } from '@/lib/numbers/arithmetic'

export const RATINGS = [1, 2, 3, 4, 5] as const

export type Rating = (typeof RATINGS)[number]

export const MIN_RATING = 1
export const NEUTRAL_RATING = 3
export const MAX_RATING = 5
export const RATING_RANGE = MAX_RATING - MIN_RATING

/** Ratings keyed by question id or by subject id. */
export type Ratings = Readonly<Record<string, Rating>>

/** Returns the rating of `id`, or `NEUTRAL_RATING` if `ratings` has none. */
export function getRating(ratings: Ratings, id: string): Rating {
	return ratings[id] ?? NEUTRAL_RATING
}

export function computeMean(values: readonly number[]): number {
	return sumNumbers(values) / values.length
}

/** Returns 1 − mean absolute difference ÷ 4 over the ids of `specialtyRatings`. */
export function computeSimilarity(userRatings: Ratings, specialtyRatings: Ratings): number {
	const differences = Object.entries(specialtyRatings).map(([id, specialtyRating]) =>
		Math.abs(getRating(userRatings, id) - specialtyRating),
	)
	return 1 - computeMean(differences) / RATING_RANGE
}
