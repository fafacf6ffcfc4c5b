import type { CategoryId } from '@/content/categories'
import type { Translated } from '@/lib/language/language'

/** Model-written cases that teach recognition and reasoning. They contain no doses or treatment advice. */
export interface Quiz {
	id: string
	specialtyId: string
	/** The calculator category whose icon the quiz shows. */
	readonly iconCategoryId: CategoryId
	title: Translated
	questions: readonly QuizQuestion[]
}

export interface QuizQuestion {
	/** The situation, followed by the question. */
	scenario: Translated
	/** Four choices in display order, of which exactly one is correct. */
	choices: readonly QuizChoice[]
	explanation: Translated
	calculatorId?: string
}

export interface QuizChoice {
	text: Translated
	isCorrect?: true
}
