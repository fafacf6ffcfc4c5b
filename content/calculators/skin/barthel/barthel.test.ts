import { formatDiscreteRange } from '@/lib/numbers/ranges'
import { runCalculator } from '@/test/run-calculator'
import { barthel } from './barthel'

// Expected values: points from Mahoney 1965, bands from Shah 1989.
const POINTS = {
	feeding: { unable: 0, 'needs-help': 5, independent: 10 },
	transfers: { unable: 0, 'major-help': 5, 'minor-help': 10, independent: 15 },
	grooming: { dependent: 0, independent: 5 },
	toiletUse: { dependent: 0, 'needs-help': 5, independent: 10 },
	bathing: { dependent: 0, independent: 5 },
	mobility: { immobile: 0, 'wheelchair-independent': 5, 'walks-with-help': 10, independent: 15 },
	stairs: { unable: 0, 'needs-help': 5, independent: 10 },
	dressing: { dependent: 0, 'needs-help': 5, independent: 10 },
	bowels: { incontinent: 0, 'occasional-accident': 5, continent: 10 },
	bladder: { incontinent: 0, 'occasional-accident': 5, continent: 10 },
}

const selectOptions = (index) =>
	Object.fromEntries(Object.entries(POINTS).map(([key, options]) => [key, Object.keys(options).at(index)]))
const DEPENDENT = selectOptions(0)
const INDEPENDENT = selectOptions(-1)

test('declares the range 0 to 100 in steps of 5', () => {
	expect(barthel.result).toMatchObject({ min: 0, max: 100, step: 5 })
})

describe.each(Object.keys(POINTS))('%s', (key) => {
	test.each(Object.entries(POINTS[key]))('scores "%s" as %d', (option, points) => {
		expect(runCalculator(barthel, { ...DEPENDENT, [key]: option }).value).toBe(points)
	})
})

test.each([
	[0, 'total', DEPENDENT],
	[20, 'total', { ...DEPENDENT, bowels: 'continent', bladder: 'continent' }],
	[25, 'severe', { ...DEPENDENT, bowels: 'continent', bladder: 'continent', feeding: 'needs-help' }],
	[60, 'severe', { ...INDEPENDENT, transfers: 'unable', mobility: 'immobile', stairs: 'unable' }],
	[65, 'moderate', { ...INDEPENDENT, transfers: 'major-help', mobility: 'immobile', stairs: 'unable' }],
	[90, 'moderate', { ...INDEPENDENT, stairs: 'unable' }],
	[95, 'slight', { ...INDEPENDENT, stairs: 'needs-help' }],
	[100, 'independent', INDEPENDENT],
])('labels a total of %d as %s', (value, labelKey, answers) => {
	expect(runCalculator(barthel, answers)).toMatchObject({ value, labelKey })
})

test('prints each band by the totals that can occur in it', () => {
	const { bands, result } = barthel
	expect(bands.map((band) => formatDiscreteRange(bands, band, result))).toEqual([
		'0–20',
		'25–60',
		'65–90',
		'95',
		'100',
	])
})
