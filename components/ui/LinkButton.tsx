import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function LinkButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
	return (
		<Touchable aria-label={label} onPress={onPress} style={styles.link}>
			<Text variant="secondaryLabel" tone="accent">
				{label}
			</Text>
			<Icon icon={ChevronRight} size={16} isDirectional />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
})
