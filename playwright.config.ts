import { defineConfig } from '@playwright/test'
import { launchOptions, phoneOptions } from './scripts/preview/browser'

export default defineConfig({
	testDir: 'e2e',
	globalSetup: './e2e/global-setup.ts',
	fullyParallel: true,
	workers: '75%',
	retries: process.env.CI ? 1 : 0,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: 'dot',
	use: {
		...phoneOptions,
		launchOptions,
		baseURL: process.env.PREVIEW_URL,
		contextOptions: { reducedMotion: 'reduce' },
	},
})
