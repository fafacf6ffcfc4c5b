import { findCalculator } from '@/content/calculators/registry'
import { getUnit, getUnitLabel } from '@/lib/units/quantity'
import { messages as ar } from '@/locales/ar/messages'
import { messages as de } from '@/locales/de/messages'
import { messages as en } from '@/locales/en/messages'
import { seedStorage } from '@/scripts/preview/browser'
import { darkPalette, lightPalette } from '@/styles/palettes'

const DIRECTION_MARKS = '[\\u200f\\u2060\\u2066\\u2069]*'

/** Matches `text` in full, whatever direction marks the app has added to it. */
function createTextPattern(text, prefixPattern = '') {
	const characters = [...text].map((character) =>
		character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&').replace(/\s/, '\\s'),
	)
	return new RegExp(['^' + prefixPattern, ...characters, '$'].join(DIRECTION_MARKS))
}

/** Drives the browser preview in one language. Controls are named by their English text. */
export class AppDriver {
	constructor(page, { language = 'en', theme = 'light', fontScale = 1 } = {}) {
		Object.assign(this, { page, language, theme, fontScale })
	}

	async open(path, { settings, ...records } = {}) {
		const { language, theme } = this
		await seedStorage(this.page, { ...records, settings: { language, theme, onboarded: true, ...settings } })
		await this.page.addInitScript((scale) => sessionStorage.setItem('fontScale', scale), this.fontScale)
		await this.page.goto(path)
		await this.page.getByRole('heading').first().waitFor()
	}

	translate(englishText) {
		const id = Object.keys(en).find((key) => en[key].length === 1 && en[key][0] === englishText)
		return { en, de, ar }[this.language][id]?.[0] ?? englishText
	}

	getControl(englishName, role = 'button') {
		return this.page.getByRole(role, { name: createTextPattern(this.translate(englishName)) }).last()
	}

	async press(englishName, role) {
		await this.getControl(englishName, role).click()
	}

	async search(query) {
		await this.page.getByRole('searchbox').fill(query)
	}

	/** Fills fields of the open calculator by input key. A number is text, or `{ value, unit }`. */
	async fillForm(inputs) {
		const calculator = findCalculator(new URL(this.page.url()).pathname.split('/')[2])
		for (const [key, value] of Object.entries(inputs)) {
			const { kind, quantity } = calculator.inputs[key]
			const text = calculator.text.inputs[key]
			const label = text.label[this.language]
			if (kind === 'boolean') await this.press(label, 'switch')
			if (kind === 'choice') {
				const name = createTextPattern(text.options[value].label[this.language], '(\\S+ · )?')
				await this.getControl(label, 'radiogroup').getByRole('radio', { name }).click()
			}
			if (kind === 'number') {
				const field = this.getControl(label, 'textbox')
				if (value.unit) {
					const name = getUnitLabel(getUnit(quantity, value.unit), this.language)
					await field.locator('..').getByRole('radio', { name, exact: true }).click()
				}
				await field.fill(value.value ?? value)
			}
		}
	}

	async calculate(inputs, buttonName = 'Calculate') {
		await this.fillForm(inputs)
		await this.press(buttonName)
	}

	async pressInDevPanel(buttonName) {
		await this.press('Development panel')
		await this.press(buttonName)
		await this.press('Development panel')
	}

	/** Sets the system's color scheme, and waits for the deferred render that applies it. */
	async setColorScheme(colorScheme) {
		const { background } = colorScheme === 'dark' ? darkPalette : lightPalette
		await this.page.emulateMedia({ colorScheme })
		await this.page.waitForFunction((expectedColor) => {
			const { style } = document.createElement('div')
			style.backgroundColor = expectedColor
			return document.body.style.backgroundColor === style.backgroundColor
		}, background)
		await this.waitUntilSettled()
	}

	/** Waits until the page has stopped rendering and animating. */
	async waitUntilSettled() {
		await this.page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none }' })
		await this.page.waitForFunction(
			() => {
				const isUnchanged = window.previousMarkup === document.body.innerHTML
				window.previousMarkup = document.body.innerHTML
				const isModalOpening = document.querySelector('[aria-modal]:not([role])')
				return (
					isUnchanged &&
					!isModalOpening &&
					!document.getAnimations().some(({ effect }) => effect.getTiming().iterations < Infinity)
				)
			},
			undefined,
			{ polling: 150 },
		)
	}
}
