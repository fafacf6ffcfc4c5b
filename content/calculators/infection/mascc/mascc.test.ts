import { runCalculator } from '@/test/run-calculator'
import { mascc } from './mascc'

// Expected values: Klastersky 2000.
const MAXIMUM_INPUTS = {
	burdenOfIllness: 'none-or-mild',
	noHypotension: true,
	noCopd: true,
	solidTumorOrNoPreviousFungalInfection: true,
	noDehydration: true,
	outpatient: true,
	ageUnder60: true,
}

const calculateIndex = (inputs) => runCalculator(mascc, { burdenOfIllness: 'severe', ...inputs })

test.each([
	['burdenOfIllness', 'none-or-mild', 5],
	['burdenOfIllness', 'moderate', 3],
	['noHypotension', true, 5],
	['noCopd', true, 4],
	['solidTumorOrNoPreviousFungalInfection', true, 4],
	['noDehydration', true, 3],
	['outpatient', true, 3],
	['ageUnder60', true, 2],
])('scores %s %s as %d', (key, answer, expected) => {
	expect(calculateIndex({ [key]: answer }).value).toBe(expected)
})

test('declares the range 0 to 26', () => {
	expect(mascc.result).toMatchObject({ min: 0, max: 26 })
})

test.each([
	[0, 'high', 'critical', {}],
	[20, 'high', 'critical', { ...MAXIMUM_INPUTS, noCopd: false, ageUnder60: false }],
	[21, 'low', 'moderate', { ...MAXIMUM_INPUTS, outpatient: false, ageUnder60: false }],
	[26, 'low', 'moderate', MAXIMUM_INPUTS],
])('labels a total of %d as %s', (value, key, severity, inputs) => {
	expect(calculateIndex(inputs)).toMatchObject({ value, band: { key, severity } })
})
