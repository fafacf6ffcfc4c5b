import { runCalculator } from '@/test/run-calculator'
import { das28 } from './das28'

// Expected values: the equations of Prevoo 1995 and Wells 2009, evaluated separately from this implementation.
const PATIENT = { tenderJointCount: 4, swollenJointCount: 9, patientGlobalAssessment: 50 }
const ESR_PATIENT = { ...PATIENT, formula: 'esr', esr: 30 }
const CRP_PATIENT = { ...PATIENT, formula: 'crp', crp: { value: 2, unit: 'mg/dL' } }

const calculateScore = (formula, [tenderJointCount, swollenJointCount, patientGlobalAssessment, marker]) =>
	runCalculator(das28, {
		formula,
		tenderJointCount,
		swollenJointCount,
		patientGlobalAssessment,
		[formula]: marker,
	})

test.each([
	['esr', [0, 0, 0, 1], 0],
	['esr', [4, 9, 50, 30], 5.0408],
	['esr', [28, 28, 100, 200], 9.5537],
	['crp', [0, 0, 0, 0], 0.96],
	['crp', [4, 9, 50, 20], 4.716],
	['crp', [28, 28, 100, 800], 9.2118],
])('evaluates the %s formula for %j as %d', (formula, measurements, expected) => {
	expect(calculateScore(formula, measurements).value).toBeCloseTo(expected, 3)
})

test.each([
	[[2, 0, 25, 8], 2.5976, 'remission'],
	[[2, 0, 25.2, 8], 2.6004, 'low'],
	[[2, 1, 20, 14], 3.1993, 'low'],
	[[8, 0, 35, 5], 3.2005, 'moderate'],
	[[7, 7, 24.9, 37], 5.0987, 'moderate'],
	[[7, 7, 25, 37], 5.1001, 'high'],
])('labels %j (DAS28-ESR %d) as %s', (measurements, expected, labelKey) => {
	expect(calculateScore('esr', measurements)).toMatchObject({ value: expect.closeTo(expected, 3), labelKey })
})

test('labels exactly 3.2 as low activity', () => {
	expect(calculateScore('crp', [16, 0, 0, 0])).toMatchObject({
		value: expect.closeTo(3.2, 9),
		labelKey: 'low',
	})
})

test.each([
	['esr', 0],
	['esr', 201],
	['tenderJointCount', 29],
	['swollenJointCount', 29],
	['patientGlobalAssessment', -1],
	['patientGlobalAssessment', 101],
])('refuses %s of %d', (key, value) => {
	expect(runCalculator(das28, { ...ESR_PATIENT, [key]: value }).errors[key].code).toBe('out-of-range')
})

test.each([
	['DAS28-ESR', ESR_PATIENT],
	['DAS28-CRP', CRP_PATIENT],
])('names the variant %s', (notation, inputs) => {
	expect(runCalculator(das28, inputs).notation).toBe(notation)
})

test('lists the summands of the ESR formula', () => {
	expect(runCalculator(das28, ESR_PATIENT).breakdown).toEqual([
		{ input: 'tenderJointCount', formula: '0.56 × √4', amount: expect.closeTo(1.12, 3) },
		{ input: 'swollenJointCount', formula: '0.28 × √9', amount: expect.closeTo(0.84, 3) },
		{ input: 'patientGlobalAssessment', formula: '0.014 × 50', amount: expect.closeTo(0.7, 3) },
		{ input: 'esr', formula: '0.7 × ln(30)', amount: expect.closeTo(2.381, 3) },
	])
})

test('lists the CRP summands in mg/L when CRP is entered in mg/dL', () => {
	expect(runCalculator(das28, CRP_PATIENT).breakdown.slice(3)).toEqual([
		{ input: 'crp', formula: '0.36 × ln(20 mg/L + 1)', amount: expect.closeTo(1.096, 3) },
		{ term: 'crpConstant', amount: 0.96 },
	])
})

test.each(['esr', 'patientGlobalAssessment'])('declares %s without decimals', (key) => {
	expect(das28.inputs[key].quantity.units).toMatchObject([{ decimals: 0 }])
})
