import type { Quantity } from '@/lib/units/quantity'
import type { CalculatorText, TextKey } from './text'

export type Severity = 'neutral' | 'low' | 'moderate' | 'high' | 'critical'

/** The end of a row. A row sets at most one of `points`, `factor`, `amount`, `symbol` and `isMet`. */
export interface RowValue {
	/** Shown with its sign: `+2`. */
	readonly points?: number
	/** Shown as a multiplier: `× 0.524`. */
	readonly factor?: number
	/** A plain number or, with `quantity`, an SI value that is shown in the user's unit. */
	readonly amount?: number
	readonly quantity?: Quantity
	/** Precision of `amount`. Default: that of the unit, or 2 without a quantity. */
	readonly decimals?: number
	readonly symbol?: string
	/** Shown as Met or Not met. */
	readonly isMet?: boolean
	/** The arithmetic of this row with the user's numbers, from `formatFormula`. */
	readonly formula?: string
}

/** Labelled with an input and the user's answer. */
export interface InputRow<InputKey = string> extends RowValue {
	readonly input: InputKey
	/** Describes this option of the input, for comparison, instead of the answer. */
	readonly neighborOption?: string
	/** The range of a point table that contains the answer. */
	readonly range?: { readonly text: string; readonly unit?: string }
}

export interface TermRow<TermKey = string> extends RowValue {
	readonly term: TermKey
}

export type Row<Text = CalculatorText> = (
	InputRow<TextKey<Text, 'inputs'>> | TermRow<TextKey<Text, 'terms'>>
) & { readonly note?: TextKey<Text, 'terms'> }

export interface NotComputable<Text = CalculatorText> {
	readonly reason: TextKey<Text, 'reasons'>
}

export interface Computed<Text = CalculatorText> {
	/** A number (unrounded, in the SI unit of the result quantity), or the key of a class. */
	readonly value: number | string
	/** Only for a class whose `value` is a composed code, such as `DDDR`, and not a band key. */
	readonly labelKey?: TextKey<Text, 'bands'>
	/** Selects the cut-offs where they depend on the inputs. */
	readonly bandGroup?: TextKey<Text, 'bandGroups'>
	readonly breakdown: readonly Row<Text>[]
	/** Language-neutral shorthand, such as `E3 V4 M5` or `T3 N1a M0`. */
	readonly notation?: string
	readonly secondaryValues?: readonly Row<Text>[]
	/** Warnings that hold at any value. */
	readonly alerts?: readonly TextKey<Text, 'alerts'>[]
}

/** What a compute function returns: keys of `Text` and numbers, never sentences. */
export type Outcome<Text = CalculatorText> = Computed<Text> | NotComputable<Text>

export interface StepFinding<Text = CalculatorText> {
	readonly finding: TextKey<Text, 'terms'>
	readonly severity: Severity
	readonly rows: readonly Row<Text>[]
}

/** The intermediate result of a wizard step. A reason blocks the next step. */
export type StepOutcome<Text = CalculatorText> = StepFinding<Text> | NotComputable<Text>
