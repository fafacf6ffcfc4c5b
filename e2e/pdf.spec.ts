import { expect, test } from '@playwright/test'
import { loadCalculators } from '@/content/calculators/registry'
import { MODES } from '@/lib/calculation/text'
import { LANGUAGES } from '@/lib/language/language'
import { createReport } from '@/lib/report/create-report'
import { estimateLineCount, renderReportHtml } from '@/lib/report/render-html'
import { sampleResults } from '@/test/arbitrary-entries'
import { AppDriver } from './app-driver'

const SAMPLE_COUNT = 100
const MIN_FONT_SIZE_PX = 12
/** WebKit prints 1.25 CSS pixels per point and Chromium 1.33, so iOS has the smaller page. */
const A4_PIXELS = { width: 744, height: 1052 }
/** Leaves room for a phone's fonts, which differ from the ones here. */
const MAX_PAGE_FILL = 0.95

function createLabels(language) {
	const app = new AppDriver(undefined, { language })
	const translateValues = (texts) =>
		Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, app.translate(text)]))
	return {
		...translateValues({
			yes: 'Yes',
			no: 'No',
			met: 'Met',
			notMet: 'Not met',
			total: 'Total',
			result: 'Result',
			inputs: 'Inputs',
			why: 'Why?',
			interpretation: 'Interpretation',
			source: 'Source',
			comparison: 'For comparison',
			stagingNote: 'Confirm the stage against the primary manual.',
			disclaimer: 'A reference aid. It does not diagnose, recommend treatment or replace clinical judgement.',
		}),
		modes: translateValues({ physician: 'Physician', patient: 'Patient' }),
		formatPointsUnit: (_points, maxPoints) => `/ ${maxPoints}`,
	}
}

function createLongestReport(calculator, language, labels) {
	const unitPreferences = { defaultUnits: 'si', rememberedUnits: {} }
	return sampleResults(calculator, SAMPLE_COUNT)
		.flatMap((sample) =>
			MODES.map((mode) => createReport({ ...sample, calculator, mode, language, labels, unitPreferences })),
		)
		.map((report) => ({ report, lineCount: estimateLineCount(report) }))
		.sort((left, right) => right.lineCount - left.lineCount)[0].report
}

/** Runs in the page. */
function measurePage() {
	const fontSizes = [...document.querySelectorAll('body *')].map((element) =>
		parseFloat(getComputedStyle(element).fontSize),
	)
	return {
		text: document.body.textContent,
		height: document.body.offsetHeight,
		minFontSize: Math.min(...fontSizes),
	}
}

test.use({ viewport: A4_PIXELS, isMobile: false })

for (const language of LANGUAGES) {
	test(`the longest result of every calculator prints legibly on one page (${language})`, async ({
		page,
	}, testInfo) => {
		test.setTimeout(600_000)
		const labels = createLabels(language)
		for (const calculator of loadCalculators()) {
			const report = createLongestReport(calculator, language, labels)
			await page.setContent(renderReportHtml(report))
			const pdf = await page.pdf({
				preferCSSPageSize: true,
				path: testInfo.outputPath(`${calculator.id}.pdf`),
			})
			const { text, height, minFontSize } = await page.evaluate(measurePage)

			expect.soft(pdf.toString('latin1').match(/\/Type \/Page\b/g), calculator.id).toHaveLength(1)
			expect.soft(height / A4_PIXELS.height, calculator.id).toBeLessThan(MAX_PAGE_FILL)
			expect.soft(minFontSize, calculator.id).toBeGreaterThanOrEqual(MIN_FONT_SIZE_PX)
			for (const expected of [...report.citations, labels.disclaimer])
				expect.soft(text, calculator.id).toContain(expected)
		}
	})
}
