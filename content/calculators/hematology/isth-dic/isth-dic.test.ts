import { runCalculator } from '@/test/run-calculator'
import { isthDic } from './isth-dic'

// Expected values: Iba 2025, whose points are those of Taylor 2001.
const NORMAL_RESULTS = {
	plateletCountRange: '100-or-over',
	fibrinMarker: 'no-increase',
	prothrombinTimeProlongation: 'under-3',
}

const calculateScore = (findings) => runCalculator(isthDic, { ...NORMAL_RESULTS, ...findings })

test.each([
	['plateletCountRange', '50-99', 1],
	['plateletCountRange', 'under-50', 2],
	['fibrinMarker', 'moderate-increase', 2],
	['fibrinMarker', 'strong-increase', 3],
	['prothrombinTimeProlongation', '3-to-under-6', 1],
	['prothrombinTimeProlongation', '6-or-over', 2],
	['lowFibrinogen', true, 1],
])('scores %s %s as %d', (key, answer, points) => {
	expect(calculateScore({ [key]: answer }).value).toBe(points)
})

test('scores the maximum of 8', () => {
	const findings = {
		plateletCountRange: 'under-50',
		fibrinMarker: 'strong-increase',
		prothrombinTimeProlongation: '6-or-over',
		lowFibrinogen: true,
	}
	expect(calculateScore(findings).value).toBe(8)
})

test('declares the range 0 to 8', () => {
	expect(isthDic.result).toMatchObject({ min: 0, max: 8 })
})

test.each([
	[0, 'belowThreshold', 'moderate', {}],
	[4, 'belowThreshold', 'moderate', { fibrinMarker: 'strong-increase', plateletCountRange: '50-99' }],
	[5, 'overt', 'critical', { fibrinMarker: 'strong-increase', plateletCountRange: 'under-50' }],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})

test('gives no score without a predisposing disorder', () => {
	expect(calculateScore({ noPredisposingDisorder: true }).reason).toBe('noPredisposingDisorder')
})
