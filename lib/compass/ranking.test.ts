import type { SpecialtyProfile, UserProfile } from './profile'
import { rankSpecialties, type NameCollation } from './ranking'

const USER: UserProfile = {
	answers: { operating: 5, talking: 1 },
	subjectRatings: { anatomy: 5 },
	noGos: [],
	mustHaves: [],
}
const ID_COLLATION: NameCollation = { getName: (specialtyId) => specialtyId, language: 'en' }

/** Returns a specialty with the ratings of `USER`, except for `overrides`. */
function createSpecialty(specialtyId: string, overrides: Partial<SpecialtyProfile> = {}): SpecialtyProfile {
	return { specialtyId, answers: USER.answers, subjectRatings: USER.subjectRatings, traits: [], ...overrides }
}

function getRankedIds(user: UserProfile, specialties: SpecialtyProfile[], collation = ID_COLLATION) {
	return rankSpecialties(user, specialties, collation).map((entry) => entry.specialtyId)
}

function rankSingleSpecialty(user: UserProfile, overrides: Partial<SpecialtyProfile>) {
	return rankSpecialties(user, [createSpecialty('single', overrides)], ID_COLLATION)[0]!
}

describe('score', () => {
	it('is 0.6 × 0.625 + 0.4 × 0.75 for answer differences of 1 and 2 and a subject difference of 1', () => {
		const entry = rankSingleSpecialty(USER, {
			answers: { operating: 4, talking: 3 },
			subjectRatings: { anatomy: 4 },
		})
		expect(entry.score).toBe(0.675)
	})

	it.each([
		{ traits: ['children', 'research'], missingCount: 0, expectedScore: 1 },
		{ traits: ['children'], missingCount: 1, expectedScore: 0.8 },
		{ traits: [], missingCount: 2, expectedScore: 0.8 },
	])(
		'is $expectedScore for equal ratings and $missingCount missing must-haves',
		({ traits, expectedScore }) => {
			const user = { ...USER, mustHaves: ['children', 'research'] }
			expect(rankSingleSpecialty(user, { traits }).score).toBe(expectedScore)
		},
	)
})

describe('order', () => {
	it('is by descending score', () => {
		const specialties = [createSpecialty('a', { subjectRatings: { anatomy: 1 } }), createSpecialty('b')]
		expect(getRankedIds(USER, specialties)).toEqual(['b', 'a'])
	})

	it('is by localised name for equal scores', () => {
		const getName = (specialtyId: string) =>
			specialtyId === 'a' ? 'Pathologie' : 'Öffentliches Gesundheitswesen'
		const specialties = [createSpecialty('a'), createSpecialty('b')]
		expect(getRankedIds(USER, specialties, { getName, language: 'de' })).toEqual(['b', 'a'])
	})

	it('is by name for scores that differ only by floating-point error', () => {
		// Unrounded, 0.6 − 0.2 is 0.39999999999999997, which is less than 0.4.
		const specialties = [
			createSpecialty('b', { answers: { operating: 1, talking: 5 }, traits: ['children'] }),
			createSpecialty('a', { subjectRatings: { anatomy: 1 } }),
		]
		expect(getRankedIds({ ...USER, mustHaves: ['children'] }, specialties)).toEqual(['a', 'b'])
	})
})

describe('no-gos', () => {
	const user = { ...USER, noGos: ['nights', 'autopsies'] }

	it('flag a matching specialty without changing its score', () => {
		expect(rankSingleSpecialty(user, { traits: ['nights'] })).toMatchObject({ hasNoGo: true, score: 1 })
	})

	it('do not flag a specialty with other traits', () => {
		expect(rankSingleSpecialty(user, { traits: ['children'] }).hasNoGo).toBe(false)
	})

	it('move matching specialties to the end, ordered by score and not by no-go count', () => {
		const specialties = [
			createSpecialty('oneNoGo', { traits: ['nights'], subjectRatings: { anatomy: 4 } }),
			createSpecialty('twoNoGos', { traits: ['nights', 'autopsies'] }),
			createSpecialty('unflagged', { subjectRatings: { anatomy: 1 } }),
		]
		expect(getRankedIds(user, specialties)).toEqual(['unflagged', 'twoNoGos', 'oneNoGo'])
	})
})
