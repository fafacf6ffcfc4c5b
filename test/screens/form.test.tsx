import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, TextInput } from 'react-native'
import { calculateEgfr, calculateWith, EGFR_RESULT } from '../flows'
import {
	enterText,
	getButton,
	getField,
	getOption,
	openRoute,
	openTab,
	pressButton,
	pressByRole,
	queryResult,
	runAction,
	selectOption,
} from '../interactions'
import { renderApp, renderCalculator } from '../render-app'

const US_UNITS = { settings: { defaultUnits: 'us' } }

function fireFieldEvent(label, eventName) {
	return runAction(() => fireEvent(getField(label), eventName))
}

/** React Native's Jest preset replaces `focus` with a mock function. */
function getLastFocusedLabel() {
	return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label']
}

describe('entering values', () => {
	test('every decimal separator and digit set gives the same result', async () => {
		await renderCalculator('bmi')
		for (const text of ['80.4', '80,4', '٨٠٫٤', '۸۰.۴', ' 80.4 ']) {
			await calculateWith({ Weight: text, Height: '200' })
			expect(queryResult()).toHaveAccessibleName(/^Result: 20\.1 /)
		}
	})

	test('Arabic digits are shown as Western digits', async () => {
		await renderCalculator('bmi')
		await enterText('Weight', '٨٠')
		expect(getField('Weight')).toHaveDisplayValue('80')
	})

	test('malformed numbers are refused', async () => {
		await renderCalculator('bmi')
		await enterText('Height', '180')
		for (const text of ['70.2.3', '1e2', '<70', '70abc']) {
			await enterText('Weight', text)
			expect(screen.getByRole('alert')).toHaveTextContent(/plain number/)
			expect(getButton('Calculate')).toBeDisabled()
		}
	})

	test('a number in range both as a decimal and as thousands asks which', async () => {
		await renderCalculator('fib-4')
		await enterText(/^(?!Unit).*AST/, '1,200')
		expect(getButton(/^Did you mean 1\.2\s/)).toBeOnTheScreen()
		await pressButton(/^Did you mean 1200\s/)
		expect(getField(/^(?!Unit).*AST/)).toHaveDisplayValue('1200')
	})

	test('a value out of range blocks Calculate, and the range is announced in the active unit', async () => {
		await renderCalculator('bmi', US_UNITS)
		await calculateWith({ Height: '70', Weight: '9999' })
		const expectedMessage = /^Enter [\d.]+ to [\d.]+\slb$/
		expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
			expect.stringMatching(expectedMessage),
		)
		expect(getButton('Calculate')).toBeDisabled()
	})

	test('a glucose of 1500 mg/dL calculates', async () => {
		await renderCalculator('corrected-sodium', US_UNITS)
		await selectOption('Formula', /Katz/)
		await calculateWith({ 'Measured sodium': '120', Glucose: '1500' })
		expect(queryResult()).toHaveAccessibleName(/^Result: 142/)
	})

	test('the 1 of 140 shows no error until the field loses the focus', async () => {
		await renderCalculator('anion-gap')
		await fireFieldEvent('Sodium', 'focus')
		await enterText('Sodium', '1')
		expect(screen.queryByRole('alert')).toBeNull()
		await fireFieldEvent('Sodium', 'blur')
		expect(screen.getByRole('alert')).toBeOnTheScreen()
	})

	test('a value that is plausible in another unit offers that unit', async () => {
		await renderCalculator('ckd-epi-creatinine')
		await enterText('Creatinine', '1.2')
		await pressButton('Did you mean 1.2 mg/dL?')
		expect(getOption('Unit: Creatinine', 'mg/dL')).toBeChecked()
		expect(getField('Creatinine')).toHaveDisplayValue('1.2')
	})

	test('a rare value that is common in another unit calculates, with a query about the unit', async () => {
		await renderCalculator('ckd-epi-creatinine')
		await selectOption('Sex', 'Male')
		await calculateWith({ Creatinine: '10', Age: '60' })
		expect(queryResult()).toBeOnTheScreen()
		expect(getButton('Did you mean 10 mg/dL?')).toBeOnTheScreen()
		expect(getButton(/^Unusual value/)).toBeOnTheScreen()
	})

	test('a diastolic pressure above the systolic gives the reason and no result', async () => {
		await renderCalculator('mean-arterial-pressure')
		await calculateWith({ 'Systolic blood pressure': '80', 'Diastolic blood pressure': '120' })
		expect(screen.getByText(/must be lower than the systolic/)).toBeOnTheScreen()
		expect(queryResult()).toBeNull()
	})

	test('a child gets the reason and no adult eGFR', async () => {
		await renderCalculator('ckd-epi-creatinine')
		await selectOption('Sex', 'Male')
		await calculateWith({ Creatinine: '50', Age: '12' })
		expect(screen.getByText(/for adults aged 18 or older/)).toBeOnTheScreen()
		expect(queryResult()).toBeNull()
	})

	test('an exclusion switch of the Canadian CT Head Rule blocks the result', async () => {
		await renderCalculator('canadian-ct-head')
		await pressByRole('switch', /^Under 16/)
		await pressButton('Calculate')
		expect(screen.getByText('No result for these values')).toBeOnTheScreen()
	})

	test('switches start at No and count as answered', async () => {
		await renderCalculator('curb-65')
		expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(5)
		expect(getButton('Calculate')).toBeEnabled()
	})

	test('sex starts empty, and the disabled Calculate names it', async () => {
		await renderCalculator('ckd-epi-creatinine')
		await calculateWith({ Creatinine: '90', Age: '60' })
		expect(getButton('Calculate')).toBeDisabled()
		expect(getButton('Missing: Sex')).toBeOnTheScreen()
	})

	test('tapping the name of a missing value focuses its field', async () => {
		await renderCalculator('bmi')
		await enterText('Weight', '80')
		await pressButton('Missing: Height')
		expect(getLastFocusedLabel()).toBe('Height')
	})

	test('Next on the number pad leads to the last field, which has Done', async () => {
		await renderCalculator('bmi')
		expect(getField('Weight')).toHaveProp('returnKeyType', 'next')
		await fireFieldEvent('Weight', 'submitEditing')
		expect(getLastFocusedLabel()).toBe('Height')
		expect(getField('Height')).toHaveProp('returnKeyType', 'done')
	})

	test('Reset empties the form, and Undo restores it', async () => {
		await renderCalculator('bmi')
		await calculateWith({ Weight: '80', Height: '200' })
		await pressButton('Reset')
		expect(getField('Weight')).toHaveDisplayValue('')
		expect(queryResult()).toBeNull()
		await pressButton('Undo')
		expect(getField('Weight')).toHaveDisplayValue('80')
	})

	test('typing in one APACHE II field renders that field and not the form', async () => {
		await renderCalculator('apache-ii')
		// An element gets a new props object each time that it renders.
		const controls = screen.getAllByLabelText(/./)
		const previousProps = controls.map(({ props }) => props)
		await enterText('Heart rate', '110')
		const renderedControls = controls.filter(({ props }, index) => props !== previousProps[index])
		expect(renderedControls.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
			'Heart rate',
		])
	})
})

describe('units', () => {
	test('acceptance check 7: creatinine 1 mg/dL shows as 88.4 µmol/L', async () => {
		await renderCalculator('ckd-epi-creatinine', US_UNITS)
		await enterText('Creatinine', '1')
		await selectOption('Unit: Creatinine', 'µmol/L')
		expect(getField('Creatinine')).toHaveDisplayValue('88.4')
	})

	test('switching back restores the typed text', async () => {
		await renderCalculator('ckd-epi-creatinine', US_UNITS)
		await enterText('Creatinine', '1,90')
		await selectOption('Unit: Creatinine', 'µmol/L')
		await selectOption('Unit: Creatinine', 'mg/dL')
		expect(getField('Creatinine')).toHaveDisplayValue('1,90')
	})

	test('switching a unit keeps the result', async () => {
		await renderCalculator('ckd-epi-creatinine')
		await calculateEgfr()
		await selectOption('Unit: Creatinine', 'µmol/L')
		expect(queryResult()).toHaveAccessibleName(EGFR_RESULT)
	})

	test('creatinine 0.9 to 1.8 mg/dL is AKI stage 2 also while shown in µmol/L', async () => {
		await renderCalculator('kdigo-aki', US_UNITS)
		await enterText('Baseline creatinine', '0.9')
		await enterText('Current creatinine', '1.8')
		await selectOption('Unit: Baseline creatinine', 'µmol/L')
		await selectOption('Unit: Current creatinine', 'µmol/L')
		await pressByRole('radio', 'Within 48 hours')
		await pressByRole('radio', 'Not measured')
		await pressButton('Calculate')
		expect(queryResult()).toHaveAccessibleName(/^Result: 2 /)
	})

	test('urea in mg/dL is not BUN', async () => {
		await renderCalculator('serum-osmolality')
		await enterText('Urea', '6')
		await selectOption('Unit: Urea', 'mg/dL')
		expect(getField('Urea')).toHaveDisplayValue(/^36/)
		await selectOption('Unit: Urea', 'mg/dL BUN')
		expect(getField('Urea')).toHaveDisplayValue(/^(16\.8|17)/)
	})

	test('the last unit of a quantity is remembered in other calculators, and for that quantity only', async () => {
		const app = await renderCalculator('ckd-epi-creatinine')
		await selectOption('Unit: Creatinine', 'mg/dL')
		await app.restartApp()
		await openRoute('/calculator/fena')
		expect(getOption('Unit: Serum creatinine', 'mg/dL')).toBeChecked()
		expect(getOption('Unit: Urine creatinine', 'mmol/L')).toBeChecked()
	})

	test.each([
		['changing the default units drops', 'US (mg/dL)', 'in'],
		['tapping the current default units keeps', 'SI (µmol/L)', 'm'],
	])('%s the remembered units', async (_description, unitSystem, expectedUnit) => {
		await renderApp({ settings: { rememberedUnits: { height: 'm' } } })
		await openTab('Settings')
		await selectOption('Default units', unitSystem)
		await openRoute('/calculator/bmi')
		expect(getOption('Unit: Height', expectedUnit)).toBeChecked()
	})

	test('a result can be shown in another unit', async () => {
		await renderCalculator('corrected-calcium', US_UNITS)
		await calculateWith({ 'Total calcium': '9.2', Albumin: '3' })
		await selectOption('Unit: Result', 'mmol/L')
		expect(queryResult()).toHaveAccessibleName(/^Result: 2\.50? mmol\/L/)
	})
})

describe('converter', () => {
	async function selectQuantity(query, name) {
		await enterText('Lab value or measurement', query)
		await pressButton(name)
	}

	test('the value converts while it is typed, with the factor shown', async () => {
		await renderApp({ url: '/convert' })
		await enterText('Value', '1')
		expect(screen.getByText('88.4')).toBeOnTheScreen()
		await enterText('Value', '1,5')
		expect(screen.getByText('132.6')).toBeOnTheScreen()
		expect(screen.getByText('µmol/L = mg/dL × 88.4')).toBeOnTheScreen()
	})

	test('the direction can be swapped', async () => {
		await renderApp({ url: '/convert' })
		await pressButton('Swap direction')
		await enterText('Value', '221')
		expect(screen.getByText('2.5')).toBeOnTheScreen()
	})

	test('a quantity found by search converts with its offset', async () => {
		await renderApp({ url: '/convert' })
		await selectQuantity('temp', 'Temperature')
		await enterText('Value', '100.4')
		expect(screen.getByText('38')).toBeOnTheScreen()
	})

	test('a malformed value gives an error and no conversion', async () => {
		await renderApp({ url: '/convert' })
		await enterText('Value', '1abc')
		expect(screen.getByRole('alert')).toBeOnTheScreen()
		expect(screen.queryByText('88.4')).toBeNull()
	})

	test('the back button leaves a search without a match', async () => {
		const app = await renderApp({ url: '/convert' })
		await enterText('Lab value or measurement', 'xqzw')
		expect(screen.getByText('No quantity found')).toBeOnTheScreen()
		await app.pressBackButton()
		expect(getField('Value')).toBeOnTheScreen()
	})
})
