import { formatSignificant } from '@/lib/numbers/format'
import { getUnit, type Quantity } from './quantity'

const MIN_SIGNIFICANT_DIGITS = 2

export function convertToSi<UnitId extends string>(
	value: number,
	quantity: Quantity<UnitId>,
	unitId: NoInfer<UnitId>,
): number {
	const { factor, offset = 0 } = getUnit(quantity, unitId)
	return value * factor + offset
}

export function convertFromSi<UnitId extends string>(
	siValue: number,
	quantity: Quantity<UnitId>,
	unitId: NoInfer<UnitId>,
): number {
	const { factor, offset = 0 } = getUnit(quantity, unitId)
	return (siValue - offset) / factor
}

/** Formats `siValue` at the precision of the unit, or a higher one if a small value would lose its digits. */
export function formatInUnit(
	siValue: number,
	quantity: Quantity,
	unitId: string,
	minDigitCount = MIN_SIGNIFICANT_DIGITS,
): string {
	const value = convertFromSi(siValue, quantity, unitId)
	const { decimals } = getUnit(quantity, unitId)
	return formatSignificant(value, decimals, minDigitCount)
}
