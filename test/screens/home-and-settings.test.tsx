import { fireEvent, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native'
import { darkPalette, lightPalette } from '@/styles/palettes'
import { calculateWith, DISCLAIMER, searchCalculators } from '../flows'
import {
	doublePressButton,
	enterText,
	getButton,
	getField,
	getHeading,
	openRoute,
	openTab,
	pressButton,
	queryButton,
	queryResult,
	runAction,
	selectOption,
} from '../interactions'
import { renderApp, renderCalculator } from '../render-app'

// The real `expoConfig` is read-only.
jest.mock('expo-constants', () => {
	const constantsModule = jest.requireActual('expo-constants')
	return { ...constantsModule, __esModule: true, default: { ...constantsModule.default } }
})

/** Returns the layout direction that `element` inherits. */
function getLayoutDirection(element) {
	return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent)
}

function finishWarmUp() {
	return runAction(() => jest.advanceTimersByTime(100))
}

describe('home', () => {
	test('has 17 categories', async () => {
		await renderApp()
		expect(screen.getAllByRole('button', { name: /^\d+ tools$/ })).toHaveLength(17)
	})

	test('a category lists its calculators alphabetically', async () => {
		await renderApp()
		await pressButton('Infection')
		const expectedNames = ['Centor', 'FeverPAIN', 'LRINEC', 'MASCC', 'qSOFA', 'SIRS']
		const rows = screen.getAllByRole('button', { name: new RegExp(expectedNames.join('|')) })
		expectedNames.forEach((name, index) => expect(rows[index]).toHaveTextContent(name, { exact: false }))
	})

	test('the back button leads from a calculator through its category to Home', async () => {
		const app = await renderApp()
		await pressButton('Infection')
		await pressButton('qSOFA')
		await app.pressBackButton()
		expect(getHeading('Infection')).toBeOnTheScreen()
		await app.pressBackButton()
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test('the back button leads from another tab to Home', async () => {
		const app = await renderApp()
		await openTab('Settings')
		await app.pressBackButton()
		expect(getHeading('Categories')).toBeOnTheScreen()
	})
})

describe('search', () => {
	function focusSearchField() {
		return runAction(() => fireEvent(screen.getByRole('searchbox'), 'focus'))
	}

	test('replaces the categories with suggestions when its field gets the focus', async () => {
		await renderApp()
		await focusSearchField()
		expect(getHeading('Suggestions')).toBeOnTheScreen()
		expect(queryButton('Infection')).toBeNull()
	})

	test('opens a suggested calculator', async () => {
		const app = await renderApp()
		await focusSearchField()
		await pressButton(/Glasgow Coma Scale/)
		expect(app.getPathname()).toBe('/calculator/gcs')
	})

	test.each([
		['before', [focusSearchField, finishWarmUp]],
		['after', [finishWarmUp, focusSearchField]],
	])('lists the suggestions when opened %s the warm-up', async (_order, actions) => {
		await renderApp()
		for (const action of actions) await action()
		expect(getButton(/Glasgow Coma Scale/)).toBeOnTheScreen()
		expect(getButton(/NEWS2/)).toBeOnTheScreen()
	})

	test('returns to the suggestions when the query is cleared', async () => {
		await renderApp()
		await searchCalculators('bmi')
		await pressButton('Clear search')
		expect(getButton(/NEWS2/)).toBeOnTheScreen()
	})

	test('keeps its hits when its field gets the focus again', async () => {
		await renderApp()
		await searchCalculators('bmi')
		await focusSearchField()
		expect(getButton('Body mass index')).toBeOnTheScreen()
	})

	test('Cancel returns to the categories', async () => {
		await renderApp()
		await searchCalculators('bmi')
		await pressButton('Cancel')
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test('a double tap on a hit opens one form', async () => {
		const app = await renderApp()
		await searchCalculators('bmi')
		await doublePressButton('Body mass index')
		await pressButton('Go back')
		expect(app.getPathname()).toBe('/')
	})

	test('finds a calculator by condition, and announces the count', async () => {
		await renderApp()
		await searchCalculators('pneumonia')
		expect(getButton('CURB-65')).toBeOnTheScreen()
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
			expect.stringMatching(/^\d+ calculators$/),
		)
	})

	test('finds a Latin abbreviation in the Arabic interface', async () => {
		await renderApp({ settings: { language: 'ar' } })
		await enterText(/^ابحث/, 'curb')
		expect(getButton(/CURB-65/)).toBeOnTheScreen()
	})

	test('has no autocorrect', async () => {
		await renderApp()
		expect(screen.getByRole('searchbox')).toHaveProp('autoCorrect', false)
	})

	test('is cleared by the back button', async () => {
		const app = await renderApp()
		await searchCalculators('bmi')
		await app.pressBackButton()
		expect(screen.getByRole('searchbox')).toHaveDisplayValue('')
	})

	test('opens a calculator empty, also the second time', async () => {
		const app = await renderApp()
		await searchCalculators('bmi')
		await pressButton('Body mass index')
		await enterText('Weight', '80')
		await app.pressBackButton()
		await pressButton('Body mass index')
		expect(getField('Weight')).toHaveDisplayValue('')
	})
})

describe('language', () => {
	test('acceptance check 8: Arabic mirrors Home and the calculator at once', async () => {
		const app = await renderApp({ url: '/settings' })
		await selectOption('Language', 'العربية')
		await app.pressBackButton()
		expect(getLayoutDirection(getHeading(/الفئات/))).toBe('rtl')
		await openRoute('/calculator/qsofa')
		expect(getLayoutDirection(getButton('احسب'))).toBe('rtl')
		expect(app.system.setLayoutDirection).toHaveBeenLastCalledWith('rtl')
	})

	test('English on an Arabic phone is left to right at once', async () => {
		const app = await renderApp({ url: '/settings', languageCodes: ['ar'] })
		await selectOption('اللغة', 'English')
		expect(getLayoutDirection(getHeading('Settings'))).toBe('ltr')
		expect(app.system.setLayoutDirection).toHaveBeenLastCalledWith('ltr')
	})

	test('a range inside Arabic text is isolated as left to right', async () => {
		await renderApp({ url: '/calculator/ckd-epi-creatinine/about', settings: { language: 'ar' } })
		expect(screen.getByText(/45–59/)).toHaveTextContent(/\u206645–59\u2069/)
	})

	test('an Arabic result has Western digits only', async () => {
		await renderCalculator('curb-65', { settings: { language: 'ar' } })
		await pressButton('احسب')
		expect(queryResult()).toHaveAccessibleName(/0.*5/)
		expect(screen.queryAllByText(/[٠-٩]/)).toEqual([])
	})

	test('changing language and theme keeps an open form, and recalculating it costs nothing', async () => {
		const app = await renderCalculator('bmi')
		await calculateWith({ Weight: '80', Height: '200' })
		await openRoute('/settings')
		await selectOption('Theme', 'Dark')
		await selectOption('Language', 'Deutsch')
		await app.pressBackButton()
		await app.pressBackButton()
		await enterText('Gewicht', '80')
		await pressButton('Berechnen')
		expect(queryResult()).toHaveAccessibleName(/^Ergebnis: 20/)
		expect(app.repository.getState('gradus.daily-usage').days[0].completedCount).toBe(1)
	})
})

describe('settings', () => {
	afterEach(() => useColorScheme.mockReturnValue('light'))

	test.each([
		['Dark', 'light', darkPalette],
		['Light', 'dark', lightPalette],
		['System', 'dark', darkPalette],
	])('the theme %s applies on a %s phone', async (theme, systemColorScheme, expectedPalette) => {
		useColorScheme.mockReturnValue(systemColorScheme)
		await renderApp({ url: '/settings' })
		await selectOption('Theme', theme)
		expect(getHeading('Settings')).toHaveStyle({ color: expectedPalette.text })
	})

	test('About has the disclaimer', async () => {
		await renderApp({ url: '/settings' })
		await pressButton('About and disclaimer')
		expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen()
	})
})

describe('feedback', () => {
	function setAppConfig(extra) {
		Constants.expoConfig = { version: '1.2.3', extra }
	}

	beforeEach(() => setAppConfig({}))

	test('has the app version and language, and nothing of a result', async () => {
		const app = await renderCalculator('bmi', { isPro: true })
		await calculateWith({ Weight: '80', Height: '200' })
		await pressButton('Go back')
		await openTab('Settings')
		await pressButton('Send feedback')
		expect(app.mail.openComposer).toHaveBeenCalledWith({
			recipients: [],
			subject: 'Gradus feedback',
			body: expect.stringMatching(/^\W*Gradus 1\.2\.3\W*en$/),
		})
	})

	test('goes to the address of the app configuration', async () => {
		setAppConfig({ feedbackEmail: 'feedback@example.org' })
		const app = await renderApp({ url: '/settings' })
		await pressButton('Request a calculator')
		expect(app.mail.openComposer.mock.lastCall[0].recipients).toEqual(['feedback@example.org'])
	})

	test('a search without a match offers a request with the query', async () => {
		const app = await renderApp()
		await searchCalculators('xqzw')
		expect(getHeading('No calculator found')).toBeOnTheScreen()
		await pressButton('Request a calculator')
		expect(app.mail.openComposer.mock.lastCall[0].body).toContain('xqzw')
	})

	test('without a mail app, a message says to try later', async () => {
		const app = await renderApp({ url: '/settings' })
		app.mail.openComposer.mockRejectedValue(new Error('Mail services are not available'))
		await pressButton('Send feedback')
		expect(screen.getByText('Store unavailable, try again later')).toBeOnTheScreen()
	})
})

test('Show all lists the hits beyond the first six', async () => {
	await renderApp()
	await searchCalculators('tnm')
	expect(screen.getAllByRole('button', { name: /TNM/ })).toHaveLength(6)
	await pressButton('Show all')
	expect(screen.getAllByRole('button', { name: /TNM/ }).length).toBeGreaterThan(8)
})
