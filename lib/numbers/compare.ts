/** Absorbs floating-point error, and is far below any difference that a user can type. */
const TOLERANCE = 1e-9

export function isAtLeast(value: number, cutoff: number): boolean {
	return value >= cutoff - TOLERANCE
}

export function isAtMost(value: number, cutoff: number): boolean {
	return value <= cutoff + TOLERANCE
}

export function isAbove(value: number, cutoff: number): boolean {
	return !isAtMost(value, cutoff)
}

export function isBelow(value: number, cutoff: number): boolean {
	return !isAtLeast(value, cutoff)
}

export function isWithin(value: number, { min, max }: { min: number; max: number }): boolean {
	return isAtLeast(value, min) && isAtMost(value, max)
}
