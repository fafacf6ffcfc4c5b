import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/styles/tokens'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value extends string> {
	label: string
	segments: readonly { value: Value; label: string; accessibilityLabel?: string }[]
	selectedValue: unknown
	onSelect: (value: Value) => void
	/** Lays the segments out in rows of this many equal columns. */
	columnCount?: number
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
	const { label, segments, selectedValue, onSelect, columnCount } = props
	const styles = useStyles()
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{segments.map((segment) => {
				const isSelected = segment.value === selectedValue
				return (
					<Touchable
						key={segment.value}
						role="radio"
						aria-label={segment.accessibilityLabel ?? segment.label}
						aria-checked={isSelected}
						onPress={() => onSelect(segment.value)}
						style={[
							styles.segment,
							columnCount !== undefined && { flexBasis: `${Math.floor(100 / columnCount)}%` },
						]}
					>
						<View
							style={[
								styles.thumb,
								columnCount === undefined && styles.paddedThumb,
								isSelected && styles.selectedThumb,
							]}
						>
							<Text variant="secondaryLabel" tone={isSelected ? 'accent' : 'neutral'} isCentered>
								{segment.label}
							</Text>
						</View>
					</Touchable>
				)
			})}
		</View>
	)
}

const useStyles = createThemedStyles((palette) => ({
	track: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		maxWidth: '100%',
		borderRadius: radius.field,
		backgroundColor: palette.surfaceMuted,
	},
	segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
	thumb: {
		flexGrow: 1,
		justifyContent: 'center',
		paddingVertical: spacing.xs,
		borderRadius: radius.thumb,
		borderWidth: 1,
		borderColor: 'transparent',
	},
	paddedThumb: { paddingHorizontal: 6 },
	selectedThumb: { backgroundColor: palette.surface, borderColor: palette.accent },
}))
