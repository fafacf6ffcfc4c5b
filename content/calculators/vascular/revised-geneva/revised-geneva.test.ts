import { runCalculator } from '@/test/run-calculator'
import { revisedGeneva } from './revised-geneva'

// Expected values: Le Gal 2006.
const POINTS = {
	ageOver65: 1,
	previousDvtOrPe: 3,
	recentSurgeryOrFracture: 2,
	activeCancer: 2,
	unilateralLegPain: 3,
	hemoptysis: 2,
	painOnPalpationAndUnilateralEdema: 4,
}

const calculateScore = (items, heartRateRange = 'under-75') =>
	runCalculator(revisedGeneva, { heartRateRange, ...Object.fromEntries(items.map((item) => [item, true])) })

test.each(Object.entries(POINTS))('scores %s as %d', (item, points) => {
	expect(calculateScore([item]).value).toBe(points)
})

test.each([
	['under-75', 0],
	['75-94', 3],
	['95-or-over', 5],
])('scores a heart rate of %s as %d', (heartRateRange, points) => {
	expect(calculateScore([], heartRateRange).value).toBe(points)
})

test('scores the maximum of 22 with every finding', () => {
	expect(calculateScore(Object.keys(POINTS), '95-or-over').value).toBe(22)
})

test('declares the range 0 to 22', () => {
	expect(revisedGeneva.result).toMatchObject({ min: 0, max: 22 })
})

test.each([
	[0, 'low', 'low', []],
	[3, 'low', 'low', ['previousDvtOrPe']],
	[4, 'intermediate', 'moderate', ['previousDvtOrPe', 'ageOver65']],
	[10, 'intermediate', 'moderate', ['previousDvtOrPe', 'unilateralLegPain', 'activeCancer', 'hemoptysis']],
	[
		11,
		'high',
		'critical',
		['previousDvtOrPe', 'unilateralLegPain', 'activeCancer', 'hemoptysis', 'ageOver65'],
	],
])('labels a total of %d as %s', (value, key, severity, items) => {
	expect(calculateScore(items)).toMatchObject({ value, band: { key, severity } })
})
