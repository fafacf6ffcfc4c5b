import { lightPalette as palette } from '@/styles/palettes'

/** The PDF's style sheet. System fonts need no embedding, and both platforms have one for Arabic. */
export const PAGE_STYLES = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { padding: 34pt 40pt 20pt; color: ${palette.text}; background: ${palette.surface};
	font: 10.5pt/1.38 -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif }
header { display: flex; gap: 1.5em; justify-content: space-between; align-items: flex-start;
	padding-bottom: 0.9em; border-bottom: 1.5pt solid ${palette.accent} }
h1 { font-size: 1.7em; line-height: 1.25 }
h2 { margin: 1.4em 0 0.35em; font-size: 9pt; text-transform: uppercase; color: ${palette.textSecondary} }
.brand { display: flex; gap: 0.45em; align-items: center; font-size: 1.25em; font-weight: 700; color: ${palette.accent} }
.brand svg { width: 1.7em; height: 1.7em }
.headline { display: flex; gap: 1.2em; align-items: center; justify-content: space-between;
	margin-top: 1.1em; padding: 0.8em 1.3em; border-radius: 10pt }
.headline svg { flex: none; width: 120pt; border-radius: 8pt; background: ${palette.drawing.background} }
.value { font-size: 3em; line-height: 1.15; font-weight: 700 }
.label { font-size: 1.3em; font-weight: 700 }
.notice { margin-top: 0.7em; padding: 0.6em 1em; border-radius: 8pt;
	color: ${palette.tones.moderate.text}; background: ${palette.tones.moderate.container} }
.rows { margin-top: 0.35em }
.row { display: flex; gap: 1em; justify-content: space-between; padding: 0.35em 0;
	border-bottom: 0.5pt solid ${palette.border}; break-inside: avoid }
.row > b { flex: none; color: ${palette.accent} }
.row.muted, .row.muted > b, .detail, footer { color: ${palette.textSecondary}; font-weight: 400 }
.row.total, .row.total b { color: ${palette.text}; font-weight: 700; border-bottom: 0 }
footer { margin-top: 1.4em; padding-top: 0.7em; border-top: 0.5pt solid ${palette.border} }
.dense { padding: 24pt 28pt 14pt; font-size: 9pt; line-height: 1.22 }
.dense .rows { columns: 2; column-gap: 2em }
.dense .row { padding: 0.18em 0 }
`
