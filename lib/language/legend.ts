const LEGEND_NUMBER_PATTERN = /(^|[·.]\s)(\d+) /g

/** In a legend such as `0 absent · 1 slight`, prevents a line break between a number and its meaning. */
export function bindLegendNumbers(text: string): string {
	return text.replace(LEGEND_NUMBER_PATTERN, '$1$2\u00a0')
}
