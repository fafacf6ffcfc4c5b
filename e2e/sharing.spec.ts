import { expect, test } from '@playwright/test'
import { AppDriver } from './app-driver'
import { openScene, scenes } from './scenes'

test('the preview shows the shared text', async ({ page }) => {
	const app = new AppDriver(page)
	await openScene(app, scenes.share)
	await app.press('Text')
	await expect(page.getByLabel('Shared text')).toContainText('Result: IIIB')
})

test('the preview shows the shared page', async ({ page }) => {
	const app = new AppDriver(page)
	await openScene(app, scenes.share)
	await app.press('PDF')
	await expect(page.frameLocator('iframe').getByText('T3 N1a M0')).toBeVisible()
})

test('the preview shows the whole image card, beyond the visible part', async ({ page }) => {
	const app = new AppDriver(page)
	await openScene(app, scenes['share-image'])
	await app.press('Share image')
	const { height } = await page.getByTestId('image-card').boundingBox()
	await expect(page.getByAltText('gradus-curb-65')).toHaveJSProperty('naturalHeight', height * 2)
})
