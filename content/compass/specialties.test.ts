import { specialties } from '@/content/specialties'
import { SPECIALTY_PROFILES } from '.'

test('has one profile for each specialty', () => {
	expect(SPECIALTY_PROFILES.map(({ specialtyId }) => specialtyId).sort()).toEqual(
		specialties.map(({ id }) => id).sort(),
	)
})
