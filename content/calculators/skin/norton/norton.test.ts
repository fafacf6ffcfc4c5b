import { findRow, runCalculator } from '@/test/run-calculator'
import { norton } from './norton'

// Expected values: Norton 1962.
const POINTS = {
	physicalCondition: { good: 4, fair: 3, poor: 2, 'very-bad': 1 },
	mentalCondition: { alert: 4, apathetic: 3, confused: 2, stuporous: 1 },
	activity: { ambulant: 4, 'walks-with-help': 3, chairbound: 2, bedbound: 1 },
	mobility: { full: 4, 'slightly-limited': 3, 'very-limited': 2, immobile: 1 },
	incontinence: { none: 4, occasional: 3, 'usually-urine': 2, 'urine-and-feces': 1 },
}
const HEALTHY = {
	physicalCondition: 'good',
	mentalCondition: 'alert',
	activity: 'ambulant',
	mobility: 'full',
	incontinence: 'none',
}
const IMMOBILE = { activity: 'bedbound', mobility: 'immobile' }

const calculateScore = (findings) => runCalculator(norton, { ...HEALTHY, ...findings })

test('declares the range 5 to 20', () => {
	expect(norton.result).toMatchObject({ min: 5, max: 20 })
})

describe.each(Object.keys(POINTS))('%s', (key) => {
	test.each(Object.entries(POINTS[key]))('scores "%s" as %d', (option, points) => {
		expect(findRow(calculateScore({ [key]: option }), key).points).toBe(points)
	})
})

test.each([
	[
		5,
		'at-risk',
		{
			...IMMOBILE,
			physicalCondition: 'very-bad',
			mentalCondition: 'stuporous',
			incontinence: 'urine-and-feces',
		},
	],
	[14, 'at-risk', IMMOBILE],
	[15, 'lower-risk', { ...IMMOBILE, activity: 'chairbound' }],
	[20, 'lower-risk', {}],
])('labels a total of %d as %s', (value, labelKey, findings) => {
	expect(calculateScore(findings)).toMatchObject({ value, labelKey })
})
