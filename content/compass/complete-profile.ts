import type { SpecialtyProfile } from '@/lib/compass/profile'
import type { Rating } from '@/lib/compass/ratings'

import type { QuestionId } from './questions'
import type { SubjectId } from './subjects'
import type { TraitId } from './traits'

/**
 * A specialty profile in which a missing or unknown id is a type error.
 * The values are model-written estimates of typical work in Germany, not survey data.
 */
export interface CompleteProfile extends SpecialtyProfile {
	/** The traits that are a regular part of the work, not those that are merely possible. */
	readonly traits: readonly TraitId[]
	/** From 1 (rarely part of the working day) to 5 (central to it). */
	readonly answers: Readonly<Record<QuestionId, Rating>>
	/** From 1 (rarely needed) to 5 (a core subject). */
	readonly subjectRatings: Readonly<Record<SubjectId, Rating>>
}
