import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { TouchableCard } from './Card'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { CheckboxMark, RadioMark } from './Marks'
import { Text } from './Text'

interface ChoiceCardProps {
	label: string
	description?: string
	icon?: LucideIcon
	role?: 'radio' | 'checkbox'
	isChecked: boolean
	onPress: () => void
}

export function ChoiceCard({
	label,
	description,
	icon,
	role = 'radio',
	isChecked,
	onPress,
}: ChoiceCardProps): ReactNode {
	const Mark = role === 'radio' ? RadioMark : CheckboxMark
	return (
		<TouchableCard
			role={role}
			aria-label={label}
			accessibilityHint={description}
			aria-checked={isChecked}
			isSelected={isChecked}
			onPress={onPress}
		>
			<Row>
				{icon && <Icon icon={icon} size={26} />}
				<Column isFlexible>
					<Text variant="label">{label}</Text>
					{description !== undefined && (
						<Text variant="secondary" tone="neutral">
							{description}
						</Text>
					)}
				</Column>
				<Mark isChecked={isChecked} />
			</Row>
		</TouchableCard>
	)
}
