import { runCalculator } from '@/test/run-calculator'
import { curb65 } from './curb-65'

// Expected values: Lim 2003.
const ITEMS = ['confusion', 'elevatedUrea', 'respiratoryRate30OrOver', 'lowBloodPressure', 'age65OrOver']

const calculate = (items) => runCalculator(curb65, Object.fromEntries(items.map((item) => [item, true])))

test('scores the minimum of 0 without findings', () => {
	expect(calculate([])).toMatchObject({ value: 0, labelKey: 'low' })
})

test('scores the maximum of 5 with every finding', () => {
	expect(calculate(ITEMS)).toMatchObject({ value: 5, labelKey: 'high' })
})

test('declares the range 0 to 5', () => {
	expect(curb65.result).toMatchObject({ min: 0, max: 5 })
})

test.each(ITEMS)('scores 1 point for %s', (item) => {
	expect(calculate([item]).value).toBe(1)
})

test.each([
	[1, 'low'],
	[2, 'moderate'],
	[3, 'high'],
])('labels a total of %d as %s', (value, labelKey) => {
	expect(calculate(ITEMS.slice(0, value))).toMatchObject({ value, labelKey })
})
