import type { Translated } from '@/lib/language/language'
import type { ChoiceInput, Inputs } from './input'

export const MODES = ['physician', 'patient'] as const

export type Mode = (typeof MODES)[number]

export type ModeText = Readonly<Record<Mode, Translated>>

type Dictionary<Value> = Readonly<Record<string, Value>>

export interface LabelText {
	readonly label: Translated
	readonly hint?: Translated
}

export interface InputText extends LabelText {
	readonly options?: Dictionary<LabelText>
}

export interface BandText extends ModeText {
	readonly label: Translated
}

export interface CalculatorText {
	readonly name: Translated
	/** For the header and the favourites row, where `name` is too long. */
	readonly shortName?: Translated
	/** Other names and abbreviations of the tool itself. */
	readonly aliases: Translated<readonly string[]>
	/** Conditions, symptoms and lay terms. */
	readonly keywords: Translated<readonly string[]>
	readonly purpose: Translated
	/** The variant or, for a staging tool, the system and its edition. */
	readonly variant: Translated
	readonly population: Translated
	readonly pitfalls: readonly Translated[]
	/** Shown above the inputs. */
	readonly formNote?: Translated
	/** Section headings, or the titles of wizard steps. */
	readonly sections?: Dictionary<Translated>
	readonly inputs: Dictionary<InputText>
	/** Labels and notes of breakdown rows, and findings of wizard steps. */
	readonly terms?: Dictionary<Translated>
	readonly bandGroups?: Dictionary<Translated>
	readonly bands: Dictionary<BandText>
	readonly alerts?: Dictionary<ModeText>
	/** Explanations of not-computable outcomes. */
	readonly reasons?: Dictionary<Translated>
}

type PropertyValues<Item, Property extends string> =
	Item extends Record<Property, infer Value extends string> ? Value : never

/** Requires `Property`, with a translation for every `Key`, unless there is no key. */
type RequiredDictionary<Property extends string, Key extends string> = [Key] extends [never]
	? unknown
	: Record<Property, Record<Key, Translated>>

/** Text with an entry for every input, option, section, band and band group of a calculator. */
export type CompleteText<Definitions extends Inputs, Band> = CalculatorText & {
	readonly inputs: {
		readonly [Key in keyof Definitions]: Definitions[Key] extends ChoiceInput
			? { readonly options: Record<Definitions[Key]['options'][number]['value'], LabelText> }
			: LabelText
	}
	readonly bands: Record<PropertyValues<Band, 'key'>, BandText>
} & RequiredDictionary<'sections', PropertyValues<Definitions[keyof Definitions], 'section'>> &
	RequiredDictionary<'bandGroups', PropertyValues<Band, 'group'>>

/** The keys of one dictionary in a calculator's text. */
export type TextKey<Text, Property extends keyof CalculatorText> = Property extends keyof Text
	? keyof NonNullable<Text[Property]> extends infer Key extends string | number
		? `${Key}`
		: never
	: never

/** What a list shows of a calculator without loading it. */
export interface CalculatorSummary extends Required<
	Pick<CalculatorText, 'name' | 'shortName' | 'aliases' | 'keywords' | 'purpose'>
> {
	readonly id: string
	/** The labels of the number inputs. */
	readonly measurements: Translated<readonly string[]>
}
