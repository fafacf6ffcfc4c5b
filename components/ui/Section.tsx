import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/styles/tokens'
import { Column } from './Layout'
import { Text } from './Text'

export function SectionLabel({ children }: { children: string }): ReactNode {
	return (
		<Text role="heading" variant="sectionLabel" tone="neutral">
			{children}
		</Text>
	)
}

export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
	return (
		<Column gap="s" style={title !== undefined && styles.titled}>
			{title !== undefined && <SectionLabel>{title}</SectionLabel>}
			{children}
		</Column>
	)
}

const styles = StyleSheet.create({
	titled: { paddingTop: spacing.s },
})
