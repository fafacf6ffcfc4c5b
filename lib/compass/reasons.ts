import type { RatingProfile, SpecialtyProfile, UserProfile } from './profile'
import { computeMean, getRating, NEUTRAL_RATING, type Rating } from './ratings'

const MAX_MATCH_COUNT = 3
const MAX_DISLIKE_COUNT = 2
const MIN_REPORTED_DIFFERENCE = 2

const TOPIC_KINDS = ['question', 'subject'] as const
const RATINGS_KEY_BY_KIND = { question: 'answers', subject: 'subjectRatings' } as const

/** A reference to a question or a subject. */
export interface Topic {
	readonly kind: (typeof TOPIC_KINDS)[number]
	readonly id: string
}

export interface TopicDifference extends Topic {
	/** Whether the specialty has more or less of the topic than the user prefers. */
	readonly direction: 'more' | 'less'
}

export interface Reasons {
	/** Up to 3 topics that the user and the specialty both rate 4 or 5, closest first. */
	readonly closestMatches: readonly Topic[]
	/** Up to 2 questions that the user and the specialty both rate 1 or 2, closest first. */
	readonly avoidedDislikes: readonly Topic[]
	/** Null if no user rating other than 3 differs from the specialty's by 2 or more. */
	readonly largestDifference: TopicDifference | null
	/** Trait ids. */
	readonly matchedNoGos: readonly string[]
	/** Trait ids. */
	readonly missingMustHaves: readonly string[]
}

export interface TopicMean {
	readonly topic: Topic
	readonly meanRating: number
}

interface TopicComparison {
	readonly topic: Topic
	readonly userRating: Rating
	readonly specialtyRating: Rating
	/** Distance between `userRating` and `specialtyRating`. */
	readonly difference: number
	/** Distance between `userRating` and `NEUTRAL_RATING`. */
	readonly strength: number
	/** Distance between `specialtyRating` and the mean rating of all specialties. */
	readonly deviation: number
}

/** Returns each topic's mean rating over `specialties`, which must all rate the same ids. */
export function computeTopicMeans(specialties: readonly RatingProfile[]): TopicMean[] {
	return TOPIC_KINDS.flatMap((kind) => {
		const ratingSets = specialties.map((specialty) => specialty[RATINGS_KEY_BY_KIND[kind]])
		return Object.keys(ratingSets[0] ?? {}).map((id) => ({
			topic: { kind, id },
			meanRating: computeMean(ratingSets.map((ratings) => getRating(ratings, id))),
		}))
	})
}

export function findReasons(
	user: UserProfile,
	specialty: SpecialtyProfile,
	topicMeans: readonly TopicMean[],
): Reasons {
	const comparisons = topicMeans.map((topicMean) => createComparison(user, specialty, topicMean))
	return {
		closestMatches: selectClosestTopics(comparisons.filter(isSharedInterest), MAX_MATCH_COUNT),
		avoidedDislikes: selectClosestTopics(comparisons.filter(isAvoidedDislike), MAX_DISLIKE_COUNT),
		largestDifference: findLargestDifference(comparisons),
		matchedNoGos: user.noGos.filter((traitId) => specialty.traits.includes(traitId)),
		missingMustHaves: user.mustHaves.filter((traitId) => !specialty.traits.includes(traitId)),
	}
}

function createComparison(
	user: RatingProfile,
	specialty: RatingProfile,
	{ topic, meanRating }: TopicMean,
): TopicComparison {
	const ratingsKey = RATINGS_KEY_BY_KIND[topic.kind]
	const userRating = getRating(user[ratingsKey], topic.id)
	const specialtyRating = getRating(specialty[ratingsKey], topic.id)
	return {
		topic,
		userRating,
		specialtyRating,
		difference: Math.abs(userRating - specialtyRating),
		strength: Math.abs(userRating - NEUTRAL_RATING),
		deviation: Math.abs(specialtyRating - meanRating),
	}
}

function isSharedInterest({ userRating, specialtyRating }: TopicComparison): boolean {
	return userRating > NEUTRAL_RATING && specialtyRating > NEUTRAL_RATING
}

/** Excludes subjects: every specialty omits most subjects, so an omitted subject explains little. */
function isAvoidedDislike({ topic, userRating, specialtyRating }: TopicComparison): boolean {
	return topic.kind === 'question' && userRating < NEUTRAL_RATING && specialtyRating < NEUTRAL_RATING
}

function selectClosestTopics(comparisons: readonly TopicComparison[], maxCount: number): Topic[] {
	return [...comparisons]
		.sort((left, right) => left.difference - right.difference || compareRelevance(left, right))
		.slice(0, maxCount)
		.map((comparison) => comparison.topic)
}

function findLargestDifference(comparisons: readonly TopicComparison[]): TopicDifference | null {
	const [largest] = comparisons
		.filter(({ strength, difference }) => strength > 0 && difference >= MIN_REPORTED_DIFFERENCE)
		.sort((left, right) => right.difference - left.difference || compareRelevance(left, right))
	if (!largest) return null
	return { ...largest.topic, direction: largest.specialtyRating > largest.userRating ? 'more' : 'less' }
}

/** Sorts the user's strongest ratings first, then the topics most specific to the specialty. */
function compareRelevance(left: TopicComparison, right: TopicComparison): number {
	return right.strength - left.strength || right.deviation - left.deviation
}
