import type { SpecialtyProfile } from '@/lib/compass/profile'
import type { Topic } from '@/lib/compass/reasons'
import type { Translated } from '@/lib/language/language'

import { SPECIALTY_PROFILES } from './profiles'
import { QUESTIONS } from './questions'
import { SUBJECTS } from './subjects'
import { TRAITS } from './traits'

export function findSpecialtyProfile(specialtyId: string): SpecialtyProfile | undefined {
	return SPECIALTY_PROFILES.find((profile) => profile.specialtyId === specialtyId)
}

/** Returns the `topic` of a question or the `name` of a subject. */
export function findTopicLabel({ kind, id }: Topic): Translated | undefined {
	return kind === 'question'
		? QUESTIONS.find((question) => question.id === id)?.topic
		: SUBJECTS.find((subject) => subject.id === id)?.name
}

export function findTraitLabel(traitId: string): Translated | undefined {
	return TRAITS.find((trait) => trait.id === traitId)?.label
}
