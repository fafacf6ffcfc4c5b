import { expect, test } from '@playwright/test'
import { AppDriver } from './app-driver'
import { proRecords, sampleInputs } from '@/scripts/preview/sample-data'

test('a new user, offline, finds eGFR and reads its result, reasoning and source', async ({
	page,
	context,
}) => {
	const app = new AppDriver(page)
	await page.goto('/')
	await app.press('Continue')
	await context.setOffline(true)
	await app.press('Continue')
	await app.press('I understand and accept', 'checkbox')
	await app.press('Start')
	await app.search('kidney')
	await page.getByText('eGFR (CKD-EPI 2021, creatinine)').click()
	await page.waitForURL(/calculator/)
	await app.calculate({ creatinine: { value: '1,9', unit: 'mg/dL' }, age: '60', sex: 'male' })

	await expect(page.getByLabel(/^Result: 40 mL\/min/)).toBeInViewport()
	for (const text of ['Base value', 'KDIGO rates the risk', 'Inker LA', 'A reference aid']) {
		await expect(page.getByText(text)).toBeVisible()
	}
})

test('the app requests nothing but its own bundled files', async ({ page, baseURL }) => {
	const urls = []
	page.on('request', (request) => urls.push(request.url()))
	page.on('websocket', (socket) => urls.push(socket.url()))
	const app = new AppDriver(page)
	await app.open('/calculator/curb-65', proRecords)
	await app.calculate(sampleInputs['curb-65'])
	await app.press('About and source')
	await app.press('Go back')
	await app.press('Go back')
	for (const tab of ['Convert', 'Saved', 'Specialty', 'Settings']) await app.press(tab, 'tab')
	await app.waitUntilSettled()

	const bundledFilePattern = new RegExp(`^${baseURL}/(calculator/curb-65$|_expo/static/|assets/)`)
	expect(urls.filter((url) => !bundledFilePattern.test(url))).toEqual([])
})

test('a pasted 100,000-character number gets an error', async ({ page }) => {
	const app = new AppDriver(page)
	await app.open('/calculator/bmi')
	await app.fillForm({ weight: '7'.repeat(100_000) })
	await expect(page.getByRole('alert')).toHaveText(/Enter a plain number/)
})

test('a pasted 100,000-character query gets an answer', async ({ page }) => {
	const app = new AppDriver(page)
	await app.open('/')
	await app.search('z'.repeat(100_000))
	await expect(page.getByText('No calculator found')).toBeVisible()
})

test('tapping the name of a missing field goes to it', async ({ page }) => {
	const app = new AppDriver(page)
	await app.open('/calculator/apache-ii')
	await app.fillForm({ age: '60' })
	await page.getByRole('button', { name: /^Missing:/ }).click()
	await expect(page.getByRole('textbox').first().and(page.locator(':focus'))).toBeInViewport()
})

test('a calculator link opens after the onboarding of a first run', async ({ page }) => {
	const app = new AppDriver(page)
	await page.goto('/calculator/curb-65')
	await app.press('Continue')
	await app.press('Continue')
	await app.press('I understand and accept', 'checkbox')
	await app.press('Start')
	await expect(page.getByRole('heading', { name: 'CURB-65' })).toBeVisible()
})
