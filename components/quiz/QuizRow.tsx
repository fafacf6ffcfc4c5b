import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { CategoryIcon } from '@/components/home/CategoryIcon'
import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import type { Quiz } from '@/content/quizzes/quiz'
import { findSpecialty } from '@/content/specialties'
import { useStores } from '@/hooks/use-app-context'
import { useLanguage } from '@/hooks/use-language'
import { findBestAttempt, type QuizAttempt } from '@/stores/quiz-attempts'

function BestScore({ attempt: { correct, total } }: { attempt: QuizAttempt }): ReactNode {
	const { t } = useLingui()
	return <Text variant="captionLabel" tone="accent">{t`Best: ${correct} of ${total}`}</Text>
}

export function QuizRow({ quiz }: { quiz: Quiz }): ReactNode {
	const language = useLanguage()
	const bestAttempt = useStore(useStores().quizAttempts, ({ attempts }) => findBestAttempt(attempts, quiz.id))
	return (
		<ListRow
			leading={<CategoryIcon categoryId={quiz.iconCategoryId} />}
			title={quiz.title[language]}
			subtitle={findSpecialty(quiz.specialtyId)?.name[language]}
			onPress={() => router.navigate(`/quiz/${quiz.id}`)}
		>
			{bestAttempt && <BestScore attempt={bestAttempt} />}
		</ListRow>
	)
}
