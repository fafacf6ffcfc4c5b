import { isBelow } from '@/lib/numbers/compare'
import { formatFormula } from '@/lib/numbers/format'

/** A power function whose exponent changes at `knot`. For creatinine, `knot` is κ and `exponentBelow` is α. */
interface Spline {
	readonly knot: number
	readonly exponentBelow: number
	readonly exponentAbove: number
}

/** Returns the factor of creatinine or cystatin C. `concentration` and `knot` are in `unit`. */
export function computeMarkerTerm(
	concentration: number,
	unit: string,
	{ knot, exponentBelow, exponentAbove }: Spline,
): { formula: string; factor: number } {
	const exponent = isBelow(concentration, knot) ? exponentBelow : exponentAbove
	return {
		formula: formatFormula`(${concentration} ` + unit + formatFormula` ÷ ${knot})^${exponent}`,
		factor: (concentration / knot) ** exponent,
	}
}
