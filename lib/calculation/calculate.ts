import { findBand } from './bands'
import type { Band, Calculator } from './calculator'
import type { Entries } from './entries'
import type { InputValues } from './input'
import type { Computed, NotComputable } from './outcome'
import { validateInputs, type Validation } from './validate'

export interface Result extends Computed {
	readonly status: 'computed'
	readonly labelKey: string
	readonly band: Band
	readonly values: InputValues
}

export type Calculation =
	| Result
	| (NotComputable & { readonly status: 'not-computable' })
	| { readonly status: 'invalid'; readonly errors: Validation['errors'] }

/** The one path from form entries to a result: parse, convert, validate, compute, find the band. */
export function calculateResult(calculator: Calculator, entries: Entries): Calculation {
	const { values, errors } = validateInputs(calculator, entries)
	if (Object.keys(errors).length > 0) return { status: 'invalid', errors }

	const outcome = calculator.compute(values)
	if ('reason' in outcome) return { status: 'not-computable', reason: outcome.reason }

	const band = findBand(calculator, outcome)
	return { ...outcome, status: 'computed', labelKey: band.key, band, values }
}
