import { clampNumber, roundNumber } from './arithmetic'

const MAX_DECIMALS = 6
const FORMULA_SIGNIFICANT_DIGITS = 5

/** Formats with Western digits, a decimal point, a typographic minus and no trailing zeros. */
export function formatNumber(value: number, maxDecimals = MAX_DECIMALS): string {
	return String(roundNumber(value, maxDecimals)).replace('-', '−')
}

/** Like `formatNumber`, but keeps trailing zeros. */
export function formatFixed(value: number, decimals: number): string {
	return roundNumber(value, decimals).toFixed(decimals).replace('-', '−')
}

export function formatSigned(value: number, maxDecimals = MAX_DECIMALS): string {
	return `${roundNumber(value, maxDecimals) > 0 ? '+' : ''}${formatNumber(value, maxDecimals)}`
}

/** Returns the number of decimals at which `value` shows `digitCount` significant digits. */
export function countDecimalsFor(value: number, digitCount: number): number {
	if (value === 0) return 0
	const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1
	return clampNumber(digitCount - integerDigitCount, 0, MAX_DECIMALS)
}

/** Formats at `decimals`, or at more where `value` would keep fewer than `minDigitCount` significant digits. */
export function formatSignificant(value: number, decimals: number, minDigitCount = 1): string {
	return formatNumber(value, Math.max(decimals, countDecimalsFor(value, minDigitCount)))
}

/** Template tag for a formula in language-neutral notation. Rounds each number for display. */
export function formatFormula(parts: TemplateStringsArray, ...operands: number[]): string {
	const formattedOperands = operands.map((operand) =>
		formatNumber(operand, countDecimalsFor(operand, FORMULA_SIGNIFICANT_DIGITS)),
	)
	return parts.map((part, index) => part + (formattedOperands[index] ?? '')).join('')
}

export function formatPercent(fraction: number): string {
	return `${formatNumber(fraction * 100, 0)}%`
}
