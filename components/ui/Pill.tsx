import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '@/hooks/use-theme'
import type { Tone } from '@/styles/palettes'
import { radius, spacing } from '@/styles/tokens'
import { Text } from './Text'

interface PillProps {
	label: string
	tone?: Tone
	isSmall?: boolean
}

export function Pill({ label, tone = 'accent', isSmall }: PillProps): ReactNode {
	return (
		<View style={[styles.pill, { backgroundColor: usePalette().tones[tone].container }]}>
			<Text variant={isSmall ? 'captionLabel' : 'secondaryLabel'} tone={tone}>
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	pill: { flexShrink: 1, paddingHorizontal: spacing.m, paddingVertical: 5, borderRadius: radius.card },
})
