import { fireEvent, screen } from '@testing-library/react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'
import { calculateEgfr, EGFR_RESULT } from '../flows'
import {
	doublePressButton,
	getButton,
	getField,
	getHeading,
	getOption,
	openTab,
	pressButton,
	pressByRole,
	queryButton,
	queryResult,
	runAction,
	selectOption,
} from '../interactions'
import { renderApp, renderCalculator } from '../render-app'
import { createRecord, createSavedStates } from '../stored-states'

/** From 09:39 down to 09:20. */
const TWENTY_RECORDS = Array.from({ length: 20 }, (_, index) =>
	createRecord({ id: `record-${index}`, createdAt: `2027-03-10T08:${39 - index}:00.000Z` }),
)

function renderSaved(savedData) {
	return renderApp({ url: '/saved', isPro: true, states: createSavedStates(savedData) })
}

function listShownTimes() {
	return screen.getAllByText(/^\d\d:\d\d/).map(({ children }) => children[0].slice(0, 5))
}

function deleteByAccessibilityAction(rowName) {
	const event = { nativeEvent: { actionName: 'delete' } }
	return runAction(() => fireEvent(getButton(rowName), 'accessibilityAction', event))
}

describe('history', () => {
	test('acceptance check 5: one more calculation keeps 20 entries and drops the oldest', async () => {
		await renderCalculator('qsofa', { isPro: true, states: createSavedStates({ records: TWENTY_RECORDS }) })
		await pressButton('Calculate')
		await pressButton('Go back')
		await openTab('Saved')
		const times = listShownTimes()
		expect(times).toHaveLength(20)
		expect([times[0], times.at(-1)]).toEqual(['10:00', '09:21'])
	})

	test('without entries it says so', async () => {
		await renderSaved({})
		expect(getHeading('No calculations yet')).toBeOnTheScreen()
	})

	test('for a free user it is locked and explains Pro', async () => {
		await renderApp({ url: '/saved' })
		expect(getHeading('History is part of Pro')).toBeOnTheScreen()
		expect(getButton('Buy Pro')).toBeEnabled()
	})

	test('the inputs and result of a free user are not stored', async () => {
		const app = await renderCalculator('qsofa')
		await pressByRole('switch', 'Altered mental status')
		await pressButton('Calculate')
		expect(app.repository.writtenKeys).toEqual(['gradus.daily-usage'])
	})

	test('a double tap adds one entry', async () => {
		const app = await renderCalculator('qsofa', { isPro: true })
		await doublePressButton('Calculate')
		expect(app.repository.getState('gradus.history').records).toHaveLength(1)
	})

	test('entries are grouped by local day, newest first', async () => {
		const timestamps = [
			'2027-03-09T23:05:00.000Z',
			'2027-03-09T22:55:00.000Z',
			'2027-03-09T07:00:00.000Z',
			'2027-03-01T11:00:00.000Z',
		]
		await renderSaved({ records: timestamps.map((createdAt) => createRecord({ id: createdAt, createdAt })) })
		const lines = screen.getAllByText(/^(Today|Yesterday|March|\d\d:\d\d)/)
		expect(lines.map(({ children }) => children[0].split(' · ')[0])).toEqual([
			'Today',
			'00:05',
			'Yesterday',
			'23:55',
			'08:00',
			'March 1, 2027',
			'12:00',
		])
	})

	test('Today becomes Yesterday at midnight', async () => {
		const app = await renderSaved({ records: [createRecord()] })
		await app.changeTime('2027-03-11T00:00:00+01:00')
		expect(getHeading('Yesterday')).toBeOnTheScreen()
	})

	test('an entry reopens with its inputs, units and result', async () => {
		await renderCalculator('ckd-epi-creatinine', { isPro: true, settings: { defaultUnits: 'us' } })
		await calculateEgfr()
		await pressButton('Go back')
		await openTab('Settings')
		await selectOption('Default units', /^SI/)
		await openTab('Saved')
		await pressButton(/^eGFR/)
		expect(getField('Creatinine')).toHaveDisplayValue('1,9')
		expect(getOption('Unit: Creatinine', 'mg/dL')).toBeChecked()
		expect(queryResult()).toHaveAccessibleName(EGFR_RESULT)
		expect(screen.queryByText('The result has changed')).toBeNull()
	})

	test('reopening an entry adds and evicts nothing', async () => {
		const app = await renderSaved({ records: [createRecord()] })
		await pressButton('NYHA class')
		expect(queryResult()).toBeOnTheScreen()
		expect(app.repository.writtenKeys).toEqual([])
	})

	test('a stored result that differs from the current formula is pointed out', async () => {
		await renderSaved({ records: [createRecord({ resultValue: 'iii', resultLabelKey: 'iii' })] })
		await pressButton(/The result has changed/)
		expect(screen.getByText(/^The saved result was III\./)).toBeOnTheScreen()
		expect(queryResult()).toHaveAccessibleName(/^Result: II /)
	})

	test('an entry whose option no longer exists reopens with that field missing', async () => {
		await renderSaved({ records: [createRecord({ entries: { limitation: 'removed' } })] })
		await pressButton('NYHA class')
		expect(screen.getByText(/^The saved result was II\./)).toBeOnTheScreen()
		expect(getButton(/^Missing: /)).toBeOnTheScreen()
	})

	test('an entry of an unknown calculator is left out', async () => {
		await renderSaved({
			records: [createRecord({ id: 'record-2', calculatorId: 'removed' }), createRecord()],
		})
		expect(listShownTimes()).toEqual(['09:30'])
	})

	test('the accessibility action deletes an entry', async () => {
		await renderSaved({ records: TWENTY_RECORDS.slice(0, 3) })
		expect(getButton(/^09:38/)).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }])
		await deleteByAccessibilityAction(/^09:38/)
		expect(listShownTimes()).toEqual(['09:39', '09:37'])
	})

	test('a completed swipe deletes an entry', async () => {
		await renderSaved({ records: TWENTY_RECORDS.slice(0, 2) })
		const { gesture } = screen.UNSAFE_getAllByType(GestureDetector)[1].props
		await runAction(() => fireGestureHandler(gesture, [{ translationX: -150 }]))
		expect(listShownTimes()).toEqual(['09:39'])
	})

	test('Undo restores a deleted entry at its index', async () => {
		await renderSaved({ records: TWENTY_RECORDS.slice(0, 3) })
		await deleteByAccessibilityAction(/^09:38/)
		await pressButton('Undo')
		expect(listShownTimes()).toEqual(['09:39', '09:38', '09:37'])
	})

	test('Clear all deletes every entry once confirmed', async () => {
		await renderSaved({ records: TWENTY_RECORDS.slice(0, 2) })
		await pressButton('Clear all')
		await pressButton('Clear history')
		expect(getHeading('No calculations yet')).toBeOnTheScreen()
	})

	test('Clear all deletes nothing if cancelled', async () => {
		await renderSaved({ records: [createRecord()] })
		await pressButton('Clear all')
		await pressButton('Cancel')
		expect(listShownTimes()).toEqual(['09:30'])
	})
})

describe('favourites', () => {
	test('a starred calculator opens from Home after a restart', async () => {
		const app = await renderCalculator('qsofa', { isPro: true })
		await pressButton('Add to favourites')
		await app.restartApp()
		await pressButton('qSOFA')
		expect(getButton('Remove from favourites')).toBeOnTheScreen()
	})

	test('the star can be removed in the list', async () => {
		await renderSaved({ favoriteIds: ['qsofa', 'removed'] })
		await pressByRole('radio', 'Favourites')
		await pressButton('Remove from favourites')
		expect(getHeading('No favourites yet')).toBeOnTheScreen()
	})

	test('Home has no favourites without Pro', async () => {
		await renderApp({ states: createSavedStates({ favoriteIds: ['qsofa'] }) })
		expect(queryButton('qSOFA')).toBeNull()
	})

	test('the star offers Pro to a free user, and is set by the purchase', async () => {
		const app = await renderCalculator('qsofa')
		await pressButton('Add to favourites')
		await pressButton('Buy Pro')
		await app.settleBilling('success')
		expect(getButton('Remove from favourites')).toBeOnTheScreen()
	})
})
