import {
	DEFAULT_STROKE_WIDTH,
	DRAWING_HEIGHT,
	DRAWING_WIDTH,
	type Drawing,
	type Paint,
} from '@/lib/drawing/drawing'
import { isolateValues } from '@/lib/language/bidi'
import { getDirection, type Language } from '@/lib/language/language'
import { sumNumbers } from '@/lib/numbers/arithmetic'
import { renderLogoSvg } from '@/styles/logo'
import { lightPalette as palette } from '@/styles/palettes'
import { PAGE_STYLES } from './page-styles'
import { renderReportText } from './render-text'
import type { Report, ReportRow } from './report'

const CHARACTERS_PER_LINE = 85
/** A longer report is set smaller and in two columns, to stay on one page. */
const MAX_REGULAR_LINE_COUNT = 32

function escapeHtml(text: string): string {
	return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** Renders escaped `text` in the element `tag.class`, or nothing if there is no text. */
function renderElement(selector: string, text: string | undefined, language: Language): string {
	const [tag, className = ''] = selector.split('.')
	return text ? `<${tag} class="${className}">${escapeHtml(isolateValues(text, language))}</${tag}>` : ''
}

function renderRows(rows: readonly ReportRow[], language: Language): string {
	const items = rows.map(
		({ label, answer, details, value, emphasis }) => `<div class="row ${emphasis}">
			<div>
				${renderElement('span', label, language)} &nbsp;${renderElement('b', answer, language)}
				${details.map((detail) => renderElement('p.detail', detail, language)).join('')}
			</div>
			${renderElement('b', value, language)}
		</div>`,
	)
	return `<div class="rows">${items.join('')}</div>`
}

function renderDrawing({ shapes }: Drawing): string {
	const getColor = (paint?: Paint): string => (paint ? palette.drawing[paint] : 'none')
	const paths = shapes.map(
		({ path, fill, stroke, strokeWidth = DEFAULT_STROKE_WIDTH, dashArray = 'none', transform = '' }) =>
			`<path d="${path}" fill="${getColor(fill)}" stroke="${getColor(stroke)}" stroke-width="${strokeWidth}" stroke-dasharray="${dashArray}" transform="${transform}"/>`,
	)
	return `<svg viewBox="0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`
}

export function estimateLineCount(report: Report): number {
	const lines = renderReportText(report).split('\n')
	return sumNumbers(lines.map((line) => Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE))))
}

/** Renders the A4 page that becomes the PDF. It is light in any theme. */
export function renderReportHtml(report: Report): string {
	const { language, labels } = report
	const renderText = (selector: string, text?: string): string => renderElement(selector, text, language)
	const tone = palette.tones[report.severity]
	const isDense = estimateLineCount(report) > MAX_REGULAR_LINE_COUNT

	return `<!DOCTYPE html>
<html lang="${language}" dir="${getDirection(language)}">
<head><meta charset="utf-8"><title>${escapeHtml(report.name)}</title><style>${PAGE_STYLES}</style></head>
<body class="${isDense ? 'dense' : ''}">
	<header>
		<div>${renderText('h1', report.name)}${renderText('p.detail', report.variant)}</div>
		<div class="brand">${renderLogoSvg(palette.accent, palette.onAccent)}Gradus</div>
	</header>
	<div class="headline" style="background: ${tone.container}">
		<div>
			${renderText('span.value', report.value)} ${renderText('span.detail', report.unit)}
			<div style="color: ${tone.text}">${renderText('p.label', report.label)}</div>
			${renderText('p', report.notation)}
		</div>
		${report.drawing ? renderDrawing(report.drawing) : ''}
	</div>
	${[report.stagingNote, ...report.alerts].map((notice) => renderText('p.notice', notice)).join('')}
	${renderRows(report.secondaryRows, language)}
	${report.otherInputs.length > 0 ? renderText('h2', labels.inputs) : ''}
	${renderRows(report.otherInputs, language)}
	${renderText('h2', labels.why)}
	${renderRows(report.breakdown, language)}
	${renderText('h2', `${labels.interpretation} · ${labels.modes[report.mode]}`)}
	${renderText('p', report.interpretation)}
	${renderText('h2', labels.source)}
	<div dir="ltr">${report.citations.map((citation) => renderText('p.detail', citation)).join('')}</div>
	${renderText('footer', labels.disclaimer)}
</body>
</html>`
}
