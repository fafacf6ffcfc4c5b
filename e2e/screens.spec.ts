import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { AppDriver } from './app-driver'
import { openScene, scenes } from './scenes'

const NARROW_VIEWPORT = { width: 320, height: 640 }

/** Runs in the page. Lists text that leaves its own box or the screen. */
function listClippedText() {
	const isInHorizontalScroller = (element) =>
		element &&
		(getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement))
	return [...document.querySelectorAll('[dir="auto"]:not(input)')]
		.filter((element) => element.checkVisibility() && !isInHorizontalScroller(element))
		.filter((element) => {
			const { left, right } = element.getBoundingClientRect()
			const overflowsBox =
				element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 6
			return overflowsBox || left < -1 || right > window.innerWidth + 1
		})
		.map((element) => element.textContent)
}

/** Runs in the page. Lists controls below 44 × 44 points. */
function listSmallControls() {
	return [
		...document.querySelectorAll(
			'button, input, [role="radio"], [role="switch"], [role="checkbox"], [role="tab"]',
		),
	]
		.filter(
			(element) => element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
		)
		.map((element) => element.ariaLabel ?? element.textContent)
}

async function listSeriousViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ['violations'] })
		.analyze()
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
}

for (const [name, scene] of Object.entries(scenes)) {
	test(`${name} is accessible in both themes`, async ({ page }) => {
		const app = new AppDriver(page, { theme: 'system' })
		await openScene(app, scene)
		expect(await page.evaluate(listSmallControls)).toEqual([])
		expect(await listSeriousViolations(page)).toEqual([])
		await app.setColorScheme('dark')
		expect(await listSeriousViolations(page)).toEqual([])
	})

	for (const language of ['de', 'ar']) {
		test(`${name} clips no text at 320 pt and 200 % text size (${language})`, async ({ page }) => {
			await page.setViewportSize(NARROW_VIEWPORT)
			await openScene(new AppDriver(page, { language, fontScale: 2 }), scene)
			expect(await page.evaluate(listClippedText)).toEqual([])
		})
	}
}
