import { isAbove, isAtLeast } from './compare'
import { formatNumber } from './format'

/**
 * One range of an ascending list. It runs from its lower bound to that of the next range, so a
 * list has no gap or overlap. The first range has no bound.
 */
export interface Range {
	/** Inclusive lower bound. */
	readonly from?: number
	/** Exclusive lower bound. */
	readonly above?: number
}

/** The values that a rounded or counted result can take. */
export interface DiscreteScale {
	readonly step: number
	readonly min?: number
	readonly max?: number
}

function reachesRange(value: number, { from, above }: Range): boolean {
	if (from !== undefined) return isAtLeast(value, from)
	return above === undefined || isAbove(value, above)
}

export function findRange<Item extends Range>(ranges: readonly Item[], value: number): Item {
	const range = ranges.findLast((candidate) => reachesRange(value, candidate))
	if (!range) throw new RangeError(`No range contains value ${value}`)
	return range
}

/** Formats `range`, an element of `ranges`, for continuous values: `<6.5`, `6.5–<8`, `≥25`. */
export function formatRange(ranges: readonly Range[], range: Range): string {
	const next = ranges[ranges.indexOf(range) + 1]
	const lowerBound = range.from ?? range.above
	const upperBound = next?.from ?? next?.above
	const excludesLower = range.above !== undefined
	const excludesUpper = next?.from !== undefined

	if (lowerBound === undefined) {
		return upperBound === undefined ? '' : `${excludesUpper ? '<' : '≤'}${formatNumber(upperBound)}`
	}
	if (upperBound === undefined) return `${excludesLower ? '>' : '≥'}${formatNumber(lowerBound)}`
	if (lowerBound === upperBound) return formatNumber(lowerBound)
	return `${excludesLower ? '>' : ''}${formatNumber(lowerBound)}–${excludesUpper ? '<' : ''}${formatNumber(upperBound)}`
}

/** Formats `range`, an element of `ranges`, by its first and last value on `scale`: `0–1`, `2`, `≥3`. */
export function formatDiscreteRange(ranges: readonly Range[], range: Range, scale: DiscreteScale): string {
	const getFirstValue = ({ from, above }: Range = {}): number | undefined =>
		above === undefined ? from : above + scale.step
	const first = getFirstValue(range) ?? scale.min
	const nextFirst = getFirstValue(ranges[ranges.indexOf(range) + 1])
	const last = nextFirst === undefined ? scale.max : nextFirst - scale.step

	if (first === undefined) return last === undefined ? '' : `≤${formatNumber(last)}`
	if (last === undefined) return `≥${formatNumber(first)}`
	if (isAtLeast(first, last)) return formatNumber(first)
	// A minus before a dash is hard to read, and the lowest range needs no lower bound.
	return first < 0 && range === ranges[0]
		? `≤${formatNumber(last)}`
		: `${formatNumber(first)}–${formatNumber(last)}`
}
