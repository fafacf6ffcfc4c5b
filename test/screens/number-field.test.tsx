import { fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { findCalculator } from '@/content/calculators/registry'
import { calculateWith } from '../flows'
import {
	enterText,
	getButton,
	getField,
	pressButton,
	queryButton,
	queryResult,
	runAction,
	selectOption,
} from '../interactions'
import { renderCalculator } from '../render-app'

test('shows the error of an unfinished value once typing has stopped', async () => {
	await renderCalculator('anion-gap')
	await runAction(() => fireEvent(getField('Sodium'), 'focus'))
	await enterText('Sodium', '14')
	await runAction(() => jest.advanceTimersByTime(2000))
	expect(screen.getByRole('alert')).toHaveTextContent(/^Enter 80 to/)
})

test('keeps its text while the app is in the background', async () => {
	await renderCalculator('anion-gap')
	await enterText('Sodium', '140')
	for (const state of ['background', 'active']) {
		await runAction(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
	}
	expect(getField('Sodium')).toHaveDisplayValue('140')
})

describe('sign control', () => {
	test('is absent where a value cannot be negative', async () => {
		await renderCalculator('anion-gap')
		expect(queryButton('Change sign')).toBeNull()
	})

	test('negates a value that can be negative', async () => {
		const { inputs } = findCalculator('anion-gap')
		const signedInput = jest.replaceProperty(inputs, 'sodium', { ...inputs.sodium, min: -30 })
		await renderCalculator('anion-gap')
		await enterText('Sodium', '4')
		await pressButton('Change sign')
		signedInput.restore()
		expect(getField('Sodium')).toHaveDisplayValue('-4')
	})
})

describe('a creatinine of 10 under µmol/L', () => {
	beforeEach(async () => {
		await renderCalculator('ckd-epi-creatinine')
		await selectOption('Sex', 'Male')
		await calculateWith({ Creatinine: '10', Age: '60' })
	})

	test('is queried on the result', () => {
		expect(getButton(/Is the unit right/)).toBeOnTheScreen()
	})

	test('loses its result when the suggested unit is accepted', async () => {
		await pressButton(/Did you mean 10\smg\/dL/)
		expect(queryResult()).toBeNull()
	})
})
