import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface ConfirmSheetProps {
	title: string
	message: string
	confirmLabel: string
	onConfirm: () => void
	onClose: () => void
}

export function ConfirmSheet({
	title,
	message,
	confirmLabel,
	onConfirm,
	onClose,
}: ConfirmSheetProps): ReactNode {
	const { t } = useLingui()
	function confirmAndClose(): void {
		onClose()
		onConfirm()
	}
	return (
		<Sheet title={title} onClose={onClose}>
			<Text tone="neutral">{message}</Text>
			<Button variant="danger" label={confirmLabel} onPress={confirmAndClose} />
			<Button variant="secondary" label={t`Cancel`} onPress={onClose} />
		</Sheet>
	)
}
