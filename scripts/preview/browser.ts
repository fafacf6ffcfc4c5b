import { execSync } from 'node:child_process'
import type { Page } from '@playwright/test'

export const launchOptions = {
	executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
}

export const phoneOptions = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true }

/** Stores `states`, by record name, before the page's first load. */
export async function seedStorage(page: Page, states: Record<string, unknown>): Promise<void> {
	await page.addInitScript((records) => {
		if (localStorage.length > 0) return
		for (const [name, state] of Object.entries(records)) {
			localStorage.setItem(`gradus.${name}`, JSON.stringify({ version: 1, state }))
		}
	}, states)
}
