import type { Band } from './calculator'
import { getOption, type ChoiceInput, type Inputs, type InputValues, type Option } from './input'
import type { InputRow, Severity } from './outcome'

/** An option of a single-choice classification, which is also its band. */
export interface ClassOption extends Option {
	readonly severity: Severity
	readonly tier?: string
}

export function createClassBands<Classes extends readonly ClassOption[]>(
	classes: Classes,
): (Pick<Band, 'severity' | 'symbol' | 'tier'> & { key: Classes[number]['value'] })[] {
	return classes.map(({ value, severity, symbol, tier }) => ({ key: value, severity, symbol, tier }))
}

/** Returns the class chosen for input `key`, with its criteria and those of the neighboring classes. */
export function classifyChoice<Key extends string>(
	inputs: Readonly<Record<NoInfer<Key>, ChoiceInput>>,
	values: InputValues,
	key: Key,
): { value: string; breakdown: InputRow<Key>[] } {
	const { options } = inputs[key]
	const selected = getOption(inputs[key], values[key])
	const neighbors = options.filter((_, index) => Math.abs(index - options.indexOf(selected)) === 1)
	return {
		value: selected.value,
		breakdown: [
			{ input: key, symbol: selected.symbol },
			...neighbors.map(({ value, symbol }) => ({ input: key, neighborOption: value, symbol })),
		],
	}
}

/** Returns one row for each answered input, with the symbol of its option. */
export function listAnswers<Definitions extends Inputs>(
	inputs: Definitions,
	values: InputValues,
): InputRow<keyof Definitions & string>[] {
	return Object.entries(inputs)
		.filter(([key]) => values[key] !== undefined)
		.map(([key, input]) =>
			input.kind === 'choice' ? { input: key, symbol: getOption(input, values[key]).symbol } : { input: key },
		)
}

/** Joins the symbols of `rows`: `T3 N1a M0`. */
export function joinSymbols(rows: readonly InputRow[]): string {
	return rows.flatMap(({ symbol }) => symbol ?? []).join(' ')
}
