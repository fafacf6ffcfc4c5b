import type { Translated } from '@/lib/language/language'
import { QUESTIONS } from './questions'
import { SUBJECTS } from './subjects'

export interface RatingStep {
	/** The property of the session that holds the answer. */
	part: 'answers' | 'subjectRatings'
	id: string
	prompt: Translated
	/** One-based position within the part, and the part's length. */
	position: number
	total: number
}

export interface TraitStep {
	part: 'noGos' | 'mustHaves'
}

export const COMPASS_STEPS: readonly (RatingStep | TraitStep)[] = [
	...QUESTIONS.map(({ id, statement }, index): RatingStep => ({
		part: 'answers',
		id,
		prompt: statement,
		position: index + 1,
		total: QUESTIONS.length,
	})),
	...SUBJECTS.map(({ id, name }, index): RatingStep => ({
		part: 'subjectRatings',
		id,
		prompt: name,
		position: index + 1,
		total: SUBJECTS.length,
	})),
	{ part: 'noGos' },
	{ part: 'mustHaves' },
]
