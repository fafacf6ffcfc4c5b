import { Dimensions } from 'react-native'
import { getMaxFontScale } from '@/styles/typography'

/** The header, the band scale, the radar chart and the tab bar set `allowFontScaling={false}`. */
const FIXED_SIZE_CONTAINERS =
	'[data-testid="header-title"], [data-testid="band-scale"], [role="img"], [role="tablist"]'

/** Stands in for the phone's text size setting, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
	const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale })
	reportFontScale()
	Dimensions.addEventListener('change', reportFontScale)

	function scaleNewText(): void {
		const selector = '[dir="auto"]:not([data-scaled])'
		const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
			const { fontSize, lineHeight } = getComputedStyle(element)
			return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
		})
		for (const { element, fontSize, lineHeight } of measurements) {
			const scale = element.closest(FIXED_SIZE_CONTAINERS)
				? 1
				: Math.min(fontScale, getMaxFontScale(fontSize))
			element.dataset.scaled = 'true'
			Object.assign(element.style, {
				fontSize: `${fontSize * scale}px`,
				lineHeight: `${lineHeight * scale}px`,
			})
		}
	}
	new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true })
}
