import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function LinkButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
	return (
		<Touchable aria-label={label} onPress={onPress} style={styles.link}>
			<Text variant="secondaryLabel" tone="accent">
				{label}
			</Text>
			<Text variant="secondaryLabel" tone="accent">
				›
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
})
