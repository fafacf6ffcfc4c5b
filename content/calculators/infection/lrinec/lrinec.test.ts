import { runCalculator } from '@/test/run-calculator'
import { lrinec } from './lrinec'

// Expected values: Wong 2004.
const calculateScore = (inputs) =>
	runCalculator(lrinec, { whiteBloodCellCountRange: 'under-15', hemoglobinRange: 'over-13.5', ...inputs })

test.each([
	['elevatedCrp', true, 4],
	['whiteBloodCellCountRange', '15-25', 1],
	['whiteBloodCellCountRange', 'over-25', 2],
	['hemoglobinRange', '11-13.5', 1],
	['hemoglobinRange', 'under-11', 2],
	['sodiumUnder135', true, 2],
	['elevatedCreatinine', true, 2],
	['elevatedGlucose', true, 1],
])('scores %s %s as %d', (key, answer, expected) => {
	expect(calculateScore({ [key]: answer }).value).toBe(expected)
})

test('scores the maximum of 13', () => {
	const bloodCount = { whiteBloodCellCountRange: 'over-25', hemoglobinRange: 'under-11' }
	const chemistry = {
		elevatedCrp: true,
		sodiumUnder135: true,
		elevatedCreatinine: true,
		elevatedGlucose: true,
	}
	expect(calculateScore({ ...bloodCount, ...chemistry }).value).toBe(13)
})

test('declares the range 0 to 13', () => {
	expect(lrinec.result).toMatchObject({ min: 0, max: 13 })
})

test.each([
	[0, 'lower', 'moderate', {}],
	[5, 'lower', 'moderate', { elevatedCrp: true, elevatedGlucose: true }],
	[6, 'intermediate', 'high', { elevatedCrp: true, sodiumUnder135: true }],
	[7, 'intermediate', 'high', { elevatedCrp: true, sodiumUnder135: true, elevatedGlucose: true }],
	[8, 'high', 'critical', { elevatedCrp: true, sodiumUnder135: true, elevatedCreatinine: true }],
])('labels a total of %d as %s', (value, key, severity, inputs) => {
	expect(calculateScore(inputs)).toMatchObject({ value, band: { key, severity } })
})
