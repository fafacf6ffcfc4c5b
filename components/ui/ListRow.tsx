import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTextWidth } from '@/hooks/use-text-width'
import { spacing } from '@/styles/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const MIN_DECORATED_WIDTH = 260

/** Gives its space to very large text, whose words would otherwise break. */
function Decoration({ children }: { children: ReactNode }): ReactNode {
	return useTextWidth() >= MIN_DECORATED_WIDTH && children
}

const chevron = (
	<Decoration>
		<Icon icon={ChevronRight} tone="neutral" size={18} isDirectional />
	</Decoration>
)

interface ListRowProps extends TouchableProps {
	title: ReactNode
	subtitle?: ReactNode
	leading?: ReactNode
	/** Default: a chevron. */
	trailing?: ReactNode
}

export function ListRow({
	title,
	subtitle,
	leading,
	trailing = chevron,
	style,
	children,
	...props
}: ListRowProps): ReactNode {
	return (
		<Touchable style={[styles.row, style]} {...props}>
			{leading && <Decoration>{leading}</Decoration>}
			<View style={styles.text}>
				<Text variant="label">{title}</Text>
				{subtitle !== undefined && (
					<Text variant="secondary" tone="neutral">
						{subtitle}
					</Text>
				)}
				{children}
			</View>
			{trailing}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	text: { flex: 1 },
	row: {
		minHeight: 56,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.m,
		paddingHorizontal: spacing.l,
		paddingVertical: spacing.m,
	},
})
