import { isBlank, isNumberEntry } from '@/lib/calculation/entries'
import type { NumberInput } from '@/lib/calculation/input'
import { getDisplayText, validateNumber, type NumberEntry } from '@/lib/calculation/number-entry'
import type { InputRow, Row, RowValue } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import type { Language } from '@/lib/language/language'
import { formatNumber, formatSigned, formatSignificant } from '@/lib/numbers/format'
import { convertFromSi } from '@/lib/units/convert'
import { appendUnit, getUnit } from '@/lib/units/quantity'
import { getDisplayUnit } from './display-unit'
import type { ReportContext, ReportRow } from './report'

const DEFAULT_DECIMALS = 2
const FACTOR_DECIMALS = 3

type RowText = Pick<ReportRow, 'label' | 'answer'> & { detail?: string }

/** Shows the value as typed and, after a unit switch, its conversion. */
function formatNumberAnswer(input: NumberInput, entry: NumberEntry, language: Language): string | undefined {
	const validation = validateNumber(input, entry)
	if (!('typedValue' in validation)) return undefined

	const typed = appendUnit(formatNumber(validation.typedValue), getUnit(input.quantity, entry.unit), language)
	if (entry.displayUnit === entry.unit) return typed
	return `${typed} (${appendUnit(getDisplayText(input, entry), getUnit(input.quantity, entry.displayUnit), language)})`
}

function describeInput(row: InputRow, { calculator, entries, language, labels }: ReportContext): RowText {
	const input = requireValue(calculator.inputs[row.input])
	const text = requireValue(calculator.text.inputs[row.input])
	const entry = entries[row.input]
	const label = text.label[language]

	// "Met" already gives the answer.
	if (row.isMet === entry) return { label }
	if (input.kind === 'boolean') return { label, answer: entry ? labels.yes : labels.no }
	if (isBlank(entry)) return { label }
	if (input.kind === 'number' && isNumberEntry(entry)) {
		const detail = row.range && appendUnit(row.range.text, getUnit(input.quantity, row.range.unit), language)
		return { label, answer: formatNumberAnswer(input, entry, language), detail }
	}

	const option = requireValue(text.options?.[row.neighborOption ?? String(entry)])
	return {
		label: row.neighborOption ? `${labels.comparison} · ${label}` : label,
		answer: option.label[language],
		// The hint of a class option holds its criteria.
		detail: calculator.result.kind === 'class' ? option.hint?.[language] : undefined,
	}
}

function formatRowValue(row: RowValue, context: ReportContext): string | undefined {
	if (row.points !== undefined) return formatSigned(row.points, row.decimals ?? FACTOR_DECIMALS)
	if (row.factor !== undefined)
		return `×\u00a0${formatSignificant(row.factor, row.decimals ?? FACTOR_DECIMALS)}`
	if (row.isMet !== undefined) return row.isMet ? context.labels.met : context.labels.notMet
	if (row.amount === undefined) return row.symbol
	if (!row.quantity) return formatSignificant(row.amount, row.decimals ?? DEFAULT_DECIMALS)

	const unit = getDisplayUnit(row.quantity, context)
	const amount = convertFromSi(row.amount, row.quantity, unit.id)
	return appendUnit(formatSignificant(amount, row.decimals ?? unit.decimals), unit, context.language)
}

export function describeRow(row: Row, context: ReportContext): ReportRow {
	const getTerm = (key: string): string =>
		requireValue(context.calculator.text.terms?.[key])[context.language]
	const { label, answer, detail }: RowText =
		'term' in row ? { label: getTerm(row.term) } : describeInput(row, context)
	const isMuted = row.points === 0 || row.isMet === false || 'neighborOption' in row
	return {
		label,
		answer,
		details: [detail, row.formula, row.note && getTerm(row.note)].flatMap((line) => line || []),
		value: formatRowValue(row, context),
		emphasis: isMuted ? 'muted' : 'normal',
	}
}

export function joinRow({ label, answer, value }: ReportRow): string {
	return `${label}: ${[answer, value].filter(Boolean).join(' · ')}`.replace(/([?؟]): |: $/, '$1 ').trim()
}
