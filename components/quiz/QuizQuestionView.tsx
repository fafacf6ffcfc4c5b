import { useLingui } from '@lingui/react/macro'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import type { ReactNode } from 'react'
import { CalculatorRow } from '@/components/home/CalculatorRow'
import { Card, ListCard } from '@/components/ui/Card'
import { ChoiceCard } from '@/components/ui/ChoiceCard'
import { Column } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { findSummary } from '@/content/calculators/summaries'
import type { QuizChoice, QuizQuestion } from '@/content/quizzes/quiz'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useLanguage } from '@/hooks/use-language'

export function QuizChoices({
	question,
	onAnswer,
}: {
	question: QuizQuestion
	onAnswer: (choice: QuizChoice) => void
}): ReactNode {
	const language = useLanguage()
	return (
		<Column gap="s" role="radiogroup" aria-label={question.scenario[language]}>
			{question.choices.map((choice) => (
				<ChoiceCard
					key={choice.text.en}
					label={choice.text[language]}
					isChecked={false}
					onPress={() => onAnswer(choice)}
				/>
			))}
		</Column>
	)
}

export function QuizFeedback({
	question,
	answer,
}: {
	question: QuizQuestion
	answer: QuizChoice
}): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const summary = findSummary(question.calculatorId ?? '')
	const correctChoice = question.choices.find(({ isCorrect }) => isCorrect)
	useAnnouncement(`${answer.isCorrect ? t`Correct` : t`Not quite`}. ${question.explanation[language]}`)

	return (
		<>
			{!answer.isCorrect && (
				<Notice icon={CircleX} tone="critical" title={t`Not quite`} message={answer.text[language]} />
			)}
			<Notice
				icon={CircleCheck}
				tone="low"
				title={answer.isCorrect ? t`Correct` : t`The right answer`}
				message={correctChoice?.text[language]}
			/>
			<Section title={t`Why?`}>
				<Card>
					<Text>{question.explanation[language]}</Text>
				</Card>
			</Section>
			{summary && (
				<ListCard>
					<CalculatorRow summary={summary} />
				</ListCard>
			)}
		</>
	)
}
