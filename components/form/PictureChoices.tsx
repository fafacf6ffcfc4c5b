import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TouchableCard } from '@/components/ui/Card'
import { DrawingView } from '@/components/ui/DrawingView'
import { Column, Grid, Row } from '@/components/ui/Layout'
import { RadioMark } from '@/components/ui/Marks'
import { Text } from '@/components/ui/Text'
import { useLanguage } from '@/hooks/use-language'
import { spacing } from '@/styles/tokens'
import { formatOptionName, type ChoiceControlProps } from './choice-option'

export function PictureChoices({ label, options, selectedValue, onSelect }: ChoiceControlProps): ReactNode {
	const language = useLanguage()
	return (
		<Grid role="radiogroup" aria-label={label}>
			{options.map((option) => {
				const isSelected = option.value === selectedValue
				return (
					<TouchableCard
						key={option.value}
						role="radio"
						aria-label={formatOptionName(option)}
						accessibilityHint={option.drawing?.description[language]}
						aria-checked={isSelected}
						isSelected={isSelected}
						onPress={() => onSelect(option.value)}
						style={styles.card}
					>
						{option.drawing && <DrawingView drawing={option.drawing} />}
						<Column gap="xs" style={styles.caption}>
							<Row gap="xs" isJustified>
								<Text variant="subheading">{option.symbol}</Text>
								<RadioMark isChecked={isSelected} />
							</Row>
							<Text variant="secondaryLabel">{option.label}</Text>
							{option.hint !== undefined && (
								<Text variant="caption" tone="neutral">
									{option.hint}
								</Text>
							)}
						</Column>
					</TouchableCard>
				)
			})}
		</Grid>
	)
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: 0, padding: 6 },
	caption: { padding: 6, paddingTop: spacing.s },
})
