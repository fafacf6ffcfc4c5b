import { creatinine } from '@/test/fixture-definitions'
import { sumPoints } from './points'

const inputs = {
	fever: { kind: 'boolean', points: 2 },
	cough: { kind: 'boolean', points: 0, pointsIfNo: 1 },
	ageGroup: { kind: 'choice', options: [{ value: 'older', points: -1 }, { value: 'unknown' }] },
	creatinine: {
		kind: 'number',
		quantity: creatinine,
		points: { unit: 'mg/dL', ranges: [{ points: 0 }, { from: 1.5, points: 2 }] },
	},
	dialysis: { kind: 'boolean' },
	baseline: { kind: 'number', quantity: creatinine },
}

test('adds up one row for each answered item', () => {
	expect(sumPoints(inputs, { fever: true, cough: false, ageGroup: 'older' })).toEqual({
		value: 2,
		breakdown: [
			{ input: 'fever', points: 2 },
			{ input: 'cough', points: 1 },
			{ input: 'ageGroup', points: -1 },
		],
	})
})

test('lists items that score 0', () => {
	expect(sumPoints(inputs, { fever: false, cough: true }).breakdown).toEqual([
		{ input: 'fever', points: 0 },
		{ input: 'cough', points: 0 },
	])
})

test('omits answers that declare no points', () => {
	expect(sumPoints(inputs, { ageGroup: 'unknown', dialysis: true, baseline: 80 }).breakdown).toEqual([])
})

test.each([
	[1.46, 0, '<1.5'],
	[1.5, 2, '≥1.5'],
])('scores an unrounded %d mg/dL as %d, in the range %s', (value, points, text) => {
	expect(sumPoints(inputs, { creatinine: value * 88.4 }).breakdown).toEqual([
		{ input: 'creatinine', points, range: { text, unit: 'mg/dL' } },
	])
})

test('replaces the points of an item with an override, also with 0', () => {
	expect(sumPoints(inputs, { fever: true }, { fever: 0 }).value).toBe(0)
})

test('replaces the point table of a number with an override', () => {
	const table = { ranges: [{ points: 0 }, { from: 100, points: 4 }] }
	expect(sumPoints(inputs, { creatinine: 100 }, { creatinine: table }).value).toBe(4)
})
