import { runCalculator } from '@/test/run-calculator'
import { ageAdjustedDDimer } from './age-adjusted-d-dimer'

// Expected values: Righini 2014.
const calculateThreshold = (inputs) => runCalculator(ageAdjustedDDimer, inputs)

test.each([
	[18, 500, 'standard'],
	[49, 500, 'standard'],
	[50, 500, 'standard'],
	[51, 510, 'adjusted'],
	[78, 780, 'adjusted'],
	[120, 1200, 'adjusted'],
])('sets the threshold at age %d to %d µg/L FEU', (age, value, key) => {
	expect(calculateThreshold({ age })).toMatchObject({ value, band: { key, severity: 'neutral' } })
})

test.each([
	[779, 'ug/L FEU', 779],
	[0.77, 'mg/L FEU', 770],
	[389, 'ng/mL DDU', 778],
])('reports %d %s as below the threshold at age 78', (value, unit, amount) => {
	expect(calculateThreshold({ age: 78, dDimer: { value, unit } })).toMatchObject({
		secondaryValues: [{ term: 'measuredBelow', amount }],
		alerts: [],
	})
})

test.each([
	[780, 'ug/L FEU'],
	[0.78, 'mg/L FEU'],
	[390, 'ng/mL DDU'],
])('alerts at %d %s, exactly the threshold at age 78', (value, unit) => {
	expect(calculateThreshold({ age: 78, dDimer: { value, unit } })).toMatchObject({
		secondaryValues: [{ term: 'measuredAtOrAbove', amount: 780 }],
		alerts: ['thresholdReached'],
	})
})

test('makes no comparison without a measured value', () => {
	expect(calculateThreshold({ age: 78 }).secondaryValues).toBeUndefined()
})

test('lists the age product and the standard threshold', () => {
	expect(calculateThreshold({ age: 40 }).breakdown).toMatchObject([
		{ input: 'age', formula: '40 × 10 µg/L FEU', amount: 400 },
		{ term: 'standardThreshold', note: 'higherValueApplies', amount: 500 },
	])
})

test('gives no threshold at age 17', () => {
	expect(calculateThreshold({ age: 17 }).reason).toBe('child')
})

test('gives no threshold at a high pretest probability', () => {
	expect(calculateThreshold({ age: 78, highPretestProbability: true }).reason).toBe('highPretestProbability')
})
