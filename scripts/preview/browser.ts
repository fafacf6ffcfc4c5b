import { execSync } from 'node:child_process'
import type { Page } from '@playwright/test'

export const launchOptions = {
	executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
}

export const phoneOptions = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true }

/** Returns a script that stores `states`, by record name, unless the page has records already. */
export function createSeedScript(states: Record<string, unknown>): string {
	return `if (localStorage.length === 0) {
		for (const [name, state] of Object.entries(${JSON.stringify(states)})) {
			localStorage.setItem('gradus.' + name, JSON.stringify({ version: 1, state }))
		}
	}`
}

/** Stores `states` before the page's first load. */
export async function seedStorage(page: Page, states: Record<string, unknown>): Promise<void> {
	await page.addInitScript(createSeedScript(states))
}
