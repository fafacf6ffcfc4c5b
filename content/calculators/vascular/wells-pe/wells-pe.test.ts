import { runCalculator } from '@/test/run-calculator'
import { wellsPe } from './wells-pe'

// Expected values: Wells 2000.
const POINTS = {
	dvtSigns: 3,
	peMostLikely: 3,
	heartRateOver100: 1.5,
	immobilizationOrSurgery: 1.5,
	previousDvtOrPe: 1.5,
	hemoptysis: 1,
	activeCancer: 1,
}

const calculateScore = (items) =>
	runCalculator(wellsPe, Object.fromEntries(items.map((item) => [item, true])))

test.each(Object.entries(POINTS))('scores %s as %d', (item, points) => {
	expect(calculateScore([item]).value).toBe(points)
})

test('declares the range 0 to 12.5 in half points', () => {
	expect(wellsPe.result).toMatchObject({ min: 0, max: 12.5, step: 0.5 })
})

test.each([
	[0, 'unlikely', 'low', []],
	[4, 'unlikely', 'low', ['dvtSigns', 'hemoptysis']],
	[4.5, 'likely', 'critical', ['dvtSigns', 'heartRateOver100']],
	[12.5, 'likely', 'critical', Object.keys(POINTS)],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})

test.each([
	[1.5, 'threeTierLow', '<2', ['previousDvtOrPe']],
	[2, 'threeTierModerate', '2–6', ['hemoptysis', 'activeCancer']],
	[6, 'threeTierModerate', '2–6', ['dvtSigns', 'peMostLikely']],
	[6.5, 'threeTierHigh', '>6', ['dvtSigns', 'previousDvtOrPe', 'hemoptysis', 'activeCancer']],
])('reports a total of %d as %s', (value, term, symbol, items) => {
	expect(calculateScore(items)).toMatchObject({ value, secondaryValues: [{ term, symbol }] })
})
