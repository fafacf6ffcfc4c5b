import { runCalculator } from '@/test/run-calculator'
import { burchWartofsky } from './burch-wartofsky'

// Expected values: Burch and Wartofsky 1993.
const NO_FINDINGS = {
	temperatureRange: 'under-99',
	centralNervousSystemEffects: 'absent',
	gastrointestinalHepaticDysfunction: 'absent',
	heartRateRange: 'under-90',
	heartFailureSeverity: 'absent',
}
const WORST_FINDINGS = {
	temperatureRange: '104-or-over',
	centralNervousSystemEffects: 'severe',
	gastrointestinalHepaticDysfunction: 'severe',
	heartRateRange: '140-or-over',
	heartFailureSeverity: 'severe',
	atrialFibrillation: true,
	precipitatingEvent: true,
}

const calculate = (inputs) => runCalculator(burchWartofsky, { ...NO_FINDINGS, ...inputs })

test.each([
	['temperatureRange', '99-99.9', 5],
	['temperatureRange', '100-100.9', 10],
	['temperatureRange', '101-101.9', 15],
	['temperatureRange', '102-102.9', 20],
	['temperatureRange', '103-103.9', 25],
	['temperatureRange', '104-or-over', 30],
	['centralNervousSystemEffects', 'mild', 10],
	['centralNervousSystemEffects', 'moderate', 20],
	['centralNervousSystemEffects', 'severe', 30],
	['gastrointestinalHepaticDysfunction', 'moderate', 10],
	['gastrointestinalHepaticDysfunction', 'severe', 20],
	['heartRateRange', '90-109', 5],
	['heartRateRange', '110-119', 10],
	['heartRateRange', '120-129', 15],
	['heartRateRange', '130-139', 20],
	['heartRateRange', '140-or-over', 25],
	['heartFailureSeverity', 'mild', 5],
	['heartFailureSeverity', 'moderate', 10],
	['heartFailureSeverity', 'severe', 15],
	['atrialFibrillation', true, 10],
	['precipitatingEvent', true, 10],
])('scores %s %s as %d', (key, answer, expected) => {
	expect(calculate({ [key]: answer }).value).toBe(expected)
})

test.each([
	[0, 'unlikely', NO_FINDINGS],
	[20, 'unlikely', { heartRateRange: '130-139' }],
	[25, 'impending', { heartRateRange: '140-or-over' }],
	[40, 'impending', { temperatureRange: '104-or-over', heartRateRange: '110-119' }],
	[45, 'highlySuggestive', { temperatureRange: '104-or-over', heartRateRange: '120-129' }],
	[140, 'highlySuggestive', WORST_FINDINGS],
])('labels a total of %d as %s', (value, labelKey, inputs) => {
	expect(calculate(inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 140 in steps of 5', () => {
	expect(burchWartofsky.result).toMatchObject({ min: 0, max: 140, step: 5 })
})

test('declares the published band cut-offs', () => {
	expect(burchWartofsky.bands.map(({ from }) => from)).toEqual([undefined, 25, 45])
})
