import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Disclaimer } from '@/components/onboarding/Disclaimer'
import { Card } from '@/components/ui/Card'
import { Header } from '@/components/ui/Header'
import { Column, Row } from '@/components/ui/Layout'
import { Logo } from '@/components/ui/Logo'
import { Screen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { getAppVersion } from '@/services/app-info'

export function AboutScreen(): ReactNode {
	const { t } = useLingui()
	const version = getAppVersion()
	return (
		<Screen header={<Header title={t`About and disclaimer`} />}>
			<Row gap="l">
				<Logo size={56} />
				<Column isFlexible>
					<Text variant="heading">Gradus</Text>
					<Text variant="secondary" tone="neutral">{t`Version ${version}`}</Text>
				</Column>
			</Row>
			<Disclaimer />
			<Section title={t`How the content was made`}>
				<Card>
					<Text variant="secondary">{t`Every result comes from a fixed, published formula or table. The explanations, translations, drawings, quizzes and specialty profiles were written by a language model, and no clinician or native speaker has reviewed them.`}</Text>
				</Card>
			</Section>
			<Section title={t`Credits`}>
				<Card>
					<Text variant="secondary">{t`Each score belongs to its authors, who are cited with it. Icons: Lucide and Health Icons. Typefaces: Inter and Rubik.`}</Text>
				</Card>
			</Section>
		</Screen>
	)
}
