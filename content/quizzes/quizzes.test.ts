import { findSpecialty } from '@/content/specialties'
import { LANGUAGES, type Language } from '@/lib/language/language'
import { hasSameNumbers } from '@/test/translations'

import { findQuiz, quizzes } from './index'
import type { QuizQuestion } from './quiz'

const CHOICE_INDEXES = [0, 1, 2, 3]
const CHANCE_RATE = 1 / CHOICE_INDEXES.length
/** About one standard error of random guessing over 96 questions. */
const RATE_TOLERANCE = 0.05

/** An amount in a dose unit. The lookaheads exclude laboratory units such as µg/L, mg/g and mL/min. */
const LATIN_DOSE_PATTERN =
	/\d\s*(mg|µg|mcg|g|ml|mmol|IU|IE|units?|Einheiten|tablets?|Tabletten?)(?!\p{L}|\/(d?L|g|min\/1))/iu
const ARABIC_DOSE_PATTERN =
	/\d\s*(ملغ|ميكروغرام|غرام|غ|مل|مليمول|وحدة|وحدات|قرص|أقراص)(?!\p{L}|\/(لتر|غ|دقيقة\/1))/u

const questions = quizzes.flatMap((quiz) => quiz.questions)
const texts = [
	...quizzes.map(({ title }) => title),
	...questions.flatMap(({ scenario, choices, explanation }) => [
		scenario,
		explanation,
		...choices.map(({ text }) => text),
	]),
]

function containsDose(text: string): boolean {
	return LATIN_DOSE_PATTERN.test(text) || ARABIC_DOSE_PATTERN.test(text)
}

function countCorrectAtIndex(quizQuestions: readonly QuizQuestion[], choiceIndex: number): number {
	return quizQuestions.filter(({ choices }) => choices[choiceIndex]?.isCorrect).length
}

/** Returns the expected success rate of choosing by `selectLength`, with ties broken at random. */
function computeSuccessRate(language: Language, selectLength: (...lengths: number[]) => number): number {
	const probabilities = questions.map(({ choices }) => {
		const selectedLength = selectLength(...choices.map(({ text }) => text[language].length))
		const candidates = choices.filter(({ text }) => text[language].length === selectedLength)
		return candidates.some(({ isCorrect }) => isCorrect) ? 1 / candidates.length : 0
	})
	return probabilities.reduce((sum, probability) => sum + probability) / questions.length
}

describe('quizzes', () => {
	it('has 12 quizzes of 8 questions', () => {
		expect(quizzes.map((quiz) => quiz.questions.length)).toEqual(Array(12).fill(8))
	})

	it.each(['id', 'specialtyId'] as const)('has a unique %s for each quiz', (key) => {
		expect(new Set(quizzes.map((quiz) => quiz[key])).size).toBe(quizzes.length)
	})

	it('refers only to existing specialties', () => {
		expect(quizzes.map(({ specialtyId }) => specialtyId).filter((id) => !findSpecialty(id))).toEqual([])
	})

	it('has the same numbers in all three languages', () => {
		expect(texts.filter((text) => !hasSameNumbers(text))).toEqual([])
	})

	it('has exactly one correct choice in each question', () => {
		for (const { choices } of questions) {
			expect(choices.filter(({ isCorrect }) => isCorrect)).toHaveLength(1)
		}
	})
})

describe.each(CHOICE_INDEXES)('choice index %i', (choiceIndex) => {
	it('is correct at the chance rate', () => {
		const successRate = countCorrectAtIndex(questions, choiceIndex) / questions.length
		expect(Math.abs(successRate - CHANCE_RATE)).toBeLessThan(RATE_TOLERANCE)
	})

	it('is correct 1 to 3 times in each quiz', () => {
		for (const quiz of quizzes) {
			expect([1, 2, 3]).toContain(countCorrectAtIndex(quiz.questions, choiceIndex))
		}
	})
})

describe.each(LANGUAGES)('quiz text in %s', (language) => {
	const strings = texts.map((text) => text[language])

	it('has unique scenarios', () => {
		expect(new Set(questions.map(({ scenario }) => scenario[language])).size).toBe(questions.length)
	})

	it('has 4 distinct choices in each question', () => {
		for (const { choices } of questions) {
			expect([...new Set(choices.map(({ text }) => text[language]))]).toHaveLength(4)
		}
	})

	it.each([
		['longest', Math.max],
		['shortest', Math.min],
	])('has a correct %s choice at the chance rate', (_label, selectLength) => {
		expect(Math.abs(computeSuccessRate(language, selectLength) - CHANCE_RATE)).toBeLessThan(RATE_TOLERANCE)
	})

	it('contains no dose', () => {
		expect(strings.filter(containsDose)).toEqual([])
	})

	it('contains no Arabic-Indic digit', () => {
		expect(strings.filter((text) => /[٠-٩۰-۹]/.test(text))).toEqual([])
	})
})

describe('containsDose', () => {
	it.each(['300 mg daily', '15 mg/kg', '5 µg/min', '5000 IE', '500 ملغ يوميًا'])('detects %s', (text) => {
		expect(containsDose(text)).toBe(true)
	})
})

describe('findQuiz', () => {
	it('returns the quiz with the given id', () => {
		expect(findQuiz('neurology')?.title.en).toBe('Where is the lesion?')
	})

	it('returns undefined for an unknown id', () => {
		expect(findQuiz('unknown')).toBeUndefined()
	})
})
