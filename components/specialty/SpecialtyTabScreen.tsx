import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import type { ReactNode } from 'react'
import { CompassCard } from '@/components/compass/CompassCard'
import { QuizRow } from '@/components/quiz/QuizRow'
import { ListCard } from '@/components/ui/Card'
import { TabHeader } from '@/components/ui/Header'
import { Icon } from '@/components/ui/Icon'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { quizzes } from '@/content/quizzes'
import { specialties } from '@/content/specialties'
import { useProgressiveList } from '@/hooks/use-progressive-list'

const FIRST_PAINT_QUIZ_COUNT = 5

export function SpecialtyTabScreen(): ReactNode {
	const { t } = useLingui()
	const specialtyCount = specialties.length
	const shownQuizzes = useProgressiveList(quizzes, FIRST_PAINT_QUIZ_COUNT)
	return (
		<Screen header={<TabHeader title={t`Specialty`} />}>
			<CompassCard />
			<ListCard>
				<ListRow
					leading={
						<IconTile>
							<Icon icon={GraduationCap} />
						</IconTile>
					}
					title={t`Training facts`}
					subtitle={t`Working day and training in ${specialtyCount} specialties`}
					onPress={() => router.navigate('/specialties')}
				/>
			</ListCard>
			<Section title={t`Quizzes`}>
				<ListCard>
					{shownQuizzes.map((quiz) => (
						<QuizRow key={quiz.id} quiz={quiz} />
					))}
				</ListCard>
			</Section>
		</Screen>
	)
}
