import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Pill } from '@/components/ui/Pill'
import { Touchable } from '@/components/ui/Touchable'
import { useLanguage } from '@/hooks/use-language'
import type { NumberInput } from '@/lib/calculation/input'
import type { NumberEntry } from '@/lib/calculation/number-entry'
import { appendUnit, getUnit } from '@/lib/units/quantity'

interface SuggestionsProps {
	input: NumberInput
	suggestions: readonly NumberEntry[]
	onAccept: (suggestion: NumberEntry) => void
}

export function Suggestions({ input, suggestions, onAccept }: SuggestionsProps): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	return suggestions.map((suggestion) => {
		const value = appendUnit(suggestion.text, getUnit(input.quantity, suggestion.unit), language)
		return (
			<Touchable key={value} onPress={() => onAccept(suggestion)} style={styles.suggestion}>
				<Pill tone="moderate" label={t`Did you mean ${value}?`} />
			</Touchable>
		)
	})
}

const styles = StyleSheet.create({
	suggestion: { flexDirection: 'row', alignItems: 'center' },
})
