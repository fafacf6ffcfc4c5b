import type { Language } from '@/lib/language/language'
import { roundNumber } from '@/lib/numbers/arithmetic'

import type { RatingProfile, SpecialtyProfile, UserProfile } from './profile'
import { computeSimilarity } from './ratings'
import { computeTopicMeans, findReasons, type Reasons } from './reasons'

const ANSWER_WEIGHT = 0.6
const SUBJECT_WEIGHT = 0.4
const MUST_HAVE_PENALTY = 0.2
/** Scores are rounded so that floating-point error cannot break a tie. */
const SCORE_DECIMAL_COUNT = 9

export interface RankedSpecialty {
	readonly specialtyId: string
	/** From 0 to 1, minus 0.2 if any must-have is missing. Not clamped. */
	readonly score: number
	readonly hasNoGo: boolean
	readonly reasons: Reasons
}

/** Defines the order of specialties with equal scores. */
export interface NameCollation {
	readonly getName: (specialtyId: string) => string
	readonly language: Language
}

/** Sorts `specialties` by descending score, then by name. Those that match a no-go come last. */
export function rankSpecialties(
	user: UserProfile,
	specialties: readonly SpecialtyProfile[],
	{ getName, language }: NameCollation,
): RankedSpecialty[] {
	const topicMeans = computeTopicMeans(specialties)
	const entries = specialties.map((specialty) => {
		const reasons = findReasons(user, specialty, topicMeans)
		const penalty = reasons.missingMustHaves.length > 0 ? MUST_HAVE_PENALTY : 0
		const score = computeWeightedSimilarity(user, specialty) - penalty
		return {
			specialtyId: specialty.specialtyId,
			score: roundNumber(score, SCORE_DECIMAL_COUNT),
			hasNoGo: reasons.matchedNoGos.length > 0,
			reasons,
		}
	})
	return entries.sort(
		(left, right) =>
			Number(left.hasNoGo) - Number(right.hasNoGo) ||
			right.score - left.score ||
			getName(left.specialtyId).localeCompare(getName(right.specialtyId), language),
	)
}

function computeWeightedSimilarity(user: RatingProfile, specialty: RatingProfile): number {
	return (
		ANSWER_WEIGHT * computeSimilarity(user.answers, specialty.answers) +
		SUBJECT_WEIGHT * computeSimilarity(user.subjectRatings, specialty.subjectRatings)
	)
}
