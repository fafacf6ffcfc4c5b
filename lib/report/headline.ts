import { listBands } from '@/lib/calculation/bands'
import type { Result } from '@/lib/calculation/calculate'
import type { Band } from '@/lib/calculation/calculator'
import type { Severity } from '@/lib/calculation/outcome'
import { requireValue } from '@/lib/calculation/require-value'
import { formatNumber } from '@/lib/numbers/format'
import { getUnitLabel } from '@/lib/units/quantity'
import { formatBandRange } from './band-ranges'
import { getDisplayUnit } from './display-unit'
import { formatNumberResult } from './number-display'
import type { Headline, ReportContext, Scale } from './report'

/** A result with an alert never takes the reassuring color. */
function getSeverity({ band, alerts = [] }: Result): Severity {
	return band.severity === 'low' && alerts.length > 0 ? 'moderate' : band.severity
}

function createScale(result: Result, { calculator }: ReportContext, cutoffs?: string[]): Scale | undefined {
	const { band } = result
	const isSameSegment = (left: Band, right?: Band): boolean =>
		left === right || (left.tier !== undefined && left.tier === right?.tier)
	const segments = listBands(calculator, band.group)
		.filter((candidate, index, bands) => !isSameSegment(candidate, bands[index - 1]))
		.map((first) => {
			const isActive = isSameSegment(first, band)
			return {
				label: cutoffs ? undefined : (first.tier ?? formatBandRange(calculator, first)),
				severity: isActive ? getSeverity(result) : first.severity,
				isActive,
			}
		})
	return segments.length > 1 ? { segments, cutoffs } : undefined
}

export function createHeadline(result: Result, context: ReportContext): Headline & { scale?: Scale } {
	const { calculator, language, labels } = context
	const { value, band } = result
	const definition = calculator.result
	const { label } = requireValue(calculator.text.bands[band.key])
	const headline = { label: label[language], severity: getSeverity(result) }

	if (definition.kind === 'class') {
		const scale = definition.isUnordered ? undefined : createScale(result, context)
		return { ...headline, value: value === band.key ? band.symbol : String(value), scale }
	}
	if (definition.kind === 'points') {
		const unit = labels.formatPointsUnit(Number(value), definition.max)
		return { ...headline, value: formatNumber(Number(value)), unit, scale: createScale(result, context) }
	}

	const unit = getDisplayUnit(definition.quantity, context)
	const bands = listBands(calculator, band.group)
	const display = formatNumberResult({ definition, siValue: Number(value), unitId: unit.id, bands, band })
	const scale = createScale(result, context, definition.isRoundedBeforeBanding ? undefined : display.cutoffs)
	return { ...headline, value: display.value, unit: getUnitLabel(unit, language), scale }
}

export function joinHeadline({ value, unit, label }: Headline): string {
	return [[value, unit].filter(Boolean).join(' '), label].filter(Boolean).join(' · ')
}
