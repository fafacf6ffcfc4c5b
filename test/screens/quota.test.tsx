import { screen } from '@testing-library/react-native'
import { PURCHASE } from '../fake-services'
import { calculateEgfr, calculateWith, EGFR_RESULT } from '../flows'
import {
	advanceFrame,
	doublePressButton,
	getButton,
	getField,
	getHeading,
	openTab,
	pressButton,
	pressByRole,
	pressModalBackButton,
	queryButton,
	queryResult,
	selectOption,
} from '../interactions'
import { renderApp, renderCalculator } from '../render-app'
import { createQuotaStates, createRecord, createSavedStates, LIMIT_REACHED } from '../stored-states'

const LIMIT_TITLE = 'You have used 5 of 5 free calculations today'
const EMERGENCY = /^Emergency — continue now/
const STORE_UNAVAILABLE = 'Store unavailable, try again later'

function expectRemainingCount(count) {
	expect(screen.getByText(`${count} of 5 free calculations left today`)).toBeOnTheScreen()
}

/** Calculates CURB-65 `count` times, each time with one more switch on. */
async function calculateVariations(count) {
	const switchNames = [/^Confusion/, /^Urea above 7/, /^Respiratory rate/, /^Low blood pressure/, /^Age 65/]
	for (const name of switchNames.slice(0, count)) {
		await pressByRole('switch', name)
		await pressButton('Calculate')
		expect(queryResult()).toBeOnTheScreen()
	}
}

async function openLimitSheet(options) {
	const app = await renderCalculator('curb-65', { states: LIMIT_REACHED, ...options })
	await pressButton('Calculate')
	expect(getHeading(LIMIT_TITLE)).toBeOnTheScreen()
	return app
}

describe('daily limit', () => {
	test('acceptance check 2: the fifth calculation has a result, and the sixth opens the limit sheet', async () => {
		await renderCalculator('curb-65', { states: createQuotaStates({ completedCount: 4 }) })
		await calculateVariations(1)
		await pressByRole('switch', 'Confusion')
		await pressButton('Calculate')
		expect(getHeading(LIMIT_TITLE)).toBeOnTheScreen()
		expect(getButton(EMERGENCY)).toHaveTextContent(/3 of 3 left/)
		expect(queryResult()).toBeNull()
	})

	test('the count survives a restart', async () => {
		const app = await renderCalculator('qsofa')
		await pressButton('Calculate')
		await app.restartApp()
		expect(screen.getByText('4 of 5 left today')).toBeOnTheScreen()
	})

	test('a double tap on the last free calculation counts once', async () => {
		await renderCalculator('qsofa', { states: createQuotaStates({ completedCount: 4 }) })
		await doublePressButton('Calculate')
		expect(queryResult()).toBeOnTheScreen()
		expect(screen.queryByText(LIMIT_TITLE)).toBeNull()
	})

	test('an unchanged recalculation after a unit switch, a mode switch and sharing costs nothing', async () => {
		await renderCalculator('ckd-epi-creatinine')
		await calculateEgfr()
		await selectOption('Unit: Creatinine', 'µmol/L')
		await selectOption('Mode', 'Patient')
		await pressButton('Share')
		await pressButton('Text')
		await pressModalBackButton()
		await calculateWith({ Age: '60' })
		expectRemainingCount(4)
	})

	test('values that are not computable cost nothing', async () => {
		await renderCalculator('delta-ratio')
		await calculateWith({ Sodium: '140', Chloride: '95', Bicarbonate: '24' })
		expect(screen.getByText('No result for these values')).toBeOnTheScreen()
		expectRemainingCount(5)
	})

	test('Pro has no limit', async () => {
		await renderCalculator('qsofa', { isPro: true, states: LIMIT_REACHED })
		await pressButton('Calculate')
		expect(queryResult()).toBeOnTheScreen()
	})

	test.each([
		['Close', () => pressButton('Close')],
		['the back button', pressModalBackButton],
	])('%s leaves the limit sheet with the inputs and without a result', async (_name, closeSheet) => {
		await renderCalculator('bmi', { states: LIMIT_REACHED })
		await calculateWith({ Weight: '80', Height: '180' })
		await closeSheet()
		expect(screen.queryByText(LIMIT_TITLE)).toBeNull()
		expect(getField('Weight')).toHaveDisplayValue('80')
		expect(queryResult()).toBeNull()
	})
})

describe('emergency access', () => {
	test('acceptance check 3: Emergency lasts for the day, and a later sheet shows 2 remaining', async () => {
		const app = await openLimitSheet()
		await pressButton(EMERGENCY)
		await app.changeTime('2027-03-10T23:59:00+01:00')
		await pressByRole('switch', /^Age 65/)
		await pressButton('Calculate')
		expect(queryResult()).toBeOnTheScreen()

		await app.changeTime('2027-03-11T08:00:00+01:00')
		await pressByRole('switch', /^Age 65/)
		await calculateVariations(5)
		await pressByRole('switch', 'Confusion')
		await pressButton('Calculate')
		expect(getButton(EMERGENCY)).toHaveTextContent(/2 of 3 left/)
	})

	test('acceptance check 4: after three uses, the limit sheet of a later day offers no emergency', async () => {
		const app = await openLimitSheet({ states: createQuotaStates({ completedCount: 5, usesTotal: 2 }) })
		await pressButton(EMERGENCY)
		await app.changeTime('2027-03-12T08:00:00+01:00')
		await calculateVariations(5)
		await pressByRole('switch', 'Confusion')
		await pressButton('Calculate')
		expect(getHeading(LIMIT_TITLE)).toBeOnTheScreen()
		expect(queryButton(EMERGENCY)).toBeNull()
	})

	test('it finishes the pending calculation', async () => {
		await renderCalculator('ckd-epi-creatinine', { states: LIMIT_REACHED })
		await calculateEgfr()
		await pressButton(EMERGENCY)
		expect(queryResult()).toHaveAccessibleName(EGFR_RESULT)
	})

	test('a double tap spends one use', async () => {
		const app = await openLimitSheet()
		await doublePressButton(EMERGENCY)
		expect(app.repository.getState('gradus.emergency-ledger').usesTotal).toBe(1)
	})

	test('a tap just after midnight spends none', async () => {
		const app = await openLimitSheet()
		app.clock.setNow('2027-03-11T00:00:01+01:00')
		await pressButton(EMERGENCY)
		expect(queryResult()).toBeOnTheScreen()
		expect(app.repository.getState('gradus.emergency-ledger').usesTotal).toBe(0)
	})

	test('a sheet left open past midnight continues on the count of the new day', async () => {
		const app = await openLimitSheet()
		await app.changeTime('2027-03-11T00:00:01+01:00')
		await pressButton('Continue')
		expect(queryResult()).toBeOnTheScreen()
		expectRemainingCount(4)
	})
})

describe('local date', () => {
	test.each([
		['24 hours', '2027-03-10T00:00:00+01:00', '2027-03-10T23:59:59+01:00', '2027-03-11T00:00:00+01:00'],
		[
			'23 hours, as daylight saving starts,',
			'2027-03-28T00:00:00+01:00',
			'2027-03-28T23:59:59+02:00',
			'2027-03-29T00:00:00+02:00',
		],
		[
			'25 hours, as daylight saving ends,',
			'2027-10-31T00:00:00+02:00',
			'2027-10-31T23:59:59+01:00',
			'2027-11-01T00:00:00+01:00',
		],
	])('with the app open, a day of %s ends at local midnight', async (_length, now, lastSecond, midnight) => {
		const states = createQuotaStates({ completedCount: 5, date: now.slice(0, 10) })
		const app = await renderCalculator('qsofa', { now, states })
		await app.changeTime(lastSecond)
		expectRemainingCount(0)
		await app.changeTime(midnight)
		expectRemainingCount(5)
	})

	test('across time zones, each local date keeps its own count', async () => {
		const now = '2027-03-10T20:00:00+01:00'
		const app = await renderCalculator('qsofa', { now, states: LIMIT_REACHED })
		await app.changeTime(now, 'Asia/Tokyo')
		await pressButton('Calculate')
		expectRemainingCount(4)
		await app.changeTime(now, 'Europe/Berlin')
		expectRemainingCount(0)
	})
})

describe('billing', () => {
	async function requestFromSettings(buttonName, outcome, options) {
		const app = await renderApp({ url: '/settings', ...options })
		await pressButton(buttonName)
		await app.settleBilling(outcome)
		await advanceFrame()
		return app
	}

	test('acceptance check 12: without a connection, Buy Pro says "Store unavailable" and changes nothing', async () => {
		const app = await requestFromSettings('Buy Pro', 'unavailable')
		expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen()
		expect(getButton('Buy Pro')).toBeEnabled()
		expect(app.repository.writtenKeys).toEqual([])
	})

	describe.each([
		['Buy Pro', 'purchasePro', 'Restore purchase'],
		['Restore purchase', 'restore', 'Buy Pro'],
	])('%s', (buttonName, methodName, otherButtonName) => {
		test('grants Pro and caches the entitlement', async () => {
			const app = await requestFromSettings(buttonName, 'success')
			expect(screen.getByText('Active')).toBeOnTheScreen()
			expect(app.repository.getState('gradus.entitlement')).toEqual({
				proActive: true,
				verifiedAt: app.clock.getNow().toISOString(),
				...PURCHASE,
			})
		})

		test('is busy with one request after a double tap', async () => {
			const app = await renderApp({ url: '/settings' })
			await doublePressButton(buttonName)
			expect(app.billing[methodName]).toHaveBeenCalledTimes(1)
			expect(getButton(buttonName)).toBeBusy()
			expect(getButton(otherButtonName)).toBeDisabled()
		})

		test('is silent when cancelled', async () => {
			const app = await requestFromSettings(buttonName, 'cancelled')
			expect(screen.queryByText(/Store unavailable|No purchase found|Pro is active/)).toBeNull()
			expect(getButton(buttonName)).toBeEnabled()
			expect(app.repository.writtenKeys).toEqual([])
		})

		test('in the limit sheet finishes the pending calculation', async () => {
			const app = await renderCalculator('ckd-epi-creatinine', { states: LIMIT_REACHED })
			await calculateEgfr()
			await pressButton(buttonName)
			await app.settleBilling('success')
			expect(queryResult()).toHaveAccessibleName(EGFR_RESULT)
		})
	})

	test('a purchase in the limit sheet is confirmed after the sheet has closed', async () => {
		const app = await openLimitSheet()
		await pressButton('Buy Pro')
		await app.settleBilling('success')
		await advanceFrame()
		expect(screen.getByText('Gradus Pro is active')).toBeOnTheScreen()
	})

	test('an unavailable store leaves the limit sheet open, with Emergency', async () => {
		const app = await openLimitSheet()
		await pressButton('Buy Pro')
		await app.settleBilling('unavailable')
		expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen()
		expect(getButton(EMERGENCY)).toBeEnabled()
	})

	test('the cached entitlement is trusted while the store is unavailable', async () => {
		await requestFromSettings('Restore purchase', 'unavailable', { isPro: true })
		expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen()
		expect(screen.getByText('Active')).toBeOnTheScreen()
	})

	test('a restore without a purchase says so', async () => {
		await requestFromSettings('Restore purchase', 'refunded')
		expect(screen.getByText('No purchase found')).toBeOnTheScreen()
	})

	describe('after a refund', () => {
		async function openSavedAfterRefund() {
			const states = createSavedStates({ records: [createRecord()], favoriteIds: ['qsofa'] })
			const app = await requestFromSettings('Restore purchase', 'refunded', { isPro: true, states })
			await openTab('Saved')
			return app
		}

		test.each([
			['History', 'NYHA class'],
			['Favourites', 'qSOFA'],
		])('%s is locked, and its data returns with Pro', async (listName, rowName) => {
			const app = await openSavedAfterRefund()
			await pressByRole('radio', listName)
			expect(screen.getByText(/data is kept, and returns with Pro/)).toBeOnTheScreen()
			expect(queryButton(rowName)).toBeNull()
			await pressButton('Buy Pro')
			await app.settleBilling('success')
			expect(getButton(rowName)).toBeOnTheScreen()
		})

		test('Clear all stays reachable', async () => {
			const app = await openSavedAfterRefund()
			await pressButton('Clear all')
			await pressButton('Clear history')
			expect(app.repository.getState('gradus.history').records).toEqual([])
		})
	})
})
