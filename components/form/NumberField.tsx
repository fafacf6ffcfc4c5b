import { useLingui } from '@lingui/react/macro'
import Diff from 'lucide-react-native/icons/diff'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { FieldFrame } from '@/components/ui/TextField'
import { useStores } from '@/hooks/use-app-context'
import { useFieldFocus } from '@/hooks/use-field-focus'
import { useForm, useFormStore } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useLanguage } from '@/hooks/use-language'
import type { NumberInput } from '@/lib/calculation/input'
import {
	createNumberEntry,
	findVisibleError,
	getDisplayLimits,
	getDisplayText,
	switchUnit,
	type NumberEntry,
} from '@/lib/calculation/number-entry'
import { listLikelierEntries } from '@/lib/calculation/unit-mismatch'
import { getUnit, getUnitLabel } from '@/lib/units/quantity'
import { editEntry, reformatEntry } from '@/stores/form'
import { selectNextNumberKey } from '@/stores/form-selectors'
import { rememberUnit } from '@/stores/settings'
import { spacing } from '@/styles/tokens'
import { NumberError } from './NumberError'
import { NumberTextField } from './NumberTextField'
import { Suggestions } from './Suggestions'
import { UnitToggle } from './UnitToggle'

interface NumberFieldProps {
	inputKey: string
	input: NumberInput
	label: string
	entry: NumberEntry
}

export function NumberField({ inputKey, input, label, entry }: NumberFieldProps): ReactNode {
	const { t } = useLingui()
	const language = useLanguage()
	const form = useFormStore()
	const { settings } = useStores()
	const { textInputs } = useFormNavigation()
	const nextKey = useForm((state) => selectNextNumberKey(state, inputKey))

	const { quantity } = input
	const text = getDisplayText(input, entry)
	const { isFocused, isTyping, focusHandlers } = useFieldFocus(text)
	const unitLabel = getUnitLabel(getUnit(quantity, entry.displayUnit), language)
	const error = findVisibleError(input, entry, isTyping)
	const canBeNegative = getDisplayLimits(input, entry.displayUnit).min < 0

	function changeText(newText: string): void {
		editEntry(form, inputKey, createNumberEntry(newText, entry.displayUnit))
	}

	function changeUnit(unitId: string): void {
		reformatEntry(form, inputKey, switchUnit(input, entry, unitId))
		rememberUnit(settings, quantity.id, unitId)
	}

	function acceptSuggestion(suggestion: NumberEntry): void {
		editEntry(form, inputKey, suggestion)
		rememberUnit(settings, quantity.id, suggestion.unit)
	}

	return (
		<>
			<FieldFrame isFocused={isFocused} isInvalid={error !== undefined} style={styles.frame}>
				{canBeNegative && (
					<IconButton
						icon={Diff}
						label={t`Change sign`}
						onPress={() => changeText(/^[-−]/.test(text) ? text.slice(1) : `-${text}`)}
					/>
				)}
				<NumberTextField
					ref={(textInput) => void textInputs.set(inputKey, textInput)}
					aria-label={label}
					accessibilityHint={unitLabel}
					value={text}
					onChangeText={changeText}
					{...focusHandlers}
					returnKeyType={nextKey ? 'next' : 'done'}
					inputAccessoryViewButtonLabel={nextKey ? t`Next` : t`Done`}
					submitBehavior={nextKey ? 'submit' : 'blurAndSubmit'}
					onSubmitEditing={() => nextKey && textInputs.get(nextKey)?.focus()}
				/>
				{quantity.units.length > 1 ? (
					<UnitToggle name={label} quantity={quantity} unitId={entry.displayUnit} onSelect={changeUnit} />
				) : (
					<Text variant="secondary" tone="neutral" style={styles.unit}>
						{unitLabel}
					</Text>
				)}
			</FieldFrame>
			{error && (
				<NumberError input={input} unitId={entry.displayUnit} error={error} onAccept={acceptSuggestion} />
			)}
			<Suggestions
				input={input}
				suggestions={listLikelierEntries(input, entry, isTyping)}
				onAccept={acceptSuggestion}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	frame: { flexWrap: 'wrap', justifyContent: 'flex-end' },
	unit: { paddingEnd: spacing.m },
})
