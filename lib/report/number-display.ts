import { getResultDecimals } from '@/lib/calculation/bands'
import type { Band, NumberResult } from '@/lib/calculation/calculator'
import { roundNumber } from '@/lib/numbers/arithmetic'
import { isAbove } from '@/lib/numbers/compare'
import { formatFixed, formatNumber } from '@/lib/numbers/format'
import { findRange } from '@/lib/numbers/ranges'
import { convertFromSi, convertToSi } from '@/lib/units/convert'
import { getUnit } from '@/lib/units/quantity'

const MAX_DECIMALS = 8

interface NumberDisplayRequest {
	definition: NumberResult
	siValue: number
	unitId: string
	bands: readonly Band[]
	band: Band
}

/** Converts the cut-offs of `bands` to unit `unitId`. Published cut-offs are not rounded. */
function convertBands(
	{ definition, bands, unitId }: NumberDisplayRequest,
	decimals: number,
): readonly Band[] {
	const { quantity } = definition
	const bandUnitId = getUnit(quantity, definition.bandUnit).id
	if (bandUnitId === unitId) return bands

	const convertCutoff = (cutoff?: number): number | undefined =>
		cutoff === undefined
			? undefined
			: roundNumber(convertFromSi(convertToSi(cutoff, quantity, bandUnitId), quantity, unitId), decimals)
	return bands.map((band) => ({ ...band, from: convertCutoff(band.from), above: convertCutoff(band.above) }))
}

/**
 * Formats a result and its cut-offs. Adds decimals while the rounded value would lie in another
 * band (a BMI of 24.96 is not "25.0, normal") or would be a false 0.
 */
export function formatNumberResult(request: NumberDisplayRequest): { value: string; cutoffs: string[] } {
	const { definition, siValue, unitId, bands, band } = request
	const value = convertFromSi(siValue, definition.quantity, unitId)

	function isMisleading(decimals: number): boolean {
		const rounded = roundNumber(value, decimals)
		const shownBands = convertBands(request, decimals)
		const isFalseZero = rounded === 0 && isAbove(Math.abs(value), 0)
		return isFalseZero || shownBands.indexOf(findRange(shownBands, rounded)) !== bands.indexOf(band)
	}

	let decimals = getResultDecimals(definition, unitId)
	while (decimals < MAX_DECIMALS && isMisleading(decimals)) decimals++

	return {
		value: formatFixed(value, decimals),
		cutoffs: convertBands(request, decimals)
			.flatMap(({ from, above }) => from ?? above ?? [])
			.map((cutoff) => formatNumber(cutoff)),
	}
}
