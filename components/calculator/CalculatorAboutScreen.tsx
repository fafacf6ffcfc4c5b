import { useLingui } from '@lingui/react/macro'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { CalculatorRow } from '@/components/home/CalculatorRow'
import { CitationList } from '@/components/result/CitationList'
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint'
import { BulletList } from '@/components/ui/BulletList'
import { Card, ListCard } from '@/components/ui/Card'
import { Header } from '@/components/ui/Header'
import { Column, Row } from '@/components/ui/Layout'
import { Pill } from '@/components/ui/Pill'
import { Screen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { listSummaries } from '@/content/calculators/summaries'
import { useLanguage } from '@/hooks/use-language'
import type { Calculator } from '@/lib/calculation/calculator'
import { formatCitation } from '@/lib/report/create-report'
import { BandTable } from './BandTable'

export function CalculatorAboutScreen({ calculator }: { calculator: Calculator }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const { text } = calculator
	return (
		<Screen header={<Header title={t`About and source`} />}>
			<Column gap="s">
				<Text role="heading" variant="heading">
					{text.name[language]}
				</Text>
				<Text tone="neutral">{text.purpose[language]}</Text>
				<Row>
					<Pill label={text.variant[language]} isSmall />
				</Row>
			</Column>
			<Section title={t`Who it is for`}>
				<Card>
					<Text variant="secondary">{text.population[language]}</Text>
				</Card>
			</Section>
			<Section title={t`Pitfalls`}>
				<Card>
					<BulletList
						icon={TriangleAlert}
						tone="moderate"
						items={text.pitfalls.map((pitfall) => pitfall[language])}
					/>
				</Card>
			</Section>
			<AfterFirstPaint>
				<BandTable calculator={calculator} />
				<Section title={t`Source`}>
					<CitationList citations={calculator.sources.map(formatCitation)} />
				</Section>
				<Section title={t`Related calculators`}>
					<ListCard>
						{listSummaries(calculator.relatedIds).map((related) => (
							<CalculatorRow key={related.id} summary={related} />
						))}
					</ListCard>
				</Section>
			</AfterFirstPaint>
		</Screen>
	)
}
