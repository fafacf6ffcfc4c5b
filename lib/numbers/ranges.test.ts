import { findRange, formatDiscreteRange, formatRange } from './ranges'

describe('findRange', () => {
	const ranges = [{}, { from: 0.6 }, { above: 1.4 }]

	test.each([
		[-100, 0],
		[0.59, 0],
		[0.6, 1],
		[1.4, 1],
		[1.41, 2],
	])('finds %d in the range at index %d', (value, index) => {
		expect(findRange(ranges, value)).toBe(ranges[index])
	})

	test('throws for a value below every range', () => {
		expect(() => findRange([{ from: 1 }], 0)).toThrow('No range contains value 0')
	})
})

test.each([
	[
		[{}, { from: 6.5 }, { from: 8 }],
		['<6.5', '6.5–<8', '≥8'],
	],
	[
		[{}, { above: 0 }, { above: 16 }],
		['≤0', '>0–16', '>16'],
	],
	[
		[{}, { from: 13 }, { above: 13 }],
		['<13', '13', '>13'],
	],
	[[{}], ['']],
])('formats the continuous ranges %j as %j', (ranges, expected) => {
	expect(ranges.map((range) => formatRange(ranges, range))).toEqual(expected)
})

describe('formatDiscreteRange', () => {
	const formatRanges = (ranges, scale) => ranges.map((range) => formatDiscreteRange(ranges, range, scale))

	test('shows the first and last value of each range', () => {
		expect(formatRanges([{}, { from: 2 }, { from: 3 }], { step: 1, min: 0, max: 5 })).toEqual([
			'0–1',
			'2',
			'3–5',
		])
	})

	test('starts one step above an exclusive bound', () => {
		expect(formatRanges([{}, { above: 4 }], { step: 0.5, min: 0, max: 12.5 })).toEqual(['0–4', '4.5–12.5'])
	})

	test('leaves the ends of an unlimited scale open', () => {
		expect(formatRanges([{}, { from: 60 }], { step: 1 })).toEqual(['≤59', '≥60'])
	})

	test('shows nothing for a range without any bound', () => {
		expect(formatRanges([{}], { step: 1 })).toEqual([''])
	})

	test('omits a negative minimum', () => {
		expect(formatRanges([{}, { from: 2 }], { step: 1, min: -1, max: 5 })).toEqual(['≤1', '2–5'])
	})

	test('keeps the negative lower bound of a later range', () => {
		expect(formatRanges([{}, { from: -2 }, { above: 2 }], { step: 1 })).toEqual(['≤−3', '−2–2', '≥3'])
	})
})
