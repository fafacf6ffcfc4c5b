import type { Drawing } from '@/lib/drawing/drawing'
import type { Range } from '@/lib/numbers/ranges'
import type { Quantity } from '@/lib/units/quantity'

/** Validated values by input key. Numbers are in the SI unit of their quantity. */
export type InputValues = Readonly<Record<string, number | string | boolean | undefined>>

interface BaseInput {
	/** Key of the section heading, or of the wizard step, that this input belongs to. */
	readonly section?: string
	/** Receives the values of the preceding inputs. A hidden input has no value. */
	readonly isVisible?: (values: InputValues) => boolean
	readonly isOptional?: true
}

export interface BooleanInput extends BaseInput {
	readonly kind: 'boolean'
	/** Points for Yes. */
	readonly points?: number
	/** Points for No. Default: 0. */
	readonly pointsIfNo?: number
}

export interface Option {
	readonly value: string
	readonly points?: number
	/** Language-neutral code, such as `T3` or `IIa`. */
	readonly symbol?: string
	readonly drawing?: Drawing
}

export interface ChoiceInput extends BaseInput {
	readonly kind: 'choice'
	readonly options: readonly Option[]
	/** Shows the options as one row of their symbols. */
	readonly isCompact?: true
}

export interface PointTable {
	/** The publication's unit for the bounds. Default: the SI unit. */
	readonly unit?: string
	readonly ranges: readonly (Range & { readonly points: number })[]
}

export interface NumberInput extends BaseInput {
	readonly kind: 'number'
	readonly quantity: Quantity
	/** Replace the limits of the quantity, in its SI unit. */
	readonly min?: number
	readonly max?: number
	readonly points?: PointTable
}

export type Input = BooleanInput | ChoiceInput | NumberInput

/** Inputs by key, in form order. */
export type Inputs = Readonly<Record<string, Input>>

type RequiredValue<Definition> = Definition extends ChoiceInput
	? Definition['options'][number]['value']
	: Definition extends NumberInput
		? number
		: boolean

/** The typed values of `Definitions`, as a compute function receives them. */
export type Values<Definitions extends Inputs> = {
	readonly [Key in keyof Definitions]: Definitions[Key] extends { isOptional: true } | { isVisible: unknown }
		? RequiredValue<Definitions[Key]> | undefined
		: RequiredValue<Definitions[Key]>
}

export function getOption(input: ChoiceInput, value: InputValues[string]): Option {
	const option = input.options.find((candidate) => candidate.value === value)
	if (!option) throw new RangeError(`Choice input has no option "${value}"`)
	return option
}

export function hasDrawings(input: Input | undefined): boolean {
	return input?.kind === 'choice' && input.options.some(({ drawing }) => drawing)
}
