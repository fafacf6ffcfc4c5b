import { requireValue } from '@/lib/calculation/require-value'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { formatFormula } from '@/lib/numbers/format'

export const PREDICTOR_DECIMALS = 3

/** A transformed input of a regression model, with its arithmetic. */
export interface Predictor {
	readonly value: number
	readonly formula: string
}

export interface Centering {
	readonly center: number
	readonly divisor: number
}

/** A predictor without a main effect is not part of the model. An absent interaction is 0. */
export interface Coefficients<Key extends string> {
	readonly mainEffects: Readonly<Partial<Record<Key, number>>>
	/** Each multiplies the product of its predictor and the age predictor. */
	readonly ageInteractions: Readonly<Partial<Record<Key, number>>>
}

interface Contribution<Key extends string> {
	readonly term: Key | 'ageInteractions'
	readonly formula: string
	readonly points: number
}

export function centerValue(value: number, { center, divisor }: Centering): Predictor {
	const difference = formatFormula`(${value} − ${center})`
	return {
		value: (value - center) / divisor,
		formula: divisor === 1 ? difference : difference + formatFormula` ÷ ${divisor}`,
	}
}

export function encodeBoolean(isPresent: boolean): Predictor {
	const value = Number(isPresent)
	return { value, formula: String(value) }
}

export function multiplyPredictors(left: Predictor, right: Predictor): Predictor {
	return { value: left.value * right.value, formula: `${left.formula} × ${right.formula}` }
}

/** Returns the sum of coefficient × predictor, with a row for each main effect and one for the age interactions. */
export function sumContributions<Key extends string>(
	predictors: Readonly<Partial<Record<NoInfer<Key>, Predictor>>> & { readonly age: Predictor },
	{ mainEffects, ageInteractions }: Coefficients<Key>,
): { sum: number; rows: Contribution<Key>[] } {
	const modelTerms = (Object.keys(mainEffects) as Key[]).map((key) => ({
		key,
		predictor: requireValue<Predictor>(predictors[key]),
		mainEffect: requireValue<number>(mainEffects[key]),
		ageInteraction: ageInteractions[key] ?? 0,
	}))
	const age = predictors.age.value
	const interactionSum = sumNumbers(
		modelTerms.map(({ predictor, ageInteraction }) => ageInteraction * predictor.value),
	)

	const rows: Contribution<Key>[] = [
		...modelTerms.map(({ key, predictor, mainEffect }) => ({
			term: key,
			formula: formatFormula`${mainEffect} × ` + predictor.formula,
			points: mainEffect * predictor.value,
		})),
		{
			term: 'ageInteractions',
			formula: formatFormula`${age} × ${interactionSum}`,
			points: age * interactionSum,
		},
	]
	return { sum: sumNumbers(rows.map(({ points }) => points)), rows }
}
