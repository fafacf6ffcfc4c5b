import { anesthesiologyQuiz } from './by-specialty/anesthesiology'
import { cardiologyQuiz } from './by-specialty/cardiology'
import { dermatologyQuiz } from './by-specialty/dermatology'
import { generalPracticeQuiz } from './by-specialty/general-practice'
import { gynecologyObstetricsQuiz } from './by-specialty/gynecology-obstetrics'
import { nephrologyQuiz } from './by-specialty/nephrology'
import { neurologyQuiz } from './by-specialty/neurology'
import { orthopedicsTraumaSurgeryQuiz } from './by-specialty/orthopedics-trauma-surgery'
import { pediatricsQuiz } from './by-specialty/pediatrics'
import { psychiatryPsychotherapyQuiz } from './by-specialty/psychiatry-psychotherapy'
import { pulmonologyQuiz } from './by-specialty/pulmonology'
import { visceralSurgeryQuiz } from './by-specialty/visceral-surgery'
import type { Quiz } from './quiz'

export const quizzes: readonly Quiz[] = [
	generalPracticeQuiz,
	cardiologyQuiz,
	neurologyQuiz,
	pediatricsQuiz,
	visceralSurgeryQuiz,
	orthopedicsTraumaSurgeryQuiz,
	anesthesiologyQuiz,
	gynecologyObstetricsQuiz,
	psychiatryPsychotherapyQuiz,
	dermatologyQuiz,
	nephrologyQuiz,
	pulmonologyQuiz,
]

export function findQuiz(id: string): Quiz | undefined {
	return quizzes.find((quiz) => quiz.id === id)
}
