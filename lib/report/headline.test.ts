import { classification, glucoseFormula, pointScore, roundedFormula } from '@/test/fixture-calculators'
import { createCalculator } from '@/test/fixture-definitions'
import { runReport } from '@/test/run-report'
import { createHeadline, joinHeadline } from './headline'

test('shows points with their maximum and band', () => {
	expect(runReport(pointScore, { temperature: 39 })).toMatchObject({
		value: '2',
		unit: 'of 3 points',
		label: 'high',
		severity: 'high',
	})
})

test('labels the segments of a point scale with their ranges', () => {
	expect(runReport(pointScore, { temperature: 39 }).scale.segments).toEqual([
		{ label: '0–1', severity: 'low', isActive: false },
		{ label: '2–3', severity: 'high', isActive: true },
	])
})

test('shows a number in the picked unit', () => {
	expect(runReport(glucoseFormula, { glucose: 6 }, { resultUnitId: 'mg/dL' })).toMatchObject({
		value: '108',
		unit: 'mg/dL',
		label: 'impaired',
	})
})

test('gives a continuous scale cut-offs instead of labels', () => {
	expect(runReport(glucoseFormula, { glucose: 6 }, { resultUnitId: 'mg/dL' }).scale).toEqual({
		cutoffs: ['100', '125'],
		segments: [
			{ severity: 'low', isActive: false },
			{ severity: 'moderate', isActive: true },
			{ severity: 'high', isActive: false },
		],
	})
})

test('never shows 60 beside the band 45–59', () => {
	const { value, scale } = runReport(roundedFormula, { ratio: 59.6 })
	expect([value, scale.segments.find(({ isActive }) => isActive).label]).toEqual(['60', '≥60'])
})

test.each([
	['marked', 'IIb'],
	['severe', undefined],
])('shows the class %s with the symbol %s', (grade, value) => {
	expect(runReport(classification, { grade })).toMatchObject({ value, label: grade })
})

test('shows a composed code instead of the symbol of its band', () => {
	const calculator = {
		...classification,
		compute: () => ({ value: 'DDDR', labelKey: 'mild', breakdown: [] }),
	}
	expect(runReport(calculator, { grade: 'mild' }).value).toBe('DDDR')
})

test('merges the classes of a tier into one segment with the severity of the result', () => {
	expect(runReport(classification, { grade: 'marked' }).scale.segments).toEqual([
		{ label: 'I', severity: 'low', isActive: false },
		{ label: 'II', severity: 'high', isActive: true },
		{ label: '', severity: 'critical', isActive: false },
	])
})

test('has no scale for classes that all share one tier', () => {
	const calculator = { ...classification, bands: classification.bands.filter(({ tier }) => tier) }
	expect(runReport(calculator, { grade: 'marked' }).scale).toBeUndefined()
})

test('has no scale for unordered classes', () => {
	const calculator = { ...classification, result: { kind: 'class', isUnordered: true } }
	expect(runReport(calculator, { grade: 'mild' }).scale).toBeUndefined()
})

test('has no scale for a single band', () => {
	expect(runReport(createCalculator({})).scale).toBeUndefined()
})

test.each([
	[{ value: '2', unit: 'points', label: 'High' }, '2 points · High'],
	[{ value: 'IIb', label: 'High' }, 'IIb · High'],
	[{ label: 'High' }, 'High'],
])('joins the headline %j as "%s"', (headline, expected) => {
	expect(joinHeadline(headline)).toBe(expected)
})

test('gives an inactive tier the severity of its first class', () => {
	expect(runReport(classification, { grade: 'mild' }).scale.segments[1]).toEqual({
		label: 'II',
		severity: 'moderate',
		isActive: false,
	})
})

test.each([
	['low', [], 'low'],
	['low', undefined, 'low'],
	['low', ['redFlag'], 'moderate'],
	['high', ['redFlag'], 'high'],
])('shows a %s band with the alerts %j as %s', (bandKey, alerts, expectedSeverity) => {
	const band = pointScore.bands.find(({ key }) => key === bandKey)
	const context = { calculator: pointScore, language: 'en', labels: { formatPointsUnit: String } }
	expect(createHeadline({ value: 1, band, alerts }, context).severity).toBe(expectedSeverity)
})
