import { runCalculator } from '@/test/run-calculator'
import { abcd2 } from './abcd2'

// Expected values: Johnston 2007.
const PROLONGED_WEAKNESS = { clinicalFeatures: 'unilateral-weakness', symptomDuration: '60-minutes-or-over' }
const RISK_FACTORS = { age60OrOver: true, elevatedBloodPressure: true, diabetes: true }

const calculateScore = (findings) =>
	runCalculator(abcd2, { clinicalFeatures: 'other', symptomDuration: 'under-10-minutes', ...findings })

test('declares the range 0 to 7', () => {
	expect(abcd2.result).toMatchObject({ min: 0, max: 7 })
})

test.each([
	['age60OrOver', true, 1],
	['elevatedBloodPressure', true, 1],
	['clinicalFeatures', 'speech-impairment-without-weakness', 1],
	['clinicalFeatures', 'unilateral-weakness', 2],
	['symptomDuration', '10-59-minutes', 1],
	['symptomDuration', '60-minutes-or-over', 2],
	['diabetes', true, 1],
])('scores %s "%s" as %d', (key, answer, points) => {
	expect(calculateScore({ [key]: answer }).value).toBe(points)
})

test.each([
	[0, 'low', {}],
	[3, 'low', RISK_FACTORS],
	[4, 'moderate', PROLONGED_WEAKNESS],
	[5, 'moderate', { ...PROLONGED_WEAKNESS, diabetes: true }],
	[6, 'high', { ...PROLONGED_WEAKNESS, diabetes: true, age60OrOver: true }],
	[7, 'high', { ...PROLONGED_WEAKNESS, ...RISK_FACTORS }],
])('labels a total of %d as %s', (value, labelKey, findings) => {
	expect(calculateScore(findings)).toMatchObject({ value, labelKey })
})

test('shows no total in low severity, since every TIA is urgent', () => {
	expect(abcd2.bands.map(({ severity }) => severity)).not.toContain('low')
})
