import type { Range } from '@/lib/numbers/ranges'
import type { Quantity } from '@/lib/units/quantity'
import type { Inputs, InputValues, Values } from './input'
import type { Outcome, Severity, StepOutcome } from './outcome'
import type { CalculatorText, CompleteText, TextKey } from './text'

export interface PointsResult {
	readonly kind: 'points'
	readonly min: number
	/** Omitted where the score has no fixed maximum. */
	readonly max?: number
	/** The smallest difference between two totals. Default: 1. */
	readonly step?: number
}

export interface NumberResult {
	readonly kind: 'number'
	readonly quantity: Quantity
	/** The publication's unit for the band cut-offs. Default: the SI unit. */
	readonly bandUnit?: string
	/** Display precision of a quantity with one unit. Default: that of the unit. */
	readonly decimals?: number
	/** Set where the source bands the rounded value. Only for a quantity with one unit. */
	readonly isRoundedBeforeBanding?: true
}

export interface ClassResult {
	readonly kind: 'class'
	/** Set where the classes are no progression. The result then has no scale. */
	readonly isUnordered?: true
}

/** A range of a numeric result, in ascending order, or a class. */
export interface Band extends Range {
	readonly key: string
	readonly severity: Severity
	/** Bands of one group form one list of ranges. The outcome's `bandGroup` selects it. */
	readonly group?: string
	/** Language-neutral code of a class, shown as the result. */
	readonly symbol?: string
	/** Adjacent classes of one tier share a segment of the scale: `III` for IIIA to IIIC. */
	readonly tier?: string
}

export interface Source {
	readonly citation: string
	readonly doi?: string
}

export interface WizardStep<StepValues = InputValues, Text = CalculatorText> {
	/** The step shows the inputs of this section. It may have none. */
	readonly section: TextKey<Text, 'sections'>
	/** A skipped step has no values, and its `compute` is not called. */
	readonly isSkippable?: true
	/** Receives the values of the preceding steps. */
	readonly isVisible?: (values: InputValues) => boolean
	/** Receives the values of this step and the preceding ones. */
	readonly compute: (values: StepValues) => StepOutcome<Text>
}

interface Definition<Definitions, Bands, Text, ComputeValues> {
	readonly id: string
	readonly inputs: Definitions
	readonly compute: (values: ComputeValues) => Outcome<NoInfer<Text>>
	readonly result: PointsResult | NumberResult | ClassResult
	readonly bands: Bands
	/** Makes the calculator a wizard. */
	readonly steps?: readonly WizardStep<ComputeValues, NoInfer<Text>>[]
	/** Adds the note to confirm the stage against the manual. */
	readonly isStaging?: true
	readonly sources: readonly [Source, ...Source[]]
	readonly relatedIds: readonly string[]
	readonly text: Text
}

export type Calculator = Definition<Inputs, readonly Band[], CalculatorText, InputValues>

/** Type-checks the inputs, compute function, bands and text of a calculator against each other. */
export function defineCalculator<
	const Definitions extends Inputs,
	const Bands extends readonly Band[],
	Text extends CompleteText<Definitions, Bands[number]>,
>(definition: Definition<Definitions, Bands, Text, NoInfer<Values<Definitions>>>): Calculator {
	// Erasing the specific types is safe: `compute` receives only values that passed `validateInputs`.
	return definition as unknown as Calculator
}
