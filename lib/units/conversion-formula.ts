import type { Language } from '@/lib/language/language'
import { formatFormula } from '@/lib/numbers/format'
import { getUnitLabel, type Unit } from './quantity'

function formatScaling(factor: number): string {
	if (factor === 1) return ''
	// The shorter of the two forms is the published one: `÷ 18`, not `× 0.055556`.
	const multiplication = formatFormula` × ${factor}`
	const division = formatFormula` ÷ ${1 / factor}`
	return division.length < multiplication.length ? division : multiplication
}

function formatExpression(operand: string, factor: number, offset: number): string {
	const scaling = formatScaling(factor)
	if (offset < 0) return `(${operand}${formatFormula` − ${-offset / factor}`})${scaling}`
	if (offset > 0) return operand + scaling + formatFormula` + ${offset}`
	return operand + scaling
}

/** Formats the equation that gives `target` from `source`: `µmol/L = mg/dL × 88.4`. */
export function formatConversionFormula(source: Unit, target: Unit, language: Language): string {
	const factor = source.factor / target.factor
	const offset = ((source.offset ?? 0) - (target.offset ?? 0)) / target.factor
	const expression = formatExpression(getUnitLabel(source, language), factor, offset)
	return `${getUnitLabel(target, language)} = ${expression}`
}
