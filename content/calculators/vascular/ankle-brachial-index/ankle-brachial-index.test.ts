import { runCalculator } from '@/test/run-calculator'
import { ankleBrachialIndex } from './ankle-brachial-index'

// Expected values: the ratio and categories of Aboyans 2012.
const calculateIndex = (ankleSystolicPressure, brachialSystolicPressure) =>
	runCalculator(ankleBrachialIndex, { ankleSystolicPressure, brachialSystolicPressure })

test.each([
	[0, 120, 0, 'low', 'high'],
	[90, 100, 0.9, 'low', 'high'],
	[91, 100, 0.91, 'borderline', 'moderate'],
	[99, 100, 0.99, 'borderline', 'moderate'],
	[120, 120, 1, 'normal', 'low'],
	[140, 100, 1.4, 'normal', 'low'],
	[141, 100, 1.41, 'noncompressible', 'moderate'],
	[350, 100, 3.5, 'noncompressible', 'moderate'],
])('labels %d ÷ %d mmHg = %d as %s', (ankle, brachial, value, key, severity) => {
	expect(calculateIndex(ankle, brachial)).toMatchObject({ value, band: { key, severity } })
})

test.each([
	[113, 125, 'low'],
	[181, 200, 'borderline'],
	[199, 200, 'normal'],
	[146, 104, 'normal'],
])('rounds %d ÷ %d mmHg to two decimals before labeling it %s', (ankle, brachial, labelKey) => {
	expect(calculateIndex(ankle, brachial).labelKey).toBe(labelKey)
})

test('shows the division', () => {
	expect(calculateIndex(105, 140).breakdown).toEqual([
		{ term: 'pressureRatio', formula: '105 mmHg ÷ 140 mmHg', amount: 0.75 },
	])
})

test.each([
	[-1, 120],
	[120, 0],
])('rejects pressures of %d and %d mmHg', (ankle, brachial) => {
	expect(calculateIndex(ankle, brachial).status).toBe('invalid')
})

// Expected values: ischemia grade 3 of Mills 2014. 79 ÷ 200 is shown as 0.40.
test.each([
	[78, 200, ['severeIschemia']],
	[79, 200, []],
	[49, 100, ['severeIschemia']],
	[50, 100, []],
])('at %d ÷ %d mmHg has the alerts %j', (ankle, brachial, expected) => {
	expect(calculateIndex(ankle, brachial).alerts).toEqual(expected)
})
