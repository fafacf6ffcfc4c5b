import { runCalculator } from '@/test/run-calculator'
import { mentzerIndex } from './mentzer-index'

// Expected values: the ratio and cut-off of Mentzer 1973.
const calculateIndex = (meanCorpuscularVolume, redBloodCellCount) =>
	runCalculator(mentzerIndex, { meanCorpuscularVolume, redBloodCellCount })

test.each([
	[40, 10, 4, 'thalassemiaTrait'],
	[64.9, 5, 12.98, 'thalassemiaTrait'],
	[65, 5, 13, 'indeterminate'],
	[68.9, 5.3, 13, 'indeterminate'],
	[65.1, 5, 13.02, 'ironDeficiency'],
	[72, 4, 18, 'ironDeficiency'],
	[79.9, 0.3, 266.333, 'ironDeficiency'],
])('labels %d fL ÷ %d = %d as %s', (volume, count, expected, key) => {
	expect(calculateIndex(volume, count)).toMatchObject({
		value: expect.closeTo(expected, 3),
		band: { key, severity: 'neutral' },
	})
})

test('gives no index at an MCV of 80 fL', () => {
	expect(calculateIndex(80, 5).reason).toBe('notMicrocytic')
})

test('shows the division', () => {
	expect(calculateIndex(72, 4).breakdown).toEqual([
		{ term: 'volumeToCountRatio', formula: '72 fL ÷ 4 (10¹²/L)', amount: 18 },
	])
})

// Worked examples from public web pages, which are not peer-reviewed.
test.each([
	[68, 5.5, 'fidorehealth.com/blog/how-to-read-blood-report-like-a-doctor', 12.4, 'thalassemiaTrait'],
	[65, 5.6, 'doctaverse.pages.dev/blog/calculator/mentzer-index-thalassemia', 11.6, 'thalassemiaTrait'],
	[65, 3.8, 'doctaverse.pages.dev/blog/calculator/mentzer-index-thalassemia', 17.1, 'ironDeficiency'],
	[68, 5.2, 'neetpgai.com/questions/iron-deficiency-anemia-2367', 13.1, 'ironDeficiency'],
])('matches the example %d fL ÷ %d of %s', (volume, count, _source, expected, labelKey) => {
	expect(calculateIndex(volume, count)).toMatchObject({ value: expect.closeTo(expected, 1), labelKey })
})
