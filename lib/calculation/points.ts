import { sumNumbers } from '@/lib/numbers/arithmetic'
import { findRange, formatRange } from '@/lib/numbers/ranges'
import { convertFromSi } from '@/lib/units/convert'
import { getUnit } from '@/lib/units/quantity'
import {
	getOption,
	type Input,
	type Inputs,
	type InputValues,
	type NumberInput,
	type PointTable,
} from './input'
import type { InputRow } from './outcome'

type Score = Pick<InputRow, 'range'> & { readonly points: number }

function scoreNumber({ quantity }: NumberInput, siValue: number, { unit, ranges }: PointTable): Score {
	const range = findRange(ranges, convertFromSi(siValue, quantity, getUnit(quantity, unit).id))
	return { points: range.points, range: { text: formatRange(ranges, range), unit } }
}

function scoreInput(
	input: Input,
	value: InputValues[string],
	override?: number | PointTable,
): Score | undefined {
	if (value === undefined) return undefined
	if (typeof override === 'number') return { points: override }
	if (input.kind === 'number') {
		const table = override ?? input.points
		return table && scoreNumber(input, Number(value), table)
	}
	if (input.kind === 'choice') {
		const { points } = getOption(input, value)
		return points === undefined ? undefined : { points }
	}
	if (input.points === undefined) return undefined
	return { points: value ? input.points : (input.pointsIfNo ?? 0) }
}

/**
 * Adds up the points of every answered input that declares points, with one row for each.
 * `overrides` gives the points, or the point table, of inputs that depend on other answers.
 */
export function sumPoints<Definitions extends Inputs>(
	inputs: Definitions,
	values: InputValues,
	overrides: { readonly [Key in keyof Definitions]?: number | PointTable } = {},
): { value: number; breakdown: (InputRow<keyof Definitions & string> & Score)[] } {
	const breakdown = Object.entries(inputs).flatMap(([key, input]) => {
		const score = scoreInput(input, values[key], overrides[key])
		return score ? [{ input: key, ...score }] : []
	})
	return { value: sumNumbers(breakdown.map(({ points }) => points)), breakdown }
}
