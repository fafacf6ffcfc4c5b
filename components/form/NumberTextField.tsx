import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TextField } from '@/components/ui/TextField'
import { MAX_NUMBER_LENGTH, normalizeDigits } from '@/lib/numbers/parse'

/** Longer than any number, so that pasted text is refused and never cut down to a valid value. */
const MAX_TEXT_LENGTH = MAX_NUMBER_LENGTH * 4

export function NumberTextField({
	onChangeText,
	style,
	...props
}: ComponentProps<typeof TextField>): ReactNode {
	return (
		<TextField
			inputMode="decimal"
			maxLength={MAX_TEXT_LENGTH}
			onChangeText={(text) => onChangeText?.(normalizeDigits(text))}
			style={[styles.number, style]}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({
	number: { writingDirection: 'ltr' },
})
