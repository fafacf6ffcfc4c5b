import { runCalculator } from '@/test/run-calculator'
import { isupGradeGroup } from './isup-grade-group'

const calculateGroup = (primaryPattern, secondaryPattern) =>
	runCalculator(isupGradeGroup, { primaryPattern, secondaryPattern })

// Expected values: Epstein 2016.
test.each([
	['3', '3', '1', 'low'],
	['3', '4', '2', 'moderate'],
	['4', '3', '3', 'moderate'],
	['4', '4', '4', 'high'],
	['3', '5', '4', 'high'],
	['5', '3', '4', 'high'],
	['4', '5', '5', 'high'],
	['5', '4', '5', 'high'],
	['5', '5', '5', 'high'],
])('classifies Gleason %s+%s as grade group %s', (primaryPattern, secondaryPattern, group, severity) => {
	expect(calculateGroup(primaryPattern, secondaryPattern).band).toEqual({
		key: group,
		symbol: group,
		severity,
	})
})

test('writes the primary pattern first in the notation', () => {
	expect(calculateGroup('4', '3').notation).toBe('Gleason 4 + 3 = 7')
})

test.each([
	['3', '4', 7],
	['5', '5', 10],
])('lists patterns %s and %s with their sum %d', (primaryPattern, secondaryPattern, amount) => {
	expect(calculateGroup(primaryPattern, secondaryPattern).breakdown).toEqual([
		{ input: 'primaryPattern', symbol: primaryPattern },
		{ input: 'secondaryPattern', symbol: secondaryPattern },
		{ term: 'gleasonScore', amount, decimals: 0, note: 'groupRule' },
	])
})
