import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '@/hooks/use-theme'
import type { Tone } from '@/styles/palettes'
import { radius, spacing } from '@/styles/tokens'
import { Icon } from './Icon'
import { Column } from './Layout'
import { Text } from './Text'

interface NoticeProps {
	icon?: LucideIcon
	tone?: Tone
	title?: string
	message?: string
	children?: ReactNode
}

export function Notice({ icon, tone = 'moderate', title, message, children }: NoticeProps): ReactNode {
	return (
		<View style={[styles.notice, { backgroundColor: usePalette().tones[tone].container }]}>
			{icon && <Icon icon={icon} tone={tone} size={20} />}
			<Column gap="xs" isFlexible>
				{title !== undefined && (
					<Text variant="label" tone={tone}>
						{title}
					</Text>
				)}
				{message !== undefined && (
					<Text variant="secondary" tone={tone}>
						{message}
					</Text>
				)}
				{children}
			</Column>
		</View>
	)
}

const styles = StyleSheet.create({
	notice: { flexDirection: 'row', gap: spacing.m, padding: spacing.l, borderRadius: radius.card },
})
