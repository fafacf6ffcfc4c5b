import type { Translated } from '@/lib/language/language'

export interface Specialty {
	id: string
	/** `de` is the official title. `en` and `ar` are unofficial, model-written translations. */
	name: Translated
	/** A model-written description of two or three sentences. It is not part of the regulation. */
	workingDay: Translated
	/** The minimum duration of training. */
	trainingMonths: number
	/** The mandatory rotations, courses and examinations. Empty if the regulation prescribes none. */
	rotations: readonly Translated[]
	/** The first page of this specialty in the regulation. */
	regulationPage: number
}
