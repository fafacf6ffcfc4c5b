import { screen } from '@testing-library/react-native'
import * as bandTableModule from '@/components/calculator/BandTable'
import storageV1 from '../fixtures/storage-v1.json'
import { acceptDisclaimer, calculateEgfr, completeOnboarding, EGFR_RESULT, searchCalculators } from '../flows'
import {
	getButton,
	getHeading,
	getOption,
	openTab,
	pressButton,
	queryResult,
	runAction,
	selectOption,
} from '../interactions'
import { MemoryRepository } from '../memory-repository'
import { renderApp, renderCalculator } from '../render-app'
import { createFaultyRepository, STORAGE_FAULTS, STORAGE_KEYS } from '../storage-faults'

function renderFreshInstall(options = {}) {
	return renderApp({ repository: new MemoryRepository(), ...options })
}

describe('onboarding', () => {
	test('acceptance check 1: a fresh install calculates after onboarding, without a network', async () => {
		const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'))
		await renderFreshInstall()
		await completeOnboarding()
		await searchCalculators('kidney')
		await pressButton('eGFR (CKD-EPI 2021, creatinine)')
		await calculateEgfr()
		expect(queryResult()).toHaveAccessibleName(EGFR_RESULT)
		expect(fetch).not.toHaveBeenCalled()
	})

	test.each([
		[['de'], /Willkommen/],
		[['fr', 'ar'], /مرحبًا/],
		[['fr'], /Welcome/],
	])('the device languages %j start it with %s', async (languageCodes, expectedHeading) => {
		await renderFreshInstall({ languageCodes })
		expect(getHeading(expectedHeading)).toBeOnTheScreen()
	})

	test('a chosen language applies at once', async () => {
		await renderFreshInstall()
		await selectOption('Language', 'Deutsch')
		expect(getHeading(/Willkommen/)).toBeOnTheScreen()
	})

	test('it cannot end before the disclaimer is accepted', async () => {
		await renderFreshInstall()
		await pressButton('Continue')
		await pressButton('Continue')
		expect(getButton('Start')).toBeDisabled()
	})

	test('the next start skips it and has the chosen mode', async () => {
		const app = await renderFreshInstall()
		await pressButton('Continue')
		await selectOption('Mode', 'Patient')
		await pressButton('Continue')
		await acceptDisclaimer()
		await app.restartApp()
		await openTab('Settings')
		expect(getOption('Mode', 'Patient')).toBeChecked()
	})

	test('the back button returns to its previous step', async () => {
		const app = await renderFreshInstall()
		await pressButton('Continue')
		await app.pressBackButton()
		expect(getHeading(/Welcome/)).toBeOnTheScreen()
	})

	test('once it has ended, the back button on Home closes the app', async () => {
		const app = await renderFreshInstall()
		await completeOnboarding()
		expect(await app.pressBackButton()).toBe(false)
	})
})

describe('links', () => {
	test('a calculator link opens the calculator', async () => {
		await renderApp({ url: '/calculator/curb-65' })
		expect(getHeading('CURB-65')).toBeOnTheScreen()
	})

	test('the back button leads from a linked calculator to Home', async () => {
		const app = await renderCalculator('curb-65')
		await app.pressBackButton()
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test('on first run, a linked calculator opens after onboarding, above Home', async () => {
		const app = await renderFreshInstall({ url: '/calculator/curb-65' })
		await completeOnboarding()
		expect(getHeading('CURB-65')).toBeOnTheScreen()
		await app.pressBackButton()
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test.each([
		'/unknown',
		'/calculator/unknown',
		'/calculator/constructor',
		'/calculator/unknown/about',
		'/category/unknown',
		'/quiz/unknown',
		'/specialties/unknown',
	])('%s is not found, and leads to Home', async (url) => {
		await renderApp({ url })
		expect(getHeading('Page not found')).toBeOnTheScreen()
		await pressButton('Find a calculator')
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test('on first run, an unknown route starts onboarding', async () => {
		await renderFreshInstall({ url: '/unknown' })
		await completeOnboarding()
		expect(getHeading('Categories')).toBeOnTheScreen()
	})
})

describe('a screen that throws', () => {
	let consoleError
	let failingComponent

	function makeComponentThrow(componentModule, componentName) {
		failingComponent = jest.spyOn(componentModule, componentName).mockImplementation(() => {
			throw new Error(`${componentName} failed to render`)
		})
	}

	async function openFailingScreen() {
		makeComponentThrow(bandTableModule, 'BandTable')
		const app = await renderCalculator('curb-65')
		await pressButton('About and source')
		expect(getHeading('Something went wrong')).toBeOnTheScreen()
		return app
	}

	beforeEach(() => {
		// React logs every error that a boundary catches.
		consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
	})

	afterEach(() => {
		consoleError.mockRestore()
		failingComponent.mockRestore()
	})

	test('leads back to Home', async () => {
		await openFailingScreen()
		await pressButton('Back to the start')
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test('leads back to Home if a link opened it', async () => {
		makeComponentThrow(bandTableModule, 'BandTable')
		await renderApp({ url: '/calculator/curb-65/about' })
		await pressButton('Back to the start')
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test('leaves the screen below it open', async () => {
		const app = await openFailingScreen()
		await app.pressBackButton()
		expect(getHeading('CURB-65')).toBeOnTheScreen()
	})

	test('can be tried again', async () => {
		await openFailingScreen()
		failingComponent.mockRestore()
		await pressButton('Try again')
		expect(getHeading('About and source')).toBeOnTheScreen()
	})
})

describe('storage faults', () => {
	test('storage format version 1 opens with its language, Pro, favourites and history', async () => {
		await renderApp({ repository: new MemoryRepository(storageV1) })
		expect(getButton('qSOFA')).toBeOnTheScreen()
		await openTab('Gespeichert')
		await pressButton(/eGFR/)
		expect(queryResult()).toHaveAccessibleName(/^Ergebnis: 40 /)
	})

	describe.each(Object.keys(STORAGE_FAULTS))('with %s', (fault) => {
		test('on every key, the app starts', async () => {
			const repository = new MemoryRepository(storageV1)
			for (const key of STORAGE_KEYS) STORAGE_FAULTS[fault](repository, key)
			await renderApp({ repository })
			expect(getHeading(/Gradus/)).toBeOnTheScreen()
		})

		test('on the history, Home still has Pro and the favourites', async () => {
			await renderApp({ repository: createFaultyRepository(fault, 'gradus.history') })
			expect(screen.getByText('Pro')).toBeOnTheScreen()
			expect(getButton('qSOFA')).toBeOnTheScreen()
		})
	})

	test('a slow read shows no onboarding, and ends on Home', async () => {
		const repository = new MemoryRepository(storageV1)
		const finishRead = repository.delayRead('gradus.settings')
		await renderApp({ repository })
		expect(screen.toJSON()).toBeNull()
		await runAction(finishRead)
		expect(getHeading('Kategorien')).toBeOnTheScreen()
	})

	test('Pro returns at the start after a failed read', async () => {
		const repository = createFaultyRepository('a failed read', 'gradus.entitlement')
		const app = await renderApp({ repository })
		repository.unreadableKeys.clear()
		await app.restartApp()
		expect(screen.getByText('Pro')).toBeOnTheScreen()
	})

	test('a failed write is reported, and the result still shows', async () => {
		const app = await renderCalculator('qsofa', { isPro: true })
		app.repository.unwritableKeys.add('gradus.history')
		await pressButton('Calculate')
		expect(queryResult()).toBeOnTheScreen()
		expect(screen.getByText(/Could not save/)).toBeOnTheScreen()
	})
})
