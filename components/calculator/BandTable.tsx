import { useLingui } from '@lingui/react/macro'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ListCard } from '@/components/ui/Card'
import { Row } from '@/components/ui/Layout'
import { Pill } from '@/components/ui/Pill'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useLanguage } from '@/hooks/use-language'
import { listBands } from '@/lib/calculation/bands'
import type { Calculator } from '@/lib/calculation/calculator'
import { formatBandRange } from '@/lib/report/band-ranges'
import { getUnit, getUnitLabel } from '@/lib/units/quantity'
import { spacing } from '@/styles/tokens'

export function BandTable({ calculator }: { calculator: Calculator }): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const { result, text } = calculator
	const groups = [...new Set(calculator.bands.map(({ group }) => group))]
	const unit =
		result.kind === 'number' ? getUnitLabel(getUnit(result.quantity, result.bandUnit), language) : ''

	return (
		<Section title={t`Possible results`}>
			{unit !== '' && <Text variant="secondary" tone="neutral">{t`In ${unit}`}</Text>}
			{groups.map((group) => (
				<Fragment key={group ?? ''}>
					{group !== undefined && (
						<Text variant="secondaryLabel">{text.bandGroups?.[group]?.[language]}</Text>
					)}
					<ListCard>
						{listBands(calculator, group).map((band, index) => {
							const range = formatBandRange(calculator, band)
							return (
								<Row key={index} isJustified accessible style={styles.row}>
									{range !== '' && (
										<Text variant="strong" style={styles.range}>
											{range}
										</Text>
									)}
									<Pill tone={band.severity} label={text.bands[band.key]?.label[language] ?? ''} />
								</Row>
							)
						})}
					</ListCard>
				</Fragment>
			))}
		</Section>
	)
}

const styles = StyleSheet.create({
	range: { flexShrink: 0, maxWidth: '50%' },
	row: { paddingHorizontal: spacing.l, paddingVertical: 10 },
})
