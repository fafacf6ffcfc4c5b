import { Children, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useTextWidth } from '@/hooks/use-text-width'
import { spacing } from '@/styles/tokens'

export const MIN_TWO_COLUMN_WIDTH = 340

interface StackProps extends ViewProps {
	gap?: keyof typeof spacing
	/** Takes the remaining space of its parent. */
	isFlexible?: boolean
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactNode {
	return <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />
}

interface RowProps extends StackProps {
	/** Moves children that do not fit to a new line. */
	isWrapping?: boolean
	/** Pushes the first and last child to the edges. */
	isJustified?: boolean
}

export function Row({ gap = 'm', isWrapping, isJustified, style, ...props }: RowProps): ReactNode {
	return (
		<Column
			gap={gap}
			style={[styles.row, isWrapping && styles.wrapping, isJustified && styles.justified, style]}
			{...props}
		/>
	)
}

/** Two equal columns, or one where the text is too large for two. */
export function Grid({ children, ...props }: ViewProps): ReactNode {
	const cellWidth = useTextWidth() >= MIN_TWO_COLUMN_WIDTH ? '50%' : '100%'
	return (
		<View style={styles.grid} {...props}>
			{Children.map(children, (child) => (
				<View style={[styles.cell, { width: cellWidth }]}>{child}</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	flexible: { flex: 1 },
	row: { flexDirection: 'row', alignItems: 'center' },
	wrapping: { flexWrap: 'wrap' },
	justified: { justifyContent: 'space-between' },
	grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
	cell: { padding: 5 },
})
