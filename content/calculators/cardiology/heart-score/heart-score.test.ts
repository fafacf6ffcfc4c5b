import { runCalculator } from '@/test/run-calculator'
import { heartScore } from './heart-score'

// Expected values: Backus 2013.
const MINIMUM_INPUTS = {
	history: 'slightly-suspicious',
	ecg: 'normal',
	ageGroup: 'under-45',
	riskFactors: 'none',
	troponin: 'normal',
}
const SIX_POINT_INPUTS = {
	history: 'highly-suspicious',
	ageGroup: '65-or-over',
	riskFactors: 'three-or-more-or-atherosclerosis',
}

const calculateScore = (inputs) => runCalculator(heartScore, { ...MINIMUM_INPUTS, ...inputs })

test.each([
	['history', 'moderately-suspicious', 1],
	['history', 'highly-suspicious', 2],
	['ecg', 'nonspecific-repolarization', 1],
	['ecg', 'significant-st-deviation', 2],
	['ageGroup', '45-64', 1],
	['ageGroup', '65-or-over', 2],
	['riskFactors', 'one-or-two', 1],
	['riskFactors', 'three-or-more-or-atherosclerosis', 2],
	['troponin', '1-3-times-limit', 1],
	['troponin', 'over-3-times-limit', 2],
])('scores %s %s as %d', (key, option, expected) => {
	expect(calculateScore({ [key]: option }).value).toBe(expected)
})

test.each([
	[0, 'low', {}],
	[3, 'low', { history: 'highly-suspicious', ageGroup: '45-64' }],
	[4, 'moderate', { history: 'highly-suspicious', ageGroup: '65-or-over' }],
	[6, 'moderate', SIX_POINT_INPUTS],
	[7, 'high', { ...SIX_POINT_INPUTS, troponin: '1-3-times-limit' }],
	[10, 'high', { ...SIX_POINT_INPUTS, ecg: 'significant-st-deviation', troponin: 'over-3-times-limit' }],
])('labels a total of %d as %s', (value, labelKey, inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 10', () => {
	expect(heartScore.result).toMatchObject({ min: 0, max: 10 })
})

test.each([
	{ troponin: '1-3-times-limit' },
	{ troponin: 'over-3-times-limit' },
	{ ecg: 'significant-st-deviation' },
])('alerts to %j at a low total', (inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ labelKey: 'low', alerts: ['abnormalTest'] })
})

test('has no alert for a non-specific ECG with a normal troponin', () => {
	expect(calculateScore({ ecg: 'nonspecific-repolarization' }).alerts).toEqual([])
})
