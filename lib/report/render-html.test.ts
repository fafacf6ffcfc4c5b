import { lightPalette } from '@/styles/palettes'
import { FULL_REPORT } from '@/test/run-report'
import { estimateLineCount, renderReportHtml } from './render-html'

const renderHtml = (changes) => renderReportHtml({ ...FULL_REPORT, ...changes })

/** Returns the text nodes of the body, separated by ` | `. */
function getBodyText(html) {
	const textNodes = html.slice(html.indexOf('<body')).split(/<[^>]*>|&nbsp;/)
	return textNodes
		.map((text) => text.trim())
		.filter(Boolean)
		.join(' | ')
}

test('renders every part of a report', () => {
	expect(getBodyText(renderHtml())).toBe(
		[
			'Name | Variant | Gradus | 2 | points | High | T3 N0 | Confirm the stage. | Alert | Weight | 70 kg',
			'Inputs | Sex | Female | Why? | Age | 70 | 65–74 | Note | +2 | Total | 2',
			'Interpretation · Physician | Meaning | Source | First source. | Second source. | Disclaimer',
		].join(' | '),
	)
})

test('marks up the name and the section titles as headings', () => {
	expect(renderHtml().match(/[^>]+(?=<\/h[12]>)/g)).toEqual([
		'Name',
		'Inputs',
		'Why?',
		'Interpretation · Physician',
		'Source',
	])
})

test('gives every element a tag name', () => {
	expect(renderHtml()).not.toContain('</>')
})

test('omits the heading of an empty input list', () => {
	expect(getBodyText(renderHtml({ otherInputs: [] }))).toContain('70 kg | Why?')
})

test('colors the headline from the light palette', () => {
	expect(renderHtml()).toContain(`background: ${lightPalette.tones.high.container}`)
})

describe('escaping', () => {
	const text = `<i a="b">'&`
	const row = { label: text, answer: text, value: text, details: [text], emphasis: 'normal' }

	test.each([
		...['name', 'variant', 'value', 'unit', 'label', 'notation', 'stagingNote', 'interpretation'].map(
			(field) => [field, text],
		),
		['alerts', [text]],
		['citations', [text]],
		['breakdown', [row]],
	])('escapes the text in %s', (field, value) => {
		const html = renderHtml({ [field]: value })
		expect(html).toContain('&#60;i a=&#34;b&#34;&#62;&#39;&#38;')
		expect(html).not.toContain('<i a=')
	})
})

describe('Arabic', () => {
	test('sets the language and direction of the page', () => {
		expect(renderHtml({ language: 'ar' })).toContain('<html lang="ar" dir="rtl">')
	})

	test('keeps a range in its order', () => {
		expect(renderHtml({ language: 'ar' })).toContain('\u206665–74\u2069')
	})
})

describe('drawing', () => {
	const shapes = [
		{ path: 'M0 0', fill: 'finding' },
		{ path: 'M1 1', stroke: 'outline', strokeWidth: 3, dashArray: '2 1', transform: 'scale(2)' },
	]

	test('uses the coordinate system of the drawings', () => {
		expect(renderHtml({ drawing: { shapes } })).toContain('<svg viewBox="0 0 160 140"')
	})

	test('paints the shapes in order, with defaults for omitted attributes', () => {
		const { finding, outline } = lightPalette.drawing
		expect(renderHtml({ drawing: { shapes } })).toContain(
			`<path d="M0 0" fill="${finding}" stroke="none" stroke-width="1.5" stroke-dasharray="none" transform=""/>` +
				`<path d="M1 1" fill="none" stroke="${outline}" stroke-width="3" stroke-dasharray="2 1" transform="scale(2)"/>`,
		)
	})
})

describe('page fit', () => {
	test.each([
		[85, 27],
		[86, 28],
	])('with an interpretation of %d characters estimates %d lines', (characterCount, expected) => {
		expect(estimateLineCount({ ...FULL_REPORT, interpretation: 'x'.repeat(characterCount) })).toBe(expected)
	})

	test.each([
		[32, ''],
		[33, 'dense'],
	])('sets a report of %d lines with the class %j', (lineCount, className) => {
		const interpretation = 'Meaning' + '\nLine'.repeat(lineCount - estimateLineCount(FULL_REPORT))
		expect(renderHtml({ interpretation })).toContain(`<body class="${className}">`)
	})
})
