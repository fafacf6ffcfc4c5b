import { runCalculator } from '@/test/run-calculator'
import { dmft } from './dmft'

// Expected values: the sum defined by Klein 1938 and WHO 2013.
const calculateIndex = (decayedTeeth, missingTeeth, filledTeeth, excludesThirdMolars = false) =>
	runCalculator(dmft, { decayedTeeth, missingTeeth, filledTeeth, excludesThirdMolars })

test.each([
	[0, 0, 0, 0],
	[3, 1, 5, 9],
	[0, 32, 0, 32],
])('adds %d decayed, %d missing and %d filled teeth to %d', (decayed, missing, filled, value) => {
	expect(calculateIndex(decayed, missing, filled)).toMatchObject({
		value,
		band: { key: 'cariesExperience', severity: 'neutral' },
	})
})

test('gives no index for a sum of 33', () => {
	expect(calculateIndex(11, 11, 11).reason).toBe('sumExceedsToothCount')
})

test('accepts a sum of 28 without third molars', () => {
	expect(calculateIndex(10, 10, 8, true)).toMatchObject({
		value: 28,
		secondaryValues: [{ term: 'assessedTeeth', amount: 28 }],
	})
})

test('gives no index for a sum of 29 without third molars', () => {
	expect(calculateIndex(10, 10, 9, true).reason).toBe('sumExceedsToothCount')
})

test.each([-1, 1.5, 33])('rejects a count of %d teeth', (count) => {
	expect(calculateIndex(count, 0, 0).status).toBe('invalid')
})

test('lists the three components', () => {
	expect(calculateIndex(3, 1, 5)).toMatchObject({
		notation: 'D3 M1 F5',
		breakdown: [
			{ input: 'decayedTeeth', points: 3 },
			{ input: 'missingTeeth', points: 1 },
			{ input: 'filledTeeth', points: 5 },
		],
	})
})

// Lecture of the University of Illinois Chicago: uic.edu/classes/peri/peri311/lec5as/dmfp8.htm
test('matches the lecture example of 4 + 3 + 9 among 28 teeth', () => {
	expect(calculateIndex(4, 3, 9, true).value).toBe(16)
})

// dental-team.de/zahnmedizin-lexikon/dmf-index. The example counts primary teeth, with the same sum.
test('matches the lexicon example of 1 + 0 + 1', () => {
	expect(calculateIndex(1, 0, 1).value).toBe(2)
})

// Course exercise "Trabajo de CPOD y CEO": es.scribd.com/document/513363209. It counts 9 + 3 teeth with
// WHO codes 1 and 2 (decayed), 1 with code 4 (missing) and 2 with code 3 (filled).
test('matches the course exercise of 12 + 1 + 2 among 28 teeth', () => {
	expect(calculateIndex(12, 1, 2, true).value).toBe(15)
})
