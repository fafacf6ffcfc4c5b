import { runCalculator } from '@/test/run-calculator'
import { rcri } from './rcri'

// Expected values: Lee 1999.
const ITEMS = [
	'highRiskSurgery',
	'ischemicHeartDisease',
	'heartFailure',
	'cerebrovascularDisease',
	'insulinTreatment',
	'elevatedCreatinine',
]

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(runCalculator(rcri, { [item]: true }).value).toBe(1)
})

test.each([
	[0, 'i'],
	[1, 'ii'],
	[2, 'iii'],
	[3, 'iv'],
	[6, 'iv'],
])('labels a total of %d as class %s', (value, labelKey) => {
	const inputs = Object.fromEntries(ITEMS.slice(0, value).map((item) => [item, true]))
	expect(runCalculator(rcri, inputs)).toMatchObject({ value, labelKey })
})

test('declares the range 0 to 6', () => {
	expect(rcri.result).toMatchObject({ min: 0, max: 6 })
})
