import { runCalculator } from '@/test/run-calculator'
import { revisedTraumaScore } from './revised-trauma-score'

// Expected values: the codes and weights of Champion 1989, evaluated separately from this implementation.
const calculate = (inputs) =>
	runCalculator(revisedTraumaScore, { gcs: 3, systolicBloodPressure: 0, respiratoryRate: 0, ...inputs })

test.each([
	['gcs', 4, 5, 0.9368],
	['gcs', 6, 8, 1.8736],
	['gcs', 9, 12, 2.8104],
	['gcs', 13, 15, 3.7472],
	['systolicBloodPressure', 1, 49, 0.7326],
	['systolicBloodPressure', 50, 75, 1.4652],
	['systolicBloodPressure', 76, 89, 2.1978],
	['systolicBloodPressure', 90, 250, 2.9304],
	['respiratoryRate', 1, 5, 0.2908],
	['respiratoryRate', 6, 9, 0.5816],
	['respiratoryRate', 10, 29, 1.1632],
	['respiratoryRate', 30, 60, 0.8724],
])('weights %s %d to %d as %d', (key, lowest, highest, expected) => {
	expect(calculate({ [key]: lowest }).value).toBeCloseTo(expected, 6)
	expect(calculate({ [key]: highest }).value).toBeCloseTo(expected, 6)
})

test.each([
	[3, 0, 0, 0, 'severelyImpaired'],
	[4, 80, 30, 4.007, 'impaired'],
	[9, 0, 20, 3.9736, 'severelyImpaired'],
	[15, 120, 30, 7.55, 'impaired'],
	[15, 120, 16, 7.8408, 'maximum'],
])(
	'scores GCS %d, %d mmHg and %d/min as %d (%s)',
	(gcs, systolicBloodPressure, respiratoryRate, value, labelKey) => {
		expect(calculate({ gcs, systolicBloodPressure, respiratoryRate })).toMatchObject({
			value: expect.closeTo(value, 6),
			labelKey,
		})
	},
)

test('declares the band cut-offs 4 and 7.8408', () => {
	expect(revisedTraumaScore.bands.map(({ from }) => from)).toEqual([undefined, 4, 7.8408])
})

test('shows each weight with its code', () => {
	expect(calculate({ gcs: 10, systolicBloodPressure: 60, respiratoryRate: 20 }).breakdown).toMatchObject([
		{ input: 'gcs', formula: '0.9368 × 3', decimals: 4 },
		{ input: 'systolicBloodPressure', formula: '0.7326 × 2', decimals: 4 },
		{ input: 'respiratoryRate', formula: '0.2908 × 4', decimals: 4 },
	])
})

test('reports the unweighted triage sum', () => {
	expect(calculate({ gcs: 10, systolicBloodPressure: 60, respiratoryRate: 20 }).secondaryValues).toEqual([
		{ term: 'triageScore', amount: 9, decimals: 0 },
	])
})

test('refuses a negative blood pressure', () => {
	expect(calculate({ systolicBloodPressure: -1 }).status).toBe('invalid')
})

test.each([
	[12, []],
	[13, ['unscoredGcsDeficit']],
	[14, ['unscoredGcsDeficit']],
	[15, []],
])('gives GCS %d the alerts %j', (gcs, alerts) => {
	expect(calculate({ gcs, systolicBloodPressure: 120, respiratoryRate: 16 }).alerts).toEqual(alerts)
})
