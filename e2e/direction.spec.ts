import { expect, test } from '@playwright/test'
import { AppDriver } from './app-driver'
import { proRecords, savedRecords } from '@/scripts/preview/sample-data'

const getLeftEdge = async (locator) => (await locator.boundingBox()).x

test('switching the language mirrors the layout at once, in both directions', async ({ page }) => {
	const app = new AppDriver(page)
	const firstTab = page.getByRole('tab').first()
	await app.open('/settings')
	await app.press('العربية', 'radio')
	await expect.poll(() => getLeftEdge(firstTab)).toBeGreaterThan(300)
	await app.press('English', 'radio')
	await expect.poll(() => getLeftEdge(firstTab)).toBe(0)
})

test('a range keeps its order in Arabic', async ({ page }) => {
	await new AppDriver(page, { language: 'ar' }).open('/calculator/ckd-epi-creatinine/about')
	const [lowerBoundX, upperBoundX] = await page.getByText('45–59').evaluate(({ firstChild }) =>
		['45', '59'].map((bound) => {
			const range = document.createRange()
			range.setStart(firstChild, firstChild.data.indexOf(bound))
			range.setEnd(firstChild, firstChild.data.indexOf(bound) + bound.length)
			return range.getBoundingClientRect().x
		}),
	)
	expect(lowerBoundX).toBeLessThan(upperBoundX)
})

async function swipeRow(row, distance) {
	const { mouse } = row.page()
	await row.hover()
	const { x, y, width, height } = await row.boundingBox()
	await mouse.down()
	await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 })
	await mouse.up()
}

for (const [description, distance] of [
	['a short swipe', -40],
	['a swipe in the other direction', 150],
]) {
	test(`${description} keeps a history entry`, async ({ page }) => {
		const app = new AppDriver(page)
		await app.open('/saved', { ...proRecords, ...savedRecords })
		await swipeRow(page.getByRole('button', { name: /CURB-65/ }), distance)
		await app.waitUntilSettled()
		expect(await page.evaluate(() => localStorage.getItem('gradus.history'))).toContain('curb-65')
	})
}

for (const [language, distance] of [
	['en', -150],
	['ar', 150],
]) {
	test(`a swipe deletes a history entry and Undo restores it (${language})`, async ({ page }) => {
		const app = new AppDriver(page, { language })
		const row = page.getByRole('button', { name: /CURB-65/ })
		await app.open('/saved', { ...proRecords, ...savedRecords })
		await swipeRow(row, distance)

		await expect(page.getByText(app.translate('Entry deleted'))).toBeVisible()
		await expect(row).toHaveCount(0)
		await app.press('Undo')
		await expect(row).toBeVisible()
	})
}
