import type { ReactNode } from 'react'
import { Column } from '@/components/ui/Layout'
import { RadioMark } from '@/components/ui/Marks'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { createThemedStyles } from '@/hooks/use-theme'
import { formatSigned } from '@/lib/numbers/format'
import { radius, spacing } from '@/styles/tokens'
import { formatOptionName, type ChoiceControlProps } from './choice-option'

export function RadioList({ label, options, selectedValue, onSelect }: ChoiceControlProps): ReactNode {
	const styles = useStyles()
	return (
		<Column role="radiogroup" aria-label={label}>
			{options.map((option) => {
				const isSelected = option.value === selectedValue
				const code = option.points === undefined ? option.symbol : formatSigned(option.points)
				return (
					<Touchable
						key={option.value}
						role="radio"
						aria-label={formatOptionName(option)}
						accessibilityHint={option.hint}
						aria-checked={isSelected}
						onPress={() => onSelect(option.value)}
						style={[styles.option, isSelected && styles.selected]}
					>
						<RadioMark isChecked={isSelected} />
						<Column isFlexible>
							<Text>{option.label}</Text>
							{option.hint !== undefined && (
								<Text variant="secondary" tone="neutral">
									{option.hint}
								</Text>
							)}
						</Column>
						{code !== undefined && (
							<Text variant="secondaryLabel" tone={isSelected ? 'accent' : 'neutral'}>
								{code}
							</Text>
						)}
					</Touchable>
				)
			})}
		</Column>
	)
}

const useStyles = createThemedStyles((palette) => ({
	option: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.m,
		marginHorizontal: -spacing.s,
		padding: spacing.s,
		borderRadius: radius.field,
	},
	selected: { backgroundColor: palette.accentContainer },
}))
