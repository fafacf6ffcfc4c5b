import type { Language, Translated } from '@/lib/language/language'

export const UNIT_SYSTEMS = ['si', 'us'] as const

export type UnitSystem = (typeof UNIT_SYSTEMS)[number]

/** SI value = value in this unit × `factor` + `offset`. */
export interface Unit<UnitId extends string = string> {
	readonly id: UnitId
	/** Default: `id`. */
	readonly label?: string | Translated
	readonly factor: number
	readonly offset?: number
	/** Display precision. Calculations never round. */
	readonly decimals: number
}

export interface Quantity<UnitId extends string = string> {
	readonly id: string
	readonly name: Translated
	/** The first is the SI unit: the unit of `min`, `max` and the values that compute functions receive. */
	readonly units: readonly [Unit<UnitId>, ...Unit<UnitId>[]]
	/** The US conventional unit. Default: the SI unit. */
	readonly usUnit?: NoInfer<UnitId>
	/** The limits refuse the impossible and accept the very ill. */
	readonly min: number
	readonly max: number
	/** Where most patients' values lie. Outside it, a number that would lie inside in another unit is queried. */
	readonly commonRange?: { readonly min: number; readonly max: number }
	readonly isInteger?: boolean
}

export interface UnitPreferences {
	readonly defaultUnits: UnitSystem
	/** Unit id by quantity id. */
	readonly rememberedUnits: Readonly<Record<string, string>>
}

/** Infers the unit ids, so that a misspelled unit in a conversion is a type error. */
export function defineQuantity<UnitId extends string>(quantity: Quantity<UnitId>): Quantity<UnitId> {
	return quantity
}

export function getUnit(quantity: Quantity, unitId: string = quantity.units[0].id): Unit {
	const unit = quantity.units.find(({ id }) => id === unitId)
	if (!unit) throw new RangeError(`Quantity "${quantity.id}" has no unit "${unitId}"`)
	return unit
}

export function getPreferredUnit(quantity: Quantity, preferences: UnitPreferences): Unit {
	const rememberedUnit = quantity.units.find(({ id }) => id === preferences.rememberedUnits[quantity.id])
	return rememberedUnit ?? getUnit(quantity, preferences.defaultUnits === 'us' ? quantity.usUnit : undefined)
}

export function getUnitLabel({ id, label = id }: Unit, language: Language): string {
	return typeof label === 'string' ? label : label[language]
}

/** Joins a formatted number and its unit with a no-break space. */
export function appendUnit(numberText: string, unit: Unit, language: Language): string {
	return `${numberText}\u00a0${getUnitLabel(unit, language)}`.trim()
}
