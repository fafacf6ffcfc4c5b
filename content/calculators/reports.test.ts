import { listBands } from '@/lib/calculation/bands'
import { MODES } from '@/lib/calculation/text'
import { LANGUAGES } from '@/lib/language/language'
import { findRange } from '@/lib/numbers/ranges'
import { createReport } from '@/lib/report/create-report'
import { renderReportHtml } from '@/lib/report/render-html'
import { renderReportText } from '@/lib/report/render-text'
import { convertFromSi } from '@/lib/units/convert'
import { sampleResults } from '@/test/arbitrary-entries'
import { DEFAULT_REPORT_SETTINGS } from '@/test/run-report'
import { loadCalculators } from './registry'

const SAMPLE_COUNT = 30
const SETTINGS = LANGUAGES.flatMap((language) => MODES.map((mode) => ({ language, mode })))
const INVALID_VALUE_PATTERN = /NaN|Infinity|undefined|\[object|\de[+−-]\d/
const ISOLATED_PATTERN = /\u2066[^\u2069]*\u2069/g

const parseShownNumber = (text) => Number(text.replace('−', '-'))
const countDecimals = (text) => text.split('.')[1]?.length ?? 0

/** Returns `bands` with the cut-offs that the scale shows, which are in the unit of the result. */
function listShownBands(bands, scale) {
	if (!scale?.cutoffs) return bands
	const [firstBand, ...boundedBands] = bands
	const shownBands = boundedBands.map((band, index) => ({
		key: band.key,
		[band.from === undefined ? 'above' : 'from']: parseShownNumber(scale.cutoffs[index]),
	}))
	return [firstBand, ...shownBands]
}

describe.each(loadCalculators())('$id', (calculator) => {
	const { kind, quantity } = calculator.result
	const resultUnitIds = quantity?.units.map(({ id }) => id) ?? [undefined]
	const createSampleReport = (sample, settings) =>
		createReport({ ...DEFAULT_REPORT_SETTINGS, calculator, ...sample, ...settings })

	let samples
	beforeAll(() => {
		samples = sampleResults(calculator, SAMPLE_COUNT)
	})

	test('never shows NaN, Infinity or undefined in any language or mode', () => {
		for (const sample of samples) {
			for (const settings of SETTINGS) {
				const report = createSampleReport(sample, settings)
				expect(renderReportText(report) + JSON.stringify(report.scale ?? '')).not.toMatch(
					INVALID_VALUE_PATTERN,
				)
			}
		}
	})

	test('never prints NaN, Infinity or undefined in the PDF', () => {
		for (const sample of samples) {
			expect(renderReportHtml(createSampleReport(sample))).not.toMatch(/NaN|Infinity|undefined/)
		}
	})

	test('keeps the value and band after a mode or language switch', () => {
		for (const sample of samples) {
			const { value, severity, scale } = createSampleReport(sample)
			const { label } = calculator.text.bands[sample.result.labelKey]
			for (const settings of SETTINGS) {
				const expected = { value, severity, scale, label: label[settings.language] }
				expect(createSampleReport(sample, settings)).toMatchObject(expected)
			}
		}
	})

	test('uses Western digits in Arabic', () => {
		for (const sample of samples) {
			for (const mode of MODES) {
				expect(renderReportText(createSampleReport(sample, { language: 'ar', mode }))).not.toMatch(/[٠-٩۰-۹]/)
			}
		}
	})

	test('isolates every number and comparison sign in Arabic', () => {
		for (const sample of samples) {
			const text = renderReportText(createSampleReport(sample, { language: 'ar' }))
			expect(text.replace(ISOLATED_PATTERN, '')).not.toMatch(/[\d<>≤≥]/)
		}
	})

	if (kind !== 'class') {
		test('labels the number shown with the band that contains it', () => {
			for (const sample of samples) {
				for (const resultUnitId of resultUnitIds) {
					const { value, label, scale } = createSampleReport(sample, { resultUnitId })
					const shownBands = listShownBands(listBands(calculator, sample.result.bandGroup), scale)
					const { key } = findRange(shownBands, parseShownNumber(value))
					expect(label).toBe(calculator.text.bands[key].label.en)
				}
			}
		})
	}

	if (resultUnitIds.length > 1) {
		test.each(resultUnitIds)('keeps the band when the result is shown in %s', (resultUnitId) => {
			for (const sample of samples) {
				const { label, severity } = createSampleReport(sample)
				expect(createSampleReport(sample, { resultUnitId })).toMatchObject({ label, severity })
			}
		})

		test.each(resultUnitIds)('keeps the value, up to rounding, when it is shown in %s', (resultUnitId) => {
			for (const sample of samples) {
				const { value } = createSampleReport(sample, { resultUnitId })
				const error = parseShownNumber(value) - convertFromSi(sample.result.value, quantity, resultUnitId)
				expect(Math.abs(error) * 10 ** countDecimals(value)).toBeLessThan(0.5001)
			}
		})
	}
})
