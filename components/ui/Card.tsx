import { Children, isValidElement, memo, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/styles/tokens'
import { Touchable, type TouchableProps } from './Touchable'

export function Card({ style, ...props }: ViewProps): ReactNode {
	const styles = useStyles()
	return <View style={[styles.surface, styles.padded, style]} {...props} />
}

export function TouchableCard({
	isSelected,
	style,
	...props
}: TouchableProps & { isSelected?: boolean }): ReactNode {
	const styles = useStyles()
	return (
		<Touchable style={[styles.surface, styles.padded, isSelected && styles.selected, style]} {...props} />
	)
}

const Divider = memo(function Divider(): ReactNode {
	return <View style={useStyles().divider} />
})

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
	const styles = useStyles()
	return (
		<View style={[styles.surface, styles.list]}>
			{Children.toArray(children)
				.filter(isValidElement)
				.flatMap((child, index) => (index === 0 ? child : [<Divider key={`divider${child.key}`} />, child]))}
		</View>
	)
}

const useStyles = createThemedStyles((palette) => ({
	surface: {
		backgroundColor: palette.surface,
		borderWidth: 1,
		borderColor: palette.border,
		borderRadius: radius.card,
	},
	padded: { padding: spacing.l, gap: spacing.m },
	selected: {
		backgroundColor: palette.accentContainer,
		borderColor: palette.accent,
		boxShadow: `0 0 0 1px ${palette.accent}`,
	},
	list: { overflow: 'hidden' },
	divider: { height: 1, marginHorizontal: spacing.l, backgroundColor: palette.border },
}))
