import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { SwitchMark } from '@/components/ui/Marks'
import { useForm, useFormStore } from '@/hooks/use-form'
import { useFormNavigation } from '@/hooks/use-form-navigation'
import { useLanguage } from '@/hooks/use-language'
import { isNumberEntry } from '@/lib/calculation/entries'
import { hasDrawings } from '@/lib/calculation/input'
import { requireValue } from '@/lib/calculation/require-value'
import { editEntry } from '@/stores/form'
import { spacing } from '@/styles/tokens'
import { ChoiceField } from './ChoiceField'
import { FieldLabel } from './FieldLabel'
import { NumberField } from './NumberField'

/** Subscribes to its own entry, so an edit renders this field and not the form. */
export const Field = memo(function Field({ inputKey }: { inputKey: string }): ReactNode {
	const language = useLanguage()
	const form = useFormStore()
	const { fieldViews } = useFormNavigation()
	const entry = useForm(({ entries }) => entries[inputKey])
	const { calculator } = form.getState()
	const input = requireValue(calculator.inputs[inputKey])
	const text = requireValue(calculator.text.inputs[inputKey])
	const label = text.label[language]

	if (input.kind === 'boolean') {
		return (
			<ListRow
				role="switch"
				aria-label={label}
				accessibilityHint={text.hint?.[language]}
				aria-checked={entry === true}
				title={label}
				subtitle={text.hint?.[language]}
				trailing={<SwitchMark isChecked={entry === true} />}
				onPress={() => editEntry(form, inputKey, !entry)}
			/>
		)
	}
	return (
		<View
			ref={(view) => void fieldViews.set(inputKey, view)}
			collapsable={false}
			style={[styles.field, !hasDrawings(input) && styles.padded]}
		>
			<FieldLabel text={text} isOptional={input.isOptional} />
			{input.kind === 'choice' && (
				<ChoiceField
					input={input}
					text={text}
					selectedValue={entry}
					onChange={(value) => editEntry(form, inputKey, value)}
				/>
			)}
			{input.kind === 'number' && isNumberEntry(entry) && (
				<NumberField inputKey={inputKey} input={input} label={label} entry={entry} />
			)}
		</View>
	)
})

const styles = StyleSheet.create({
	field: { gap: spacing.s },
	padded: { paddingHorizontal: spacing.l, paddingVertical: spacing.m + 2 },
})
