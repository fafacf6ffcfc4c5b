import { findSpecialtyProfile } from '@/content/compass'
import { requireValue } from '@/lib/calculation/require-value'
import type { Ratings } from '@/lib/compass/ratings'
import type { CompassSession } from '@/stores/compass'

function interleaveRatings(first: Ratings, second: Ratings): Ratings {
	return { ...first, ...Object.fromEntries(Object.entries(second).filter((_, index) => index % 3 === 0)) }
}

const anesthesiology = requireValue(findSpecialtyProfile('anesthesiology'))
const cardiology = requireValue(findSpecialtyProfile('cardiology'))

/** A complete set of answers that lies between two specialties. */
export const sampleCompassSession: CompassSession = {
	id: 'sample',
	stepIndex: 81,
	answers: interleaveRatings(anesthesiology.answers, cardiology.answers),
	subjectRatings: interleaveRatings(anesthesiology.subjectRatings, cardiology.subjectRatings),
	noGos: cardiology.traits.filter((trait) => !anesthesiology.traits.includes(trait)).slice(0, 1),
	mustHaves: anesthesiology.traits.slice(0, 1),
	updatedAt: '2027-01-09T08:00:00.000Z',
}
