import { runCalculator } from '@/test/run-calculator'
import { maddrey } from './maddrey'

// Expected values: the function of Carithers 1989, evaluated separately from this implementation.
const calculateScore = (prothrombinTime, controlProthrombinTime, bilirubinMgDl) =>
	runCalculator(maddrey, {
		prothrombinTime,
		controlProthrombinTime,
		bilirubin: { value: bilirubinMgDl, unit: 'mg/dL' },
	})

test.each([
	[20, 12, 10, 46.8],
	[12, 12, 3, 3],
	[7, 30, 0.1, -105.7],
	[200, 7, 100, 987.8],
])(
	'calculates %d s, control %d s and bilirubin %d mg/dL as %d',
	(patientTime, controlTime, bilirubin, expected) => {
		expect(calculateScore(patientTime, controlTime, bilirubin).value).toBeCloseTo(expected, 6)
	},
)

test('lists both summands, with bilirubin converted from µmol/L', () => {
	const result = runCalculator(maddrey, { prothrombinTime: 20, controlProthrombinTime: 12, bilirubin: 171 })
	expect(result.breakdown).toEqual([
		{ input: 'prothrombinTime', formula: '4.6 × (20 s − 12 s)', amount: expect.closeTo(36.8) },
		{ input: 'bilirubin', formula: '10 mg/dL', amount: expect.closeTo(10) },
	])
})

test.each([
	[31.9, 'belowThreshold', 'moderate', 8.9],
	[32, 'severe', 'critical', 9],
])('labels %d as %s', (value, key, severity, bilirubin) => {
	expect(calculateScore(17, 12, bilirubin)).toMatchObject({
		value: expect.closeTo(value),
		band: { key, severity },
	})
})

test.each([
	[6.9, 12],
	[200.1, 12],
	[20, 6.9],
	[20, 30.1],
])('refuses %d s with a control of %d s', (patientTime, controlTime) => {
	expect(calculateScore(patientTime, controlTime, 5).status).toBe('invalid')
})

test('shows the result with one decimal', () => {
	expect(maddrey.result.decimals).toBe(1)
})

test('declares the prothrombin time with one decimal', () => {
	expect(maddrey.inputs.prothrombinTime.quantity.units).toMatchObject([{ id: 's', decimals: 1 }])
})
