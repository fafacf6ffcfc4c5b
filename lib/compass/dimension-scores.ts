import { computeMean, getRating, MIN_RATING, RATING_RANGE, type Ratings } from './ratings'

export interface DimensionQuestion {
	readonly id: string
	readonly dimension: string
	/** True if agreement means less of `dimension`. */
	readonly reversed?: boolean
}

/** Returns each of `dimensions`, in order, with the mean of its `answers` as a `score` from 0 to 1. */
export function computeDimensionScores<Dimension extends { readonly id: string }>(
	answers: Ratings,
	questions: readonly DimensionQuestion[],
	dimensions: readonly Dimension[],
): (Dimension & { readonly score: number })[] {
	return dimensions.map((dimension) => {
		const questionScores = questions
			.filter((question) => question.dimension === dimension.id)
			.map((question) => computeQuestionScore(answers, question))
		return { ...dimension, score: computeMean(questionScores) }
	})
}

function computeQuestionScore(answers: Ratings, question: DimensionQuestion): number {
	const agreement = (getRating(answers, question.id) - MIN_RATING) / RATING_RANGE
	return question.reversed ? 1 - agreement : agreement
}
