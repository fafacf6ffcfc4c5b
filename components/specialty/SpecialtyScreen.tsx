import { useLingui } from '@lingui/react/macro'
import { openURL } from 'expo-linking'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { QuizRow } from '@/components/quiz/QuizRow'
import { BulletList } from '@/components/ui/BulletList'
import { Button } from '@/components/ui/Button'
import { Card, ListCard } from '@/components/ui/Card'
import { Header } from '@/components/ui/Header'
import { Column } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { quizzes } from '@/content/quizzes'
import { getRegulationPageUrl, regulation } from '@/content/specialties/regulation'
import type { Specialty } from '@/content/specialties/specialty'
import { useLanguage } from '@/hooks/use-language'
import { showToast } from '@/services/toast'

export function SpecialtyScreen({ specialty }: { specialty: Specialty }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const { trainingMonths, rotations, regulationPage } = specialty
	const version = regulation.version[language]
	const quiz = quizzes.find(({ specialtyId }) => specialtyId === specialty.id)

	function openRegulation(): void {
		openURL(getRegulationPageUrl(regulationPage)).catch(() => showToast(t`The link could not be opened`))
	}

	return (
		<Screen header={<Header title={t`Training facts`} />}>
			<Text role="heading" variant="heading">
				{specialty.name[language]}
			</Text>
			<Section title={t`Working day`}>
				<Card>
					<Text>{specialty.workingDay[language]}</Text>
				</Card>
			</Section>
			<Section title={t`Training`}>
				<Card>
					<Text variant="heading" tone="accent">{t`At least ${trainingMonths} months`}</Text>
					{rotations.length > 0 ? (
						<BulletList icon={Repeat} items={rotations.map((rotation) => rotation[language])} />
					) : (
						<Text variant="secondary" tone="neutral">{t`No rotation is prescribed.`}</Text>
					)}
				</Card>
			</Section>
			<Section title={t`Source`}>
				<Card>
					<Column gap="xs">
						<Text variant="label">{regulation.title[language]}</Text>
						<Text
							variant="secondary"
							tone="neutral"
						>{`${regulation.publisher[language]} · ${regulation.country[language]}`}</Text>
						<Text variant="secondary" tone="neutral">{t`Version of ${version}, page ${regulationPage}`}</Text>
					</Column>
					<Button variant="secondary" label={t`Open the regulation`} onPress={openRegulation} />
					<Text
						variant="caption"
						tone="neutral"
					>{t`Opens in your browser. Only the regulations of your own state medical chamber are binding.`}</Text>
				</Card>
			</Section>
			{quiz && (
				<Section title={t`Quiz`}>
					<ListCard>
						<QuizRow quiz={quiz} />
					</ListCard>
				</Section>
			)}
		</Screen>
	)
}
