import { getDisplayLimits } from '@/lib/calculation/number-entry'
import { runCalculator } from '@/test/run-calculator'
import { riskOfMalignancyIndex } from './risk-of-malignancy-index'

// Expected values: Jacobs 1990.
const FEATURES = ['multilocularCyst', 'solidAreas', 'metastases', 'ascites', 'bilateralLesions']

const calculateIndex = (features, postmenopausal, ca125) =>
	runCalculator(riskOfMalignancyIndex, {
		...Object.fromEntries(features.map((feature) => [feature, true])),
		postmenopausal,
		ca125,
	})

test.each(FEATURES)('gives %s alone an ultrasound score of 1', (feature) => {
	expect(calculateIndex([feature], false, 40).value).toBe(40)
})

test.each([
	[0, true, 0],
	[1, true, 120],
	[2, false, 120],
	[2, true, 360],
	[5, true, 360],
])('scores %d features, postmenopausal %s and 40 U/mL as %d', (featureCount, postmenopausal, expected) => {
	expect(calculateIndex(FEATURES.slice(0, featureCount), postmenopausal, 40).value).toBe(expected)
})

test.each([
	[200, 'lower'],
	[200.1, 'high'],
])('labels an index of %d as %s', (value, labelKey) => {
	expect(calculateIndex(['ascites'], false, value)).toMatchObject({ value, labelKey })
})

test('lists the features and the three factors', () => {
	expect(calculateIndex(['solidAreas', 'ascites'], true, 40).breakdown).toEqual([
		{ input: 'multilocularCyst', isMet: false },
		{ input: 'solidAreas', isMet: true },
		{ input: 'metastases', isMet: false },
		{ input: 'ascites', isMet: true },
		{ input: 'bilateralLesions', isMet: false },
		{ term: 'ultrasoundScore', amount: 3, note: 'ultrasoundRule' },
		{ input: 'postmenopausal', factor: 3 },
		{ input: 'ca125', factor: 40 },
	])
})

test.each([
	[[], ['noFeature']],
	[['metastases'], ['metastases']],
	[['solidAreas'], []],
])('for the features %j has the alerts %j', (features, expected) => {
	expect(calculateIndex(features, false, 40).alerts).toEqual(expected)
})

test('accepts CA-125 from 1 to 100000 U/mL', () => {
	expect(getDisplayLimits(riskOfMalignancyIndex.inputs.ca125, 'U/mL')).toEqual({ min: 1, max: 100000 })
})

test('shows the index as a whole number', () => {
	expect(riskOfMalignancyIndex.result.decimals).toBe(0)
})

test('shows CA-125 with one decimal', () => {
	expect(riskOfMalignancyIndex.inputs.ca125.quantity.units).toMatchObject([{ id: 'U/mL', decimals: 1 }])
})
