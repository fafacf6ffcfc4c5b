import { runCalculator } from '@/test/run-calculator'
import { auditC } from './audit-c'

// Expected values: points from Bush 1998, cut-offs from Bradley 2007. The index of an option is its points.
const OPTIONS = {
	drinkingFrequency: [
		'never',
		'monthly-or-less',
		'2-4-times-a-month',
		'2-3-times-a-week',
		'4-or-more-times-a-week',
	],
	drinksOnTypicalDay: ['1-2', '3-4', '5-6', '7-9', '10-or-more'],
	sixOrMoreDrinksFrequency: ['never', 'less-than-monthly', 'monthly', 'weekly', 'daily-or-almost-daily'],
}
const ABSTINENT = { drinkingFrequency: 'never', drinksOnTypicalDay: '1-2', sixOrMoreDrinksFrequency: 'never' }

const calculateScore = (answers) => runCalculator(auditC, { sex: 'male', ...ABSTINENT, ...answers })

test('declares the range 0 to 12', () => {
	expect(auditC.result).toMatchObject({ min: 0, max: 12 })
})

describe.each(Object.entries(OPTIONS))('%s', (key, options) => {
	test.each([...options.entries()])('scores %d for "%s"', (points, option) => {
		expect(calculateScore({ [key]: option }).value).toBe(points)
	})
})

test('scores the maximum of 12', () => {
	const answers = Object.fromEntries(Object.entries(OPTIONS).map(([key, options]) => [key, options.at(-1)]))
	expect(calculateScore(answers)).toMatchObject({ value: 12, labelKey: 'positive' })
})

test.each([
	['female', 2, 'negative'],
	['female', 3, 'positive'],
	['male', 3, 'negative'],
	['male', 4, 'positive'],
])('labels a %s total of %d as %s', (sex, value, labelKey) => {
	expect(calculateScore({ sex, drinkingFrequency: OPTIONS.drinkingFrequency[value] })).toMatchObject({
		value,
		labelKey,
	})
})
