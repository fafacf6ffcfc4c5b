import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { useLanguage } from '@/hooks/use-language'
import { hasDrawings, type ChoiceInput } from '@/lib/calculation/input'
import { requireValue } from '@/lib/calculation/require-value'
import type { InputText } from '@/lib/calculation/text'
import { formatOptionName, type ChoiceControlProps, type ChoiceOption } from './choice-option'
import { PictureChoices } from './PictureChoices'
import { RadioList } from './RadioList'

const MAX_SEGMENT_COUNT = 3
const MAX_SEGMENTED_TEXT_LENGTH = 30
const MAX_SYMBOLS_PER_ROW = 6

function fitsSegments(options: readonly ChoiceOption[]): boolean {
	const textLength = options.map(({ label }) => label).join('').length
	const hasDetails = options.some(({ hint, symbol }) => hint ?? symbol)
	return options.length <= MAX_SEGMENT_COUNT && textLength <= MAX_SEGMENTED_TEXT_LENGTH && !hasDetails
}

/** The caption keeps its line while nothing is chosen, so that a tap does not move the form. */
function SymbolChoices({ options, ...props }: ChoiceControlProps): ReactNode {
	const segments = options.map((option) => ({
		value: option.value,
		label: option.symbol ?? option.label,
		accessibilityLabel: formatOptionName(option),
	}))
	const rowCount = Math.ceil(options.length / MAX_SYMBOLS_PER_ROW)
	const selected = options.find(({ value }) => value === props.selectedValue)
	return (
		<>
			<SegmentedControl segments={segments} columnCount={Math.ceil(options.length / rowCount)} {...props} />
			<Text variant="secondary" tone="accent" style={styles.caption}>
				{selected ? [selected.label, selected.hint].filter(Boolean).join(' · ') : '\u00a0'}
			</Text>
		</>
	)
}

interface ChoiceFieldProps {
	input: ChoiceInput
	text: InputText
	selectedValue: unknown
	onChange: (value: string | null) => void
}

export function ChoiceField({ input, text, selectedValue, onChange }: ChoiceFieldProps): ReactNode {
	const language = useLanguage()
	const options = input.options.map((option) => {
		const { label, hint } = requireValue(text.options?.[option.value])
		return { ...option, label: label[language], hint: hint?.[language] }
	})

	/** A second tap clears an optional choice. */
	function selectOption(value: string): void {
		if (value !== selectedValue) onChange(value)
		else if (input.isOptional) onChange(null)
	}

	const props = { label: text.label[language], selectedValue, onSelect: selectOption }
	if (hasDrawings(input)) return <PictureChoices options={options} {...props} />
	if (input.isCompact) return <SymbolChoices options={options} {...props} />
	if (fitsSegments(options)) return <SegmentedControl segments={options} {...props} />
	return <RadioList options={options} {...props} />
}

const styles = StyleSheet.create({
	caption: { marginTop: -4, marginBottom: -8 },
})
