import type { Option } from '@/lib/calculation/input'

/** An option with its text in the current language. */
export interface ChoiceOption extends Option {
	label: string
	hint?: string
}

export interface ChoiceControlProps {
	label: string
	options: readonly ChoiceOption[]
	selectedValue: unknown
	onSelect: (value: string) => void
}

export function formatOptionName({ symbol, label }: ChoiceOption): string {
	return symbol === undefined || symbol === label ? label : `${symbol} · ${label}`
}
