import { screen, within } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import { AccessibilityInfo } from 'react-native'
import { findCalculator } from '@/content/calculators/registry'
import { lightPalette } from '@/styles/palettes'
import { calculateEgfr, calculateWith, DISCLAIMER, EGFR_RESULT } from '../flows'
import {
	doublePressButton,
	enterText,
	getButton,
	getHeading,
	pressButton,
	pressByRole,
	pressElement,
	queryButton,
	queryResult,
	runAction,
	selectOption,
} from '../interactions'
import { renderApp, renderCalculator } from '../render-app'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const egfrText = findCalculator('ckd-epi-creatinine').text

async function renderEgfrResult(options) {
	const app = await renderCalculator('ckd-epi-creatinine', options)
	await calculateEgfr()
	return app
}

async function calculateGcs(verbalResponse) {
	await renderCalculator('gcs')
	await selectOption('Eye opening', /^E3/)
	await selectOption('Verbal response', verbalResponse)
	await selectOption('Motor response', /^M5/)
	await pressButton('Calculate')
}

/** Returns the row of the breakdown, which a screen reader reads as one element. */
function getBreakdownRow(label) {
	let element = screen.getAllByText(label).at(-1)
	while (element.type !== 'View' || !element.props.accessible) element = element.parent
	return element
}

describe('result', () => {
	test('has its variant, citation and disclaimer', async () => {
		await renderEgfrResult()
		expect(screen.getByText(egfrText.variant.en)).toBeOnTheScreen()
		expect(screen.getByText(/^Inker LA/)).toBeOnTheScreen()
		expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen()
	})

	test('is announced', async () => {
		await renderEgfrResult()
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
			expect.stringMatching(EGFR_RESULT),
		)
	})

	test('acceptance check 6: Patient mode keeps the value and changes the interpretation', async () => {
		const { physician, patient } = egfrText.bands.g3b
		await renderEgfrResult()
		expect(screen.getByText(physician.en)).toBeOnTheScreen()
		await selectOption('Mode', 'Patient')
		expect(queryResult()).toHaveAccessibleName(EGFR_RESULT)
		expect(screen.getByText(patient.en)).toBeOnTheScreen()
		expect(screen.queryByText(physician.en)).toBeNull()
	})

	test('acceptance check 9: a stage shows the system, its version and the note to confirm', async () => {
		await renderCalculator('tnm-colorectal')
		await selectOption('Primary tumour', /^T3/)
		await selectOption('Regional lymph nodes', /^N1a/)
		await selectOption('Distant metastasis', /^M0/)
		await pressButton('Calculate')
		expect(queryResult()).toHaveAccessibleName(/^Result: IIIB /)
		// Once on the form, and once on the result.
		expect(screen.getAllByText('AJCC TNM, 8th edition')).toHaveLength(2)
		expect(screen.getByText(/Confirm the stage against the primary manual/)).toBeOnTheScreen()
	})

	test('an edit removes the result and Share', async () => {
		await renderEgfrResult()
		expect(getButton('Share')).toBeOnTheScreen()
		await enterText('Age', '61')
		expect(queryResult()).toBeNull()
		expect(queryButton('Share')).toBeNull()
	})

	test('Calculate is hidden below a result, and returns with an edit', async () => {
		await renderCalculator('qsofa')
		// Cancels the search indexing, which would otherwise run with the timers below.
		jest.clearAllTimers()
		await pressButton('Calculate')
		await runAction(() => jest.advanceTimersByTime(1000))
		expect(queryButton('Calculate')).toBeNull()
		await pressByRole('switch', 'Altered mental status')
		expect(getButton('Calculate')).toBeEnabled()
	})

	test('"Why?" lists zero-point items too, and adds up to the score', async () => {
		await renderCalculator('curb-65')
		await pressByRole('switch', 'Confusion')
		await pressByRole('switch', 'Age 65 or older')
		await pressButton('Calculate')
		expect(getBreakdownRow('Confusion')).toHaveTextContent(/\+1$/)
		expect(getBreakdownRow('Age 65 or older')).toHaveTextContent(/\+1$/)
		expect(getBreakdownRow('Low blood pressure')).toHaveTextContent(/0$/)
		expect(getBreakdownRow('Total')).toHaveTextContent(/2$/)
	})

	test('"Why?" shows a formula with the entered numbers', async () => {
		await renderCalculator('anion-gap')
		await calculateWith({ Sodium: '140', Chloride: '101', Bicarbonate: '17' })
		expect(screen.getByText(/140.*101.*17/)).toBeOnTheScreen()
	})

	test('a Glasgow Coma Scale carries its components', async () => {
		await calculateGcs(/^V4/)
		expect(queryResult()).toHaveAccessibleName(/^Result: 12 /)
		expect(screen.getByText('E3 V4 M5')).toBeOnTheScreen()
	})

	test('an untestable component gives no total, and the reason is announced', async () => {
		await calculateGcs(/Not testable/)
		expect(queryResult()).toBeNull()
		expect(screen.getByText(/There is no total/)).toBeOnTheScreen()
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
			expect.stringContaining('There is no total'),
		)
	})

	test('the self-harm alert of the PHQ-9 shows at a minimal total', async () => {
		await renderCalculator('phq-9', { settings: { mode: 'patient' } })
		for (const option of screen.getAllByLabelText(/Not at all/)) await pressElement(option)
		await selectOption(/self-harm/, /Several days/)
		await pressButton('Calculate')
		expect(queryResult()).toHaveAccessibleName(/^Result: 1 of 27/)
		expect(screen.getByText(findCalculator('phq-9').text.alerts.selfHarm.patient.en)).toBeOnTheScreen()
	})

	test('a classification has a drawing on each choice and on the result', async () => {
		await renderCalculator('weber')
		expect(screen.getAllByRole('img')).toHaveLength(3)
		await pressByRole('radio', /^B /)
		await pressButton('Calculate')
		expect(screen.getAllByRole('img')).toHaveLength(4)
	})
})

describe('about and source', () => {
	test('is readable without a calculation, and costs none', async () => {
		await renderCalculator('curb-65')
		await pressButton('About and source')
		for (const title of ['Who it is for', 'Pitfalls', 'Possible results', 'Source']) {
			expect(getHeading(title)).toBeOnTheScreen()
		}
		await pressButton('Go back')
		expect(screen.getByText(/^5 of 5 free/)).toBeOnTheScreen()
	})

	test('copies the citation', async () => {
		await renderApp({ url: '/calculator/qsofa/about' })
		await pressElement(screen.getAllByRole('button', { name: 'Copy citation' })[0])
		expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^Seymour CW.*JAMA/))
	})

	test('opens a related calculator', async () => {
		await renderApp({ url: '/calculator/curb-65/about' })
		await pressButton('qSOFA')
		expect(getHeading('qSOFA')).toBeOnTheScreen()
	})
})

describe('sharing', () => {
	const REPORT_PARTS = [
		egfrText.name.en,
		egfrText.variant.en,
		/1\.9\smg\/dL/,
		'G3b',
		'Why?',
		egfrText.bands.g3b.physician.en,
		'Inker LA',
		DISCLAIMER,
	]

	async function openEgfrShareSheet() {
		const app = await renderEgfrResult()
		await pressButton('Share')
		return app.sharing
	}

	async function openShareSheet(options) {
		const app = await renderCalculator('qsofa', options)
		await pressButton('Calculate')
		await pressButton('Share')
		return app.sharing
	}

	test('acceptance check 10: the PDF handed to the share dialog has the result, citation and disclaimer', async () => {
		const { sharePdf } = await openEgfrShareSheet()
		await pressButton('PDF')
		const [html] = sharePdf.mock.lastCall
		for (const part of ['size: A4', ...REPORT_PARTS]) expect(html).toMatch(part)
	})

	test('the text has every part of the report', async () => {
		const { shareText } = await openEgfrShareSheet()
		await pressButton('Text')
		const [text] = shareText.mock.lastCall
		for (const part of REPORT_PARTS) expect(text).toMatch(part)
	})

	test('the shared image is a card with every part of the report', async () => {
		const { shareImage } = await openEgfrShareSheet()
		await pressButton('Image card')
		await pressButton('Share image')
		const [cardRef] = shareImage.mock.lastCall
		const card = screen.getByTestId(cardRef.current.props.testID)
		for (const part of REPORT_PARTS) expect(card).toHaveTextContent(part, { exact: false })
	})

	test('the image card is light in the dark theme', async () => {
		await openShareSheet({ settings: { theme: 'dark' } })
		await pressButton('Image card')
		expect(within(screen.getByTestId('image-card')).getByText('qSOFA')).toHaveStyle({
			color: lightPalette.text,
		})
	})

	test('the text is in the current language and mode', async () => {
		const app = await renderCalculator('qsofa', { settings: { language: 'de', mode: 'patient' } })
		await pressButton('Berechnen')
		await pressButton('Teilen')
		await pressButton('Text')
		const { patient } = findCalculator('qsofa').text.bands.belowThreshold
		expect(app.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(patient.de))
	})

	test('a failed PDF shows a toast, and Text still works', async () => {
		const { sharePdf, shareText } = await openShareSheet()
		sharePdf.mockRejectedValue(new Error('PDF rendering failed'))
		await pressButton('PDF')
		expect(screen.getByText(/could not be created/)).toBeOnTheScreen()
		await pressButton('Text')
		expect(shareText).toHaveBeenCalledTimes(1)
	})

	test('a failed image shows a toast, and Text stays available', async () => {
		const { shareImage } = await openShareSheet()
		shareImage.mockRejectedValue(new Error('View capture failed'))
		await pressButton('Image card')
		await pressButton('Share image')
		expect(screen.getByText(/could not be created/)).toBeOnTheScreen()
		await pressButton('Back')
		expect(getButton('Text')).toBeEnabled()
	})

	test('a failed text share shows a toast', async () => {
		const { shareText } = await openShareSheet()
		shareText.mockRejectedValue(new Error('Share dialog failed'))
		await pressButton('Text')
		expect(screen.getByText(/Sharing failed/)).toBeOnTheScreen()
	})

	test('a double tap creates one PDF, and the button is busy meanwhile', async () => {
		const { sharePdf } = await openShareSheet()
		sharePdf.mockReturnValue(new Promise(() => {}))
		await doublePressButton('PDF')
		expect(sharePdf).toHaveBeenCalledTimes(1)
		expect(getButton('PDF')).toBeBusy()
	})

	test('temporary files are removed at the start', async () => {
		const app = await renderApp()
		expect(app.sharing.removeTemporaryFiles).toHaveBeenCalledTimes(1)
	})
})

describe('once a result has been shown for a moment', () => {
	beforeEach(async () => {
		await renderCalculator('curb-65')
		await pressButton('Calculate')
		await runAction(() => jest.advanceTimersByTime(400))
	})

	test('the Calculate button is gone', () => {
		expect(queryButton('Calculate')).toBeNull()
	})

	test('an edit brings the Calculate button back', async () => {
		await pressByRole('switch', 'Confusion')
		expect(getButton('Calculate')).toBeEnabled()
	})
})

test('a low band with an alert is not shown in the reassuring color', async () => {
	await renderCalculator('shock-index')
	await calculateWith({ 'Heart rate': '55', 'Systolic blood pressure': '85' })
	expect(screen.getByText('Not raised')).toHaveStyle({ color: lightPalette.tones.moderate.text })
})
