export function sumNumbers(values: readonly number[]): number {
	return values.reduce((total, value) => total + value, 0)
}

export function clampNumber(value: number, min: number, max: number): number {
	return Math.min(Math.max(value, min), max)
}

/** Returns `value` × 10^`decimals` without the binary representation error (1.005 gives 100.5). */
function shiftDecimalPoint(value: number, decimals: number): number {
	return Number((value * 10 ** decimals).toPrecision(13))
}

/** Rounds half away from zero. */
export function roundNumber(value: number, decimals = 0): number {
	const magnitude = Math.round(shiftDecimalPoint(Math.abs(value), decimals)) / 10 ** decimals
	return value < 0 && magnitude > 0 ? -magnitude : magnitude
}

export function roundUp(value: number, decimals: number): number {
	return Math.ceil(shiftDecimalPoint(value, decimals)) / 10 ** decimals
}

export function roundDown(value: number, decimals: number): number {
	return Math.floor(shiftDecimalPoint(value, decimals)) / 10 ** decimals
}
