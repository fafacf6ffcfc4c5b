import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { chromium } from '@playwright/test'
import { launchOptions, phoneOptions } from '@/scripts/preview/browser'
import { startPreviewServer } from '@/scripts/preview/server'
import { readPathArgument } from '@/scripts/path-argument'
import { AppDriver } from './app-driver'
import { openScene, scenes } from './scenes'

/** The Calculate button leaves shortly after a result appears. */
const FOOTER_DELAY_MS = 400

const outputDirectory = readPathArgument(
	'npm run capture:screens -- <directory> [--scenes <regex>] [--languages en,de,ar] [--width 390] [--font-scale 1]',
)
const { values: options } = parseArgs({
	allowPositionals: true,
	options: {
		scenes: { type: 'string', default: '' },
		languages: { type: 'string', default: 'en,de,ar' },
		width: { type: 'string', default: '390' },
		'font-scale': { type: 'string', default: '1' },
	},
})

async function captureLanguage(browser, baseURL, language) {
	const viewport = { ...phoneOptions.viewport, width: Number(options.width) }
	for (const name of Object.keys(scenes).filter((sceneName) => sceneName.match(options.scenes))) {
		const page = await browser.newPage({
			...phoneOptions,
			viewport,
			baseURL,
			deviceScaleFactor: 2,
			reducedMotion: 'reduce',
		})
		await openScene(
			new AppDriver(page, { language, theme: 'system', fontScale: options['font-scale'] }),
			scenes[name],
		)
		await page.waitForTimeout(FOOTER_DELAY_MS)
		for (const colorScheme of ['light', 'dark']) {
			await new AppDriver(page).setColorScheme(colorScheme)
			await page.screenshot({ path: join(outputDirectory, `${language}-${colorScheme}`, `${name}.png`) })
		}
		await page.close()
	}
}

async function captureScreens() {
	const server = await startPreviewServer()
	const browser = await chromium.launch(launchOptions)
	await Promise.all(
		options.languages.split(',').map((language) => captureLanguage(browser, server.url, language)),
	)
	await browser.close()
	server.close()
}

captureScreens()
