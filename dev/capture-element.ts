const PIXEL_RATIO = 2

async function fetchDataUrl(url: string): Promise<string> {
	const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer())
	return `data:font/ttf;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`
}

/** An SVG image loads no other file, so a font must be part of its rule. */
async function inlineFont(rule: CSSRule): Promise<string> {
	const url = rule instanceof CSSFontFaceRule && /url\("(.+?)"\)/.exec(rule.cssText)?.[1]
	return url ? rule.cssText.replace(url, await fetchDataUrl(url)) : rule.cssText
}

/**
 * Returns `element` as a PNG data URL, laid out by the browser with the page's style sheets.
 * view-shot's web version draws text itself, and turns `≥` into `≤` in Arabic.
 */
export async function captureElement(element: HTMLElement): Promise<string> {
	const { offsetWidth: width, offsetHeight: height } = element
	const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])
	const style = document.createElement('style')
	style.textContent = (await Promise.all(rules.map(inlineFont))).join('\n')
	const root = Object.assign(document.createElement('div'), { dir: getComputedStyle(element).direction })
	root.append(style, element.cloneNode(true))

	const image = new Image()
	const content = `<foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject>`
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`
	image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`
	await image.decode()

	const canvas = Object.assign(document.createElement('canvas'), {
		width: width * PIXEL_RATIO,
		height: height * PIXEL_RATIO,
	})
	canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
	return canvas.toDataURL()
}
