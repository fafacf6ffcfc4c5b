import type { Language } from '@/lib/language/language'
import { formatFormula } from '@/lib/numbers/format'
import { getUnitLabel, type Unit } from './quantity'

/** Formats the equation that gives `target` from `source`: `µmol/L = mg/dL × 88.4`. */
export function formatConversionFormula(source: Unit, target: Unit, language: Language): string {
	const factor = source.factor / target.factor
	const offset = ((source.offset ?? 0) - (target.offset ?? 0)) / target.factor

	// The shorter of the two forms is the published one: `÷ 18`, not `× 0.055556`.
	const multiplication = formatFormula` × ${factor}`
	const division = formatFormula` ÷ ${1 / factor}`
	const scaling = division.length < multiplication.length ? division : multiplication
	const shift = offset < 0 ? formatFormula` − ${-offset}` : formatFormula` + ${offset}`
	return `${getUnitLabel(target, language)} = ${getUnitLabel(source, language)}${scaling}${offset === 0 ? '' : shift}`
}
