import { communityMedicineSpecialties } from './areas/community-medicine'
import { diagnosticsAndRadiationSpecialties } from './areas/diagnostics-and-radiation'
import { headAndSkinSpecialties } from './areas/head-and-skin'
import { internalMedicineSpecialties } from './areas/internal-medicine'
import { medicalScienceSpecialties } from './areas/medical-sciences'
import { neurologyAndPsychiatrySpecialties } from './areas/neurology-and-psychiatry'
import { surgicalSpecialties } from './areas/surgery'
import type { Specialty } from './specialty'

/** Every specialist title of the training regulation, grouped by area. */
export const specialties: readonly Specialty[] = [
	...communityMedicineSpecialties,
	...surgicalSpecialties,
	...internalMedicineSpecialties,
	...headAndSkinSpecialties,
	...neurologyAndPsychiatrySpecialties,
	...diagnosticsAndRadiationSpecialties,
	...medicalScienceSpecialties,
]

export function findSpecialty(id: string): Specialty | undefined {
	return specialties.find((specialty) => specialty.id === id)
}
