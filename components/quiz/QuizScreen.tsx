import { useLingui } from '@lingui/react/macro'
import Award from 'lucide-react-native/icons/award'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Header } from '@/components/ui/Header'
import { ProgressBar } from '@/components/ui/Progress'
import { Screen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import type { Quiz, QuizChoice } from '@/content/quizzes/quiz'
import { useServices, useStores } from '@/hooks/use-app-context'
import { useLanguage } from '@/hooks/use-language'
import { goBack } from '@/services/navigation'
import { saveAttempt } from '@/stores/quiz-attempts'
import { QuizChoices, QuizFeedback } from './QuizQuestionView'

function countCorrect(answers: readonly QuizChoice[]): number {
	return answers.filter(({ isCorrect }) => isCorrect).length
}

export function QuizScreen({ quiz }: { quiz: Quiz }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const { quizAttempts } = useStores()
	const { clock } = useServices()
	const [questionIndex, setQuestionIndex] = useState(0)
	const [answers, setAnswers] = useState<QuizChoice[]>([])

	const question = quiz.questions[questionIndex]
	const answer = answers[questionIndex]
	const total = quiz.questions.length
	const current = Math.min(questionIndex + 1, total)
	const correct = countCorrect(answers)

	function recordAnswer(choice: QuizChoice): void {
		const newAnswers = [...answers.slice(0, questionIndex), choice]
		setAnswers(newAnswers)
		if (newAnswers.length < total) return
		const finishedAt = clock.getNow().toISOString()
		saveAttempt(quizAttempts, { quizId: quiz.id, correct: countCorrect(newAnswers), total, finishedAt })
	}

	function restartQuiz(): void {
		setAnswers([])
		setQuestionIndex(0)
	}

	const header = (
		<>
			<Header title={quiz.title[language]} />
			<ProgressBar current={current} total={total} />
		</>
	)

	if (!question) {
		return (
			<Screen header={header} footer={<Button label={t`Done`} onPress={goBack} />} contentKey={questionIndex}>
				<EmptyState
					icon={Award}
					title={t`${correct} of ${total} correct`}
					message={
						correct === total
							? t`You recognised every situation.`
							: t`Your score is saved. A second round helps the explanations stick.`
					}
				/>
				<Button variant="plain" label={t`Try again`} onPress={restartQuiz} />
			</Screen>
		)
	}

	const footer = (
		<Button
			label={current === total ? t`Show score` : t`Next`}
			isDisabled={!answer}
			onPress={() => setQuestionIndex(questionIndex + 1)}
		/>
	)
	return (
		<Screen header={header} footer={footer} contentKey={questionIndex}>
			<Section title={t`Situation ${current} of ${total}`}>
				<Text variant="label">{question.scenario[language]}</Text>
			</Section>
			{answer ? (
				<QuizFeedback question={question} answer={answer} />
			) : (
				<QuizChoices question={question} onAnswer={recordAnswer} />
			)}
		</Screen>
	)
}
