/** The rising stair with a dot, on a square of `size`. */
export const logo = {
	size: 48,
	cornerRadius: 13,
	stairPath: 'M11 36h8v-8h8v-8h8',
	stairWidth: 4,
	dot: { cx: 35, cy: 12, r: 3.2 },
}

export function renderLogoShapes(color: string): string {
	const { stairPath, stairWidth, dot } = logo
	return `<path d="${stairPath}" fill="none" stroke="${color}" stroke-width="${stairWidth}" stroke-linecap="round" stroke-linejoin="round"/><circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${color}"/>`
}

export function renderLogoSvg(background: string, color: string): string {
	const { size, cornerRadius } = logo
	return `<svg viewBox="0 0 ${size} ${size}"><rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background}"/>${renderLogoShapes(color)}</svg>`
}
