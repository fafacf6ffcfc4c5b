import { runCalculator } from '@/test/run-calculator'
import { fourAt } from './four-at'

// Expected values: Bellelli 2014.
const NORMAL = { alertness: 'normal', amt4: 'no-mistakes', attention: 'seven-or-more-months' }
const UNTESTABLE = { amt4: 'two-or-more-mistakes-or-untestable', attention: 'untestable' }

const calculateScore = (findings) => runCalculator(fourAt, { ...NORMAL, ...findings })

test('declares the range 0 to 12', () => {
	expect(fourAt.result).toMatchObject({ min: 0, max: 12 })
})

test.each([
	['alertness', 'mild-sleepiness', 0],
	['alertness', 'clearly-abnormal', 4],
	['amt4', 'one-mistake', 1],
	['amt4', 'two-or-more-mistakes-or-untestable', 2],
	['attention', 'under-seven-months-or-refuses', 1],
	['attention', 'untestable', 2],
	['acuteChangeOrFluctuation', true, 4],
])('scores %s "%s" as %d', (key, answer, points) => {
	expect(calculateScore({ [key]: answer }).value).toBe(points)
})

test.each([
	[0, 'unlikely', {}],
	[1, 'possible-cognitive-impairment', { amt4: 'one-mistake' }],
	[3, 'possible-cognitive-impairment', { amt4: 'one-mistake', attention: 'untestable' }],
	[4, 'possible-delirium', UNTESTABLE],
	[12, 'possible-delirium', { ...UNTESTABLE, alertness: 'clearly-abnormal', acuteChangeOrFluctuation: true }],
])('labels a total of %d as %s', (value, labelKey, findings) => {
	expect(calculateScore(findings)).toMatchObject({ value, labelKey })
})
