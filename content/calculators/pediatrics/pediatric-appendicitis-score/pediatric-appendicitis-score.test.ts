import { findRow, runCalculator } from '@/test/run-calculator'
import { pediatricAppendicitisScore } from './pediatric-appendicitis-score'

// Expected values: Samuel 2002, with the later bands 0–3, 4–6 and 7–10.
const TWO_POINT_ITEMS = ['rightLowerQuadrantTenderness', 'coughPercussionOrHoppingTenderness']
const ONE_POINT_ITEMS = [
	'migrationOfPain',
	'anorexia',
	'nauseaOrVomiting',
	'fever',
	'leukocytosis',
	'neutrophilia',
]

const calculateScore = (items) =>
	runCalculator(pediatricAppendicitisScore, Object.fromEntries(items.map((item) => [item, true])))

test.each(TWO_POINT_ITEMS)('scores 2 points for %s', (item) => {
	expect(calculateScore([item]).value).toBe(2)
})

test.each(ONE_POINT_ITEMS)('scores 1 point for %s', (item) => {
	expect(calculateScore([item]).value).toBe(1)
})

test.each([
	[0, 'low', []],
	[3, 'low', ONE_POINT_ITEMS.slice(0, 3)],
	[4, 'equivocal', TWO_POINT_ITEMS],
	[6, 'equivocal', ONE_POINT_ITEMS],
	[7, 'high', [...TWO_POINT_ITEMS, ...ONE_POINT_ITEMS.slice(0, 3)]],
	[10, 'high', [...TWO_POINT_ITEMS, ...ONE_POINT_ITEMS]],
])('labels a total of %d as %s', (value, labelKey, items) => {
	expect(calculateScore(items)).toMatchObject({ value, labelKey })
})

test.each([
	[5, false],
	[6, true],
])('reports whether a total of %d reaches the original threshold: %s', (total, isMet) => {
	expect(findRow(calculateScore(ONE_POINT_ITEMS.slice(0, total)), 'originalThreshold').isMet).toBe(isMet)
})

test('declares the range 0 to 10', () => {
	expect(pediatricAppendicitisScore.result).toMatchObject({ min: 0, max: 10 })
})
