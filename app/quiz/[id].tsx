import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { QuizScreen } from '@/components/quiz/QuizScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { findQuiz } from '@/content/quizzes'

export default function QuizRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>()
	const quiz = findQuiz(id)
	return quiz ? <QuizScreen key={id} quiz={quiz} /> : <NotFoundScreen />
}
