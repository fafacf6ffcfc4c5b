import fc from 'fast-check'

import type { RatingProfile } from '@/lib/compass/profile'
import { rankSpecialties } from '@/lib/compass/ranking'
import { RATINGS, type Rating, type Ratings } from '@/lib/compass/ratings'

import { SPECIALTY_PROFILES } from '.'

const BASE_SEED = 1
const TRIAL_COUNT = 20

function rankProfile({ answers, subjectRatings }: RatingProfile) {
	const user = { answers, subjectRatings, noGos: [], mustHaves: [] }
	return rankSpecialties(user, SPECIALTY_PROFILES, { getName: (id) => id, language: 'en' })
}

function createAdjacentRatingArbitrary(rating: Rating) {
	return fc.constantFrom(...RATINGS.filter((candidate) => Math.abs(candidate - rating) === 1))
}

/** Generates copies of `ratings` in which exactly a quarter of the values differ by 1. */
function createShiftedRatingsArbitrary(ratings: Ratings): fc.Arbitrary<Ratings> {
	const entries = Object.entries(ratings)
	const shiftCount = entries.length / 4
	return fc
		.subarray(entries, { minLength: shiftCount, maxLength: shiftCount })
		.chain((selectedEntries) =>
			fc.record(
				Object.fromEntries(
					selectedEntries.map(([id, rating]) => [id, createAdjacentRatingArbitrary(rating)]),
				),
			),
		)
		.map((shiftedRatings) => ({ ...ratings, ...shiftedRatings }))
}

describe.each(SPECIALTY_PROFILES)('$specialtyId', (profile) => {
	it('ranks first, without a tie, for its own ratings', () => {
		const [first, second] = rankProfile(profile)
		expect(first!.specialtyId).toBe(profile.specialtyId)
		expect(first!.score).toBeGreaterThan(second!.score)
	})

	it('stays in the top 3 in at least 90% of trials with a quarter of its ratings shifted by 1', () => {
		const shiftedProfiles = fc.sample(
			fc.record({
				answers: createShiftedRatingsArbitrary(profile.answers),
				subjectRatings: createShiftedRatingsArbitrary(profile.subjectRatings),
			}),
			{ seed: BASE_SEED + SPECIALTY_PROFILES.indexOf(profile), numRuns: TRIAL_COUNT, unbiased: true },
		)
		const successCount = shiftedProfiles.filter((shiftedProfile) =>
			rankProfile(shiftedProfile)
				.slice(0, 3)
				.some(({ specialtyId }) => specialtyId === profile.specialtyId),
		).length
		expect(successCount / TRIAL_COUNT).toBeGreaterThanOrEqual(0.9)
	})
})
