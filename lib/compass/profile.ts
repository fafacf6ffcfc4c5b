import type { Ratings } from './ratings'

/** The two rating sets that a user and a specialty are compared on. */
export interface RatingProfile {
	/** Keyed by question id. */
	readonly answers: Ratings
	/** Keyed by subject id. */
	readonly subjectRatings: Ratings
}

export interface UserProfile extends RatingProfile {
	/** Trait ids. */
	readonly noGos: readonly string[]
	/** Trait ids. */
	readonly mustHaves: readonly string[]
}

export interface SpecialtyProfile extends RatingProfile {
	readonly specialtyId: string
	/** Trait ids. */
	readonly traits: readonly string[]
}
