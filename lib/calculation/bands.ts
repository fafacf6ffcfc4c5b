import { roundNumber } from '@/lib/numbers/arithmetic'
import { findRange } from '@/lib/numbers/ranges'
import { convertFromSi } from '@/lib/units/convert'
import { getUnit } from '@/lib/units/quantity'
import type { Band, Calculator, NumberResult } from './calculator'
import type { Computed } from './outcome'

export function listBands({ bands }: Calculator, group?: string): Band[] {
	return bands.filter((band) => band.group === group)
}

export function getResultDecimals(result: NumberResult, unitId?: string): number {
	return result.decimals ?? getUnit(result.quantity, unitId).decimals
}

function convertToBandValue(result: NumberResult, siValue: number): number {
	const value = convertFromSi(siValue, result.quantity, getUnit(result.quantity, result.bandUnit).id)
	return result.isRoundedBeforeBanding ? roundNumber(value, getResultDecimals(result)) : value
}

export function findBand(calculator: Calculator, { value, labelKey, bandGroup }: Computed): Band {
	const { id, result } = calculator
	const bands = listBands(calculator, bandGroup)

	if (typeof value === 'string') {
		const band = bands.find(({ key }) => key === (labelKey ?? value))
		if (!band) throw new RangeError(`Calculator "${id}" has no band "${labelKey ?? value}"`)
		return band
	}
	if (!Number.isFinite(value)) throw new RangeError(`Calculator "${id}" computed ${value}`)
	return findRange(bands, result.kind === 'number' ? convertToBandValue(result, value) : value)
}
