import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/styles/tokens'
import { Button } from './Button'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Column } from './Layout'
import { Text } from './Text'

interface EmptyStateProps {
	icon: LucideIcon
	title: string
	message: string
	action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
	return (
		<Column gap="l" style={styles.container}>
			<IconTile size={64}>
				<Icon icon={icon} size={30} />
			</IconTile>
			<Column gap="s">
				<Text role="heading" variant="heading" isCentered>
					{title}
				</Text>
				<Text tone="neutral" isCentered>
					{message}
				</Text>
			</Column>
			{action && <Button {...action} />}
		</Column>
	)
}

const styles = StyleSheet.create({
	container: {
		alignItems: 'center',
		paddingTop: spacing.xxl,
		paddingBottom: spacing.m,
		paddingHorizontal: spacing.s,
	},
})
