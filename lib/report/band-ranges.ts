import { getResultDecimals, listBands } from '@/lib/calculation/bands'
import type { Band, Calculator } from '@/lib/calculation/calculator'
import { formatDiscreteRange, formatRange } from '@/lib/numbers/ranges'

/** Returns the range of `band` in the publication's unit, or its symbol if it is a class. */
export function formatBandRange(calculator: Calculator, band: Band): string {
	const { result } = calculator
	const bands = listBands(calculator, band.group)
	if (result.kind === 'class') return band.symbol ?? ''
	if (bands.length === 1) return ''
	if (result.kind === 'points') return formatDiscreteRange(bands, band, { step: 1, ...result })
	if (!result.isRoundedBeforeBanding) return formatRange(bands, band)
	return formatDiscreteRange(bands, band, { step: 10 ** -getResultDecimals(result) })
}
