import { screen } from '@testing-library/react-native'
import {
	doublePressButton,
	enterText,
	getButton,
	getField,
	getHeading,
	openTab,
	pressButton,
	queryResult,
	selectOption,
} from '../interactions'
import { renderCalculator } from '../render-app'
import { createQuotaStates, LIMIT_REACHED } from '../stored-states'

/** A metabolic acidosis with the expected compensation: PaCO₂ = 1.5 × 12 + 8 mmHg. */
async function enterSample(options) {
	const app = await renderCalculator('blood-gas', { settings: { defaultUnits: 'us' }, ...options })
	await enterText('pH', '7.29')
	await enterText(/^Arterial carbon dioxide/, '26')
	await enterText('Bicarbonate', '12')
	return app
}

async function advanceSteps(stepCount) {
	for (let index = 0; index < stepCount; index++) await pressButton('Next')
}

async function finishWithoutOptionalSteps() {
	await advanceSteps(3)
	await pressButton('Skip this step')
	await pressButton('Skip this step')
}

async function decodePacemakerCode(code) {
	for (const letter of code) {
		await selectOption(/letter/, new RegExp(`^${letter} · `))
		await pressButton('Next')
	}
	await selectOption(/letter/, 'No further letter')
	await pressButton('Show summary')
}

describe('steps', () => {
	test('a step shows its intermediate result and the progress', async () => {
		await enterSample()
		await pressButton('Next')
		expect(getHeading('Primary pattern')).toBeOnTheScreen()
		expect(screen.getByText(/metabolic acidosis/i)).toBeOnTheScreen()
		expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 2 })
	})

	test('inconsistent values give the reason and block the next step', async () => {
		await enterSample()
		await enterText('pH', '7.6')
		expect(screen.getByText(/does not follow from/)).toBeOnTheScreen()
		expect(getButton('Next')).toBeDisabled()
	})

	test('the footer repeats the finding of a step with number fields', async () => {
		await enterSample()
		await advanceSteps(3)
		await enterText('Sodium', '140')
		await enterText('Chloride', '102')
		expect(getButton('Raised anion gap')).toBeOnTheScreen()
	})

	test('the footer says that inconsistent values have no result', async () => {
		await enterSample()
		await enterText('pH', '7.6')
		expect(getButton('No result for these values')).toBeOnTheScreen()
	})

	test('the summary is an ordinary result, which can be shared', async () => {
		await enterSample()
		await advanceSteps(3)
		await enterText('Sodium', '140')
		await enterText('Chloride', '102')
		await advanceSteps(2)
		await pressButton('Skip this step')
		expect(queryResult()).toHaveAccessibleName(/High-gap metabolic acidosis/)
		expect(getButton('Share')).toBeOnTheScreen()
	})

	test('a half-filled step can be skipped', async () => {
		await enterSample()
		await advanceSteps(3)
		await enterText('Sodium', '140')
		await pressButton('Skip this step')
		expect(getHeading('Oxygenation')).toBeOnTheScreen()
		expect(getButton(/Anion gap$/)).toHaveTextContent(/Skipped/)
	})

	test('Back clears the later results and keeps the entries', async () => {
		await enterSample()
		await pressButton('Next')
		await pressButton('Back')
		expect(screen.queryByText(/metabolic acidosis/i)).toBeNull()
		expect(getField('pH')).toHaveDisplayValue('7.29')
	})

	test('Edit clears the summary and the later results', async () => {
		await enterSample()
		await finishWithoutOptionalSteps()
		await pressButton(/Arterial sample$/)
		expect(getField('pH')).toHaveDisplayValue('7.29')
		expect(queryResult()).toBeNull()
		expect(screen.queryByText(/metabolic acidosis/i)).toBeNull()
	})

	test('the back button returns one step, and leaves from the first', async () => {
		const app = await enterSample()
		await pressButton('Next')
		await app.pressBackButton()
		expect(getHeading('Arterial sample')).toBeOnTheScreen()
		await app.pressBackButton()
		expect(getHeading('Categories')).toBeOnTheScreen()
	})

	test('the history reopens a wizard at its summary', async () => {
		await renderCalculator('pacemaker-code', { isPro: true })
		await decodePacemakerCode('VVI')
		await pressButton('Go back')
		await openTab('Saved')
		await pressButton('Pacemaker code decoder')
		expect(queryResult()).toHaveAccessibleName(/^Result: VVI /)
	})
})

describe('daily limit', () => {
	test('is checked before the first intermediate result', async () => {
		await enterSample({ states: LIMIT_REACHED })
		await pressButton('Next')
		expect(getHeading(/You have used 5 of 5/)).toBeOnTheScreen()
		expect(screen.queryByText(/acidaemia|acidosis/i)).toBeNull()
	})

	test('no finding is shown before the run has counted', async () => {
		await enterSample()
		expect(screen.queryByText('The three values agree')).toBeNull()
	})

	test('a double tap on Emergency advances one step', async () => {
		await enterSample({ states: LIMIT_REACHED })
		await pressButton('Next')
		await doublePressButton(/^Emergency/)
		expect(getHeading('Primary pattern')).toBeOnTheScreen()
	})

	test('a run counts once, at its first intermediate result', async () => {
		await enterSample()
		await pressButton('Next')
		expect(screen.getByText(/^4 of 5 free/)).toBeOnTheScreen()
		await pressButton('Back')
		await finishWithoutOptionalSteps()
		expect(screen.getByText(/^4 of 5 free/)).toBeOnTheScreen()
	})

	test('the last free run is not blocked midway, even after a correction', async () => {
		await enterSample({ states: createQuotaStates({ completedCount: 4 }) })
		await pressButton('Next')
		await pressButton('Back')
		await enterText('pH', '7.28')
		await finishWithoutOptionalSteps()
		expect(queryResult()).toHaveAccessibleName(/Metabolic acidosis/)
	})

	test('a new run after Reset counts, also with the same first step', async () => {
		await renderCalculator('pacemaker-code')
		await decodePacemakerCode('DDD')
		await pressButton('Reset')
		await decodePacemakerCode('DDI')
		expect(screen.getByText(/^3 of 5 free/)).toBeOnTheScreen()
	})
})
