import type { Band } from './calculator'
import type { Inputs, InputValues, Values } from './input'

/** A row of a stage table. It lists the values that it accepts; an omitted input accepts any. */
export type StageGroup<Definitions extends Inputs, Stage extends string> = { readonly stage: Stage } & {
	readonly [Key in keyof Definitions]?: readonly Values<Definitions>[Key][]
}

/** Returns the stage of the first row of `table` that accepts `values`. */
export function findStage<Stage extends string>(
	table: readonly { readonly stage: Stage }[],
	values: InputValues,
): Stage | undefined {
	const acceptsValues = (group: object): boolean =>
		Object.entries(group).every(([key, accepted]) => key === 'stage' || accepted.includes(values[key]))
	return table.find(acceptsValues)?.stage
}

/** Creates neutral bands. The tier is the numeral that a stage starts with. */
export function createStageBands<Stage extends string>(
	stages: readonly Stage[],
): (Pick<Band, 'severity' | 'symbol' | 'tier'> & { key: Stage })[] {
	return stages.map((stage) => ({
		key: stage,
		symbol: stage,
		severity: 'neutral',
		tier: /^(?:0|IV|I{1,3})/.exec(stage)?.[0],
	}))
}

/** Creates options whose symbol is the capitalized value: `t4a` gives `T4a`. */
export function createTnmOptions<const Value extends string>(
	values: readonly Value[],
): { value: Value; symbol: string }[] {
	return values.map((value) => ({ value, symbol: value.charAt(0).toUpperCase() + value.slice(1) }))
}
