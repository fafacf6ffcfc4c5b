import type { SpecialtyProfile, UserProfile } from './profile'
import type { Ratings } from './ratings'
import { computeTopicMeans, findReasons, type Topic } from './reasons'

const EMPTY_RATINGS = { answers: {}, subjectRatings: {} }

function getReasons(
	userOverrides: Partial<UserProfile>,
	specialtyOverrides: Partial<SpecialtyProfile>,
	otherSpecialtyAnswers: Ratings[] = [],
) {
	const user = { ...EMPTY_RATINGS, noGos: [], mustHaves: [], ...userOverrides }
	const specialty = { ...EMPTY_RATINGS, specialtyId: 'example', traits: [], ...specialtyOverrides }
	const otherSpecialties = otherSpecialtyAnswers.map((answers) => ({ ...EMPTY_RATINGS, answers }))
	return findReasons(user, specialty, computeTopicMeans([specialty, ...otherSpecialties]))
}

function getAnswerReasons(userAnswers: Ratings, specialtyAnswers: Ratings) {
	return getReasons({ answers: userAnswers }, { answers: specialtyAnswers })
}

function getIds(topics: readonly Topic[]) {
	return topics.map((topic) => topic.id)
}

describe('closestMatches', () => {
	it('contains only topics that both profiles rate above 3', () => {
		const reasons = getAnswerReasons({ a: 3, b: 1, c: 4, d: 4 }, { a: 4, b: 1, c: 3, d: 5 })
		expect(reasons.closestMatches).toEqual([{ kind: 'question', id: 'd' }])
	})

	it('includes subjects', () => {
		const reasons = getReasons({ subjectRatings: { anatomy: 5 } }, { subjectRatings: { anatomy: 5 } })
		expect(reasons.closestMatches).toEqual([{ kind: 'subject', id: 'anatomy' }])
	})

	it('is sorted by difference, then by the strength of the user rating', () => {
		const reasons = getAnswerReasons({ a: 5, b: 4, c: 5 }, { a: 4, b: 4, c: 5 })
		expect(getIds(reasons.closestMatches)).toEqual(['c', 'b', 'a'])
	})

	it('prefers a topic that other specialties rate differently', () => {
		const answers: Ratings = { common: 5, specific: 5 }
		const reasons = getReasons({ answers }, { answers }, [{ common: 5, specific: 1 }])
		expect(getIds(reasons.closestMatches)).toEqual(['specific', 'common'])
	})

	it('is limited to 3 topics', () => {
		const answers: Ratings = { a: 5, b: 5, c: 5, d: 5 }
		expect(getAnswerReasons(answers, answers).closestMatches).toHaveLength(3)
	})
})

describe('avoidedDislikes', () => {
	it('contains only questions that both profiles rate below 3', () => {
		const reasons = getAnswerReasons({ a: 1, b: 2, c: 3, d: 5 }, { a: 2, b: 3, c: 2, d: 5 })
		expect(getIds(reasons.avoidedDislikes)).toEqual(['a'])
	})

	it('excludes subjects', () => {
		const reasons = getReasons({ subjectRatings: { anatomy: 1 } }, { subjectRatings: { anatomy: 1 } })
		expect(reasons.avoidedDislikes).toEqual([])
	})

	it('is limited to 2 questions', () => {
		const answers: Ratings = { a: 1, b: 1, c: 1 }
		expect(getAnswerReasons(answers, answers).avoidedDislikes).toHaveLength(2)
	})
})

describe('largestDifference', () => {
	it('has the direction "more" if the specialty rating is higher', () => {
		const reasons = getAnswerReasons({ a: 5, b: 2 }, { a: 3, b: 5 })
		expect(reasons.largestDifference).toEqual({ kind: 'question', id: 'b', direction: 'more' })
	})

	it('has the direction "less" if the specialty rating is lower', () => {
		expect(getAnswerReasons({ a: 5 }, { a: 3 }).largestDifference?.direction).toBe('less')
	})

	it('prefers the stronger user rating among equal differences', () => {
		expect(getAnswerReasons({ a: 4, b: 5 }, { a: 2, b: 3 }).largestDifference?.id).toBe('b')
	})

	it('ignores a neutral user rating', () => {
		expect(getAnswerReasons({ a: 3 }, { a: 1 }).largestDifference).toBeNull()
	})

	it('is null if no rating differs by more than 1', () => {
		expect(getAnswerReasons({ a: 5 }, { a: 4 }).largestDifference).toBeNull()
	})
})

describe('traits', () => {
	it('lists the no-gos that the specialty has', () => {
		const reasons = getReasons({ noGos: ['nights', 'autopsies'] }, { traits: ['nights', 'children'] })
		expect(reasons.matchedNoGos).toEqual(['nights'])
	})

	it('lists the must-haves that the specialty lacks', () => {
		const reasons = getReasons({ mustHaves: ['children', 'research'] }, { traits: ['children'] })
		expect(reasons.missingMustHaves).toEqual(['research'])
	})
})
