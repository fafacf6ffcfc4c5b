import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Tone } from '@/styles/palettes'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface BulletListProps {
	items: readonly string[]
	icon: LucideIcon
	tone?: Tone
}

export function BulletList({ items, icon, tone }: BulletListProps): ReactNode {
	return (
		<Column gap="s">
			{items.map((item) => (
				<Row key={item} style={styles.item}>
					<Icon icon={icon} tone={tone} size={20} />
					<Text variant="secondary">{item}</Text>
				</Row>
			))}
		</Column>
	)
}

const styles = StyleSheet.create({
	item: { alignItems: 'flex-start' },
})
